import { useState, type ReactElement } from 'react';

import { ActionChip, Chip, ChipGroup } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { BUILT_IN_TRIGGERS } from '@/content/triggers';
import { useAppStore } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';

import { CustomTriggerSheet } from './CustomTriggerSheet';

const LABEL = 'Who or what set it off?';

interface TriggerFieldProps {
  value: string | null;
  onChange: (triggerId: string | null) => void;
}

export function TriggerField({ value, onChange }: TriggerFieldProps): ReactElement {
  const resource = useAppStore('episode', (state) => state.customTriggers);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const customTriggers = resource.status === 'ready' ? resource.data : [];
  useReload(useAppStore('episode', (state) => state.loadCustomTriggers));

  function handleAdd(triggerId: string): void {
    onChange(triggerId);
    setIsSheetOpen(false);
  }

  function handleDelete(triggerId: string): void {
    if (triggerId === value) {
      onChange(null);
    }
  }

  return (
    <>
      <SectionHeading title={LABEL} />
      <ChipGroup label={LABEL}>
        {[...BUILT_IN_TRIGGERS, ...customTriggers].map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            isSelected={id === value}
            onPress={() => onChange(id === value ? null : id)}
          />
        ))}
        <ActionChip label="My own" icon="add" onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      {resource.status === 'error' ? (
        <ErrorNotice message="Your own triggers didn’t load." />
      ) : null}
      {isSheetOpen ? (
        <CustomTriggerSheet
          customTriggers={customTriggers}
          onAdd={handleAdd}
          onDelete={handleDelete}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
