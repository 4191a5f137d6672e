import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';
import { MAX_PLAN_STEP_COUNT, TEXT_LIMITS } from '@/constants/limits';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/hooks/useServices';

/** id keeps a field's focus and state with its text when steps move. */
interface EditableStep {
  id: string;
  text: string;
}

interface PlanStepListProps {
  steps: EditableStep[];
  onChange: (steps: EditableStep[]) => void;
}

export function PlanStepList({ steps, onChange }: PlanStepListProps): ReactElement {
  const { generateId, screenReader } = useServices();
  const playHaptic = useHaptics();
  const [addedStepId, setAddedStepId] = useState<string | null>(null);

  function handleAdd(): void {
    const id = generateId();
    setAddedStepId(id);
    onChange([...steps, { id, text: '' }]);
  }

  function handleMove(step: EditableStep, targetIndex: number): void {
    const otherSteps = steps.filter(({ id }) => id !== step.id);
    onChange([...otherSteps.slice(0, targetIndex), step, ...otherSteps.slice(targetIndex)]);
    playHaptic('selection');
    screenReader.announce(`Now step ${targetIndex + 1}`);
  }

  function handleTextChange(id: string, text: string): void {
    onChange(steps.map((step) => (step.id === id ? { id, text } : step)));
  }

  return (
    <View style={styles.container}>
      <View>
        {steps.map((step, index) => (
          <View key={step.id}>
            <View style={styles.toolbar}>
              <AppText variant="smallStrong" aria-hidden style={styles.label}>
                Step {index + 1}
              </AppText>
              <IconButton
                label={`Move step ${index + 1} up`}
                icon="arrow-up"
                variant="plain"
                isDisabled={index === 0}
                onPress={() => handleMove(step, index - 1)}
              />
              <IconButton
                label={`Move step ${index + 1} down`}
                icon="arrow-down"
                variant="plain"
                isDisabled={index === steps.length - 1}
                onPress={() => handleMove(step, index + 1)}
              />
              <IconButton
                label={`Remove step ${index + 1}`}
                icon="trash-outline"
                variant="plain"
                isDisabled={steps.length === 1}
                onPress={() => onChange(steps.filter(({ id }) => id !== step.id))}
              />
            </View>
            <TextField
              label={`Step ${index + 1}`}
              placeholder="One small thing I can do"
              isLabelHidden
              multiline
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
              autoFocus={step.id === addedStepId}
              value={step.text}
              onChangeText={(text) => handleTextChange(step.id, text)}
              limit={TEXT_LIMITS.line}
              style={styles.input}
            />
          </View>
        ))}
      </View>
      {steps.length < MAX_PLAN_STEP_COUNT ? (
        <Button label="Add a step" icon="add" variant="secondary" isCompact onPress={handleAdd} />
      ) : (
        <AppText variant="small" isMuted isCentered>
          A plan holds up to {MAX_PLAN_STEP_COUNT} steps.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.card },
  toolbar: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.small },
  label: { flex: 1 },
  input: { minHeight: BUTTON_HEIGHT },
});
