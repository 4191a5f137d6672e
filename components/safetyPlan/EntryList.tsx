import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ActionChip, ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { TEXT_LIMITS } from '@/constants/limits';
import { SAFETY_PLAN_CONTENT } from '@/content/safetyPlan';
import { createEntry, getEntryErrors, type SafetyPlanEntry } from '@/domain/safetyPlan';
import { useServices } from '@/hooks/useServices';
import type { SafetyPlanPart } from '@/types/safetyPlan';

interface EntryListProps {
  part: SafetyPlanPart;
  entries: SafetyPlanEntry[];
  areErrorsVisible: boolean;
  onChange: (entries: SafetyPlanEntry[]) => void;
}

export function EntryList({
  part,
  entries,
  areErrorsVisible,
  onChange,
}: EntryListProps): ReactElement {
  const { generateId } = useServices();
  const [addedEntryId, setAddedEntryId] = useState<string | null>(null);
  const { fieldLabel, placeholder, hasPhoneNumbers, examples } = SAFETY_PLAN_CONTENT[part];
  const unusedExamples = examples.filter(
    (example) => !entries.some(({ text }) => text === example),
  );

  function handleEntryChange(id: string, changes: Partial<SafetyPlanEntry>): void {
    onChange(entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)));
  }

  function handleAdd(): void {
    const entry = createEntry(generateId());
    setAddedEntryId(entry.id);
    onChange([...entries, entry]);
  }

  function handleExamplePress(example: string): void {
    const emptyEntry = entries.find(({ text }) => text.trim() === '');
    if (emptyEntry === undefined) {
      onChange([...entries, createEntry(generateId(), example)]);
    } else {
      handleEntryChange(emptyEntry.id, { text: example });
    }
  }

  return (
    <>
      {entries.map((entry, index) => {
        const label = `${fieldLabel} ${index + 1}`;
        const errors = areErrorsVisible ? getEntryErrors(entry) : null;
        return (
          <View key={entry.id} style={[styles.entry, hasPhoneNumbers && styles.contactEntry]}>
            <View style={styles.fields}>
              <TextField
                label={label}
                placeholder={placeholder}
                isLabelHidden
                multiline={!hasPhoneNumbers}
                submitBehavior="blurAndSubmit"
                returnKeyType="done"
                autoFocus={entry.id === addedEntryId}
                value={entry.text}
                onChangeText={(text) => handleEntryChange(entry.id, { text })}
                limit={TEXT_LIMITS.line}
                error={errors?.text}
                style={styles.input}
              />
              {hasPhoneNumbers || entry.phoneNumber !== '' ? (
                <TextField
                  label={`Phone number ${index + 1}`}
                  placeholder="Phone (optional)"
                  icon="call-outline"
                  isLabelHidden
                  inputMode="tel"
                  value={entry.phoneNumber}
                  onChangeText={(phoneNumber) => handleEntryChange(entry.id, { phoneNumber })}
                  error={errors?.phoneNumber}
                />
              ) : null}
            </View>
            <IconButton
              label={`Remove ${label.toLowerCase()}`}
              icon="trash-outline"
              variant="plain"
              onPress={() => onChange(entries.filter(({ id }) => id !== entry.id))}
            />
          </View>
        );
      })}
      <Button
        label={entries.length === 0 ? 'Add one' : 'Add another'}
        icon="add"
        variant="secondary"
        isCompact
        onPress={handleAdd}
      />
      {unusedExamples.length > 0 ? (
        <>
          <AppText variant="smallStrong" isMuted style={styles.examplesLabel}>
            Examples, if they fit
          </AppText>
          <ChipGroup label="Examples">
            {unusedExamples.map((example) => (
              <ActionChip
                key={example}
                label={example}
                icon="add"
                onPress={() => handleExamplePress(example)}
              />
            ))}
          </ChipGroup>
        </>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.small },
  contactEntry: { marginBottom: SPACING.small },
  fields: { flex: 1, gap: 6 },
  input: { minHeight: 48 },
  examplesLabel: { marginTop: SPACING.small },
});
