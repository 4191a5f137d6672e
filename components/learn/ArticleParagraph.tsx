import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ActionChip, ChipGroup } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS } from '@/constants/fonts';
import { SPACING } from '@/constants/layout';
import type { Span } from '@/domain/articleMarkdown';
import { useAppStore } from '@/hooks/useAppStore';
import type { Citation } from '@/types/article';

import { MarkerBadge } from './MarkerBadge';

// Extends a marker to a target of at least 44 points without changing the line height.
const MARKER_HIT_SLOP = 12;

export interface CitationProps {
  citations: Citation[];
  onCitationPress: (citation: Citation) => void;
}

interface ArticleParagraphProps extends CitationProps {
  spans: Span[];
}

/**
 * A screen reader treats a Text as one element and can skip the views inside it. While one is on,
 * the markers follow the paragraph as separate buttons.
 */
export function ArticleParagraph({
  spans,
  citations,
  onCitationPress,
}: ArticleParagraphProps): ReactElement {
  const isScreenReaderEnabled = useAppStore('runtime', (state) => state.isScreenReaderEnabled);
  const paragraphCitations = citations.filter(({ id }) =>
    spans.some((span) => span.type === 'marker' && span.sourceId === id),
  );

  function renderSpan(span: Span, index: number): ReactNode {
    if (span.type !== 'marker') {
      return (
        <AppText key={index} variant="article" style={span.type === 'strong' && styles.strong}>
          {span.text}
        </AppText>
      );
    }
    const citation = citations.find(({ id }) => id === span.sourceId);
    return citation && !isScreenReaderEnabled ? (
      <Touchable
        key={index}
        aria-label={`Source ${citation.marker}`}
        hitSlop={MARKER_HIT_SLOP}
        onPress={() => onCitationPress(citation)}
        style={styles.marker}
      >
        <MarkerBadge marker={citation.marker} />
      </Touchable>
    ) : null;
  }

  return (
    <View style={styles.paragraph}>
      <AppText variant="article">{spans.map(renderSpan)}</AppText>
      {isScreenReaderEnabled && paragraphCitations.length > 0 ? (
        <ChipGroup label="Sources for this paragraph">
          {paragraphCitations.map((citation) => (
            <ActionChip
              key={citation.id}
              label={`Source ${citation.marker}`}
              onPress={() => onCitationPress(citation)}
            />
          ))}
        </ChipGroup>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexShrink: 1, gap: SPACING.small },
  strong: { fontFamily: FONTS.bold },
  marker: { paddingLeft: 6 },
});
