import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';
import { SUMMARY_FOOTNOTE } from '@/domain/summaryText';
import type { Summary } from '@/types/summary';

import { SummarySectionCard } from './SummarySectionCard';

interface SummaryPreviewProps {
  summary: Summary;
}

export function SummaryPreview({ summary }: SummaryPreviewProps): ReactElement {
  return (
    <>
      <AppText variant="quote" role="heading" style={styles.range}>
        {summary.rangeLabel}
      </AppText>
      {summary.sections.map((section) => (
        <SummarySectionCard key={section.title} section={section} />
      ))}
      {summary.noteSections.map(({ title, notes }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <ListCard>
            {notes.map(({ id, caption, paragraphs }) => (
              <View key={id} accessible style={styles.note}>
                <AppText variant="caption" isMuted>
                  {caption}
                </AppText>
                {paragraphs.map((paragraph, index) => (
                  <AppText key={index}>{paragraph}</AppText>
                ))}
              </View>
            ))}
          </ListCard>
        </Fragment>
      ))}
      <AppText variant="small" isMuted>
        {SUMMARY_FOOTNOTE}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  range: { marginTop: SPACING.tiny },
  note: { gap: SPACING.tiny, paddingVertical: SPACING.gap },
});
