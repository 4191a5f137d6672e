import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { CRISIS_REGIONS, UNLISTED_REGION_CODE } from '@/content/crisisLines';

const OPTIONS = [...CRISIS_REGIONS, { code: UNLISTED_REGION_CODE, name: 'Somewhere else' }];

interface RegionOptionsProps {
  selectedCode: string | null;
  onSelect: (regionCode: string) => void;
}

export function RegionOptions({ selectedCode, onSelect }: RegionOptionsProps): ReactElement {
  return (
    <ChipGroup label="Region">
      {OPTIONS.map(({ code, name }) => (
        <Chip
          key={code}
          label={name}
          isSelected={code === selectedCode}
          onPress={() => onSelect(code)}
        />
      ))}
    </ChipGroup>
  );
}
