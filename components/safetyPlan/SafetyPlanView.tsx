import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SAFETY_PLAN_CONTENT } from '@/content/safetyPlan';
import { SAFETY_PLAN_PARTS, type SafetyPlanItem, type SafetyPlanPart } from '@/types/safetyPlan';

import { PartCard } from './PartCard';

type Filter = 'all' | 'contacts';

const FILTER_OPTIONS = [
  { value: 'all', label: 'Step by step' },
  { value: 'contacts', label: 'Who to call' },
] as const;

const FILTER_CONTENT: Record<Filter, { hint: string; parts: readonly SafetyPlanPart[] }> = {
  all: {
    hint: 'If one step doesn’t help, go on to the next.',
    parts: SAFETY_PLAN_PARTS,
  },
  contacts: {
    hint: 'You could start with, “I’m not okay. Can you stay on the phone with me?”',
    parts: ['personal_contacts', 'professional_contacts'],
  },
};

interface SafetyPlanViewProps {
  items: SafetyPlanItem[];
}

export function SafetyPlanView({ items }: SafetyPlanViewProps): ReactElement {
  const [filter, setFilter] = useState<Filter>('all');
  const { hint, parts } = FILTER_CONTENT[filter];
  const filledParts = parts.filter((part) => items.some((item) => item.part === part));
  const emptyParts = parts.filter((part) => !filledParts.includes(part));

  return (
    <>
      <SegmentedControl label="View" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <AppText isMuted>{hint}</AppText>
      {filledParts.map((part) => (
        <PartCard key={part} part={part} items={items.filter((item) => item.part === part)} />
      ))}
      {emptyParts.length > 0 ? (
        <>
          <SectionHeading title="To add on a calmer day" />
          <ListCard>
            {emptyParts.map((part) => {
              const { label, icon, tint } = SAFETY_PLAN_CONTENT[part];
              return (
                <ListRow
                  key={part}
                  title={label}
                  leading={<IconTile icon={icon} tint={tint} size={36} />}
                  trailing={<Icon name="add" />}
                  onPress={() => router.navigate(`/safety-plan/${part}`)}
                />
              );
            })}
          </ListCard>
        </>
      ) : null}
    </>
  );
}
