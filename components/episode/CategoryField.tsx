import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { CATEGORY_CONTENT } from '@/content/categories';
import { CATEGORIES, type Category } from '@/types/episode';

const LABEL = 'What happened?';

interface CategoryFieldProps {
  value: Category | null;
  onChange: (category: Category) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps): ReactElement {
  return (
    <>
      <SectionHeading title={LABEL} />
      <ChipGroup label={LABEL}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={CATEGORY_CONTENT[category].label}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
