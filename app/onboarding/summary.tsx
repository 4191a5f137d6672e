import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileAnswerList } from '@/components/profile/ProfileAnswerList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { FeatureTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { suggestTool } from '@/domain/toolSuggestion';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { selectAnswers } from '@/stores/profileStore';

export default function OnboardingSummaryScreen(): ReactElement {
  const theme = useTheme();
  const answers = useAppStore('profile', selectAnswers);
  const tool = suggestTool(answers.triggers[0] ?? 'other', answers);

  return (
    <Screen
      header={<Header title="Your profile" />}
      footer={<Button label="Continue" onPress={() => router.navigate('/onboarding/disclaimer')} />}
    >
      <AppText isMuted>
        A starting point, not a diagnosis. You can change any of it in Settings.
      </AppText>
      <Card style={styles.toolCard}>
        <FeatureTile name={tool.icon} size={64} />
        <View style={styles.toolText}>
          <AppText variant="caption" color={theme.primary}>
            A tool that may suit you
          </AppText>
          <AppText variant="quote">{tool.title}</AppText>
          <AppText variant="small" isMuted>
            {tool.description}. It’s in Tools.
          </AppText>
        </View>
      </Card>
      <ProfileAnswerList
        onSelect={(field) => router.push(`/onboarding/question/${field}?mode=edit`)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  toolText: { flex: 1 },
});
