import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { HeaderFrame } from '@/components/ui/HeaderFrame';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SosButton } from '@/components/ui/SosButton';
import { DARK_THEME } from '@/constants/colors';
import { FIXED_BAR_MAX_SCALE } from '@/constants/fonts';
import { SPACING } from '@/constants/layout';
import { PROFILE_QUESTIONS, type ProfileQuestion } from '@/content/profileQuestions';
import { useTheme } from '@/hooks/useTheme';
import { goBack } from '@/utils/navigation';

interface QuestionHeaderProps {
  question: ProfileQuestion;
}

export function QuestionHeader({ question }: QuestionHeaderProps): ReactElement {
  const theme = useTheme();
  const questionNumber = PROFILE_QUESTIONS.indexOf(question) + 1;
  const positionText = `Question ${questionNumber} of ${PROFILE_QUESTIONS.length}`;

  return (
    <HeaderFrame>
      <View style={styles.row}>
        <IconButton label="Back" icon="chevron-back" onPress={goBack} />
        <View style={styles.progress}>
          <ProgressBar
            label={positionText}
            value={questionNumber / PROFILE_QUESTIONS.length}
            color={DARK_THEME.primary}
            trackColor={theme.headerControl}
          />
        </View>
        <SosButton />
      </View>
      <View>
        <AppText
          variant="small"
          color={theme.onHeaderMuted}
          maxScale={FIXED_BAR_MAX_SCALE}
          aria-hidden
        >
          {positionText}
        </AppText>
        <FocusedHeading variant="title" color={theme.onHeader} maxScale={1.1}>
          {question.title}
        </FocusedHeading>
      </View>
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  progress: { flex: 1 },
});
