import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DeleteActions } from '@/components/ui/DeleteSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { customTriggerSchema, type Trigger } from '@/types/trigger';
import { quoteText } from '@/utils/text';

interface CustomTriggerSheetProps {
  customTriggers: Trigger[];
  /** Called after the write. */
  onAdd: (triggerId: string) => void;
  /** Called after the write. */
  onDelete: (triggerId: string) => void;
  onClose: () => void;
}

export function CustomTriggerSheet({
  customTriggers,
  onAdd,
  onDelete,
  onClose,
}: CustomTriggerSheetProps): ReactElement {
  const addTrigger = useAppStore('episode', (state) => state.addTrigger);
  const deleteTrigger = useAppStore('episode', (state) => state.deleteTrigger);
  const [label, setLabel] = useState('');
  const [triggerToDelete, setTriggerToDelete] = useState<Trigger | null>(null);
  const addition = useAsyncAction(async () => onAdd(await addTrigger(label)));
  const isValid = customTriggerSchema.shape.label.safeParse(label).success;

  async function handleDelete(triggerId: string): Promise<void> {
    await deleteTrigger(triggerId);
    onDelete(triggerId);
    setTriggerToDelete(null);
  }

  if (triggerToDelete !== null) {
    return (
      <Sheet
        title="Delete this trigger?"
        subtitle={`Episodes marked ${quoteText(triggerToDelete.label)} stay in your journal, without it.`}
        onClose={onClose}
      >
        <DeleteActions
          confirmLabel="Delete trigger"
          onConfirm={() => handleDelete(triggerToDelete.id)}
          onClose={() => setTriggerToDelete(null)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Add your own" onClose={onClose}>
      <TextField
        label="A person, place or situation"
        placeholder="My manager, the group chat…"
        autoFocus
        returnKeyType="done"
        limit={TEXT_LIMITS.line}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={isValid ? addition.run : undefined}
      />
      {addition.hasFailed ? <ErrorNotice /> : null}
      <Button
        label="Add trigger"
        onPress={addition.run}
        isDisabled={!isValid}
        isLoading={addition.isPending}
      />
      {customTriggers.length > 0 ? (
        <>
          <SectionHeading title="Yours so far" />
          <ListCard>
            {customTriggers.map((trigger) => (
              <ListRow
                key={trigger.id}
                title={trigger.label}
                accessibilityLabel={`Delete ${trigger.label}`}
                trailing={<Icon name="trash-outline" size={20} />}
                onPress={() => setTriggerToDelete(trigger)}
              />
            ))}
          </ListCard>
        </>
      ) : null}
    </Sheet>
  );
}
