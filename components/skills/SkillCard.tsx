import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkillArt } from '@/components/art/SkillArt';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { formatSkillLength } from '@/domain/skills';
import { useIsLargeText } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import type { Skill } from '@/types/skill';

interface SkillCardProps {
  skill: Skill;
}

export function SkillCard({ skill }: SkillCardProps): ReactElement {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const artwork = <SkillArt skillId={skill.id} size={68} />;

  return (
    <Touchable onPress={() => router.navigate(`/skill/${skill.id}`)}>
      <Card style={styles.card}>
        {isLargeText ? null : artwork}
        <View style={styles.text}>
          {isLargeText ? artwork : null}
          <AppText variant="heading">{skill.title}</AppText>
          <AppText variant="small" isMuted>
            {skill.summary}
          </AppText>
          <AppText variant="caption" color={theme.primary}>
            {formatSkillLength(skill.steps)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: SPACING.gap },
  text: { flex: 1, gap: 2 },
});
