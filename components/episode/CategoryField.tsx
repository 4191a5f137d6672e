import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { CATEGORY_CONTENT } from '@/content/categories';
import { CATEGORIES, type Category } from '@/types/episode';

interface CategoryFieldProps {
  label?: string;
  value: Category | null;
  onChange: (category: Category) => void;
}

export function CategoryField({
  label = 'What happened?',
  value,
  onChange,
}: CategoryFieldProps): ReactElement {
  return (
    <>
      <SectionHeading title={label} />
      <ChipGroup label={label}>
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
