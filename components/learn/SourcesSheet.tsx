import { useState, type ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { Citation } from '@/types/article';
import { toggleItem } from '@/utils/arrays';

import { SourceCard } from './SourceCard';

interface SourcesSheetProps {
  citations: Citation[];
  /** Listed first and initially expanded. */
  selectedCitation: Citation;
  onClose: () => void;
}

export function SourcesSheet({
  citations,
  selectedCitation,
  onClose,
}: SourcesSheetProps): ReactElement {
  const [expandedIds, setExpandedIds] = useState([selectedCitation.id]);
  const otherCitations = citations.filter(({ id }) => id !== selectedCitation.id);

  return (
    <Sheet title="Sources" onClose={onClose}>
      {[selectedCitation, ...otherCitations].map((citation) => (
        <SourceCard
          key={citation.id}
          citation={citation}
          isExpanded={expandedIds.includes(citation.id)}
          onToggle={() => setExpandedIds(toggleItem(expandedIds, citation.id))}
        />
      ))}
    </Sheet>
  );
}
