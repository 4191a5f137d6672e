import type { ReactElement } from 'react';

import { OptionCard } from '@/components/ui/OptionCard';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { OUTCOME_CONTENT } from '@/content/outcomes';
import { OUTCOMES } from '@/types/evidence';
import type { AnswerValues } from '@/types/followUp';

interface OutcomeFieldsProps {
  values: AnswerValues;
  onChange: (changes: Partial<AnswerValues>) => void;
}

/** The three answers, and a note once one is chosen. */
export function OutcomeFields({ values, onChange }: OutcomeFieldsProps): ReactElement {
  return (
    <>
      {OUTCOMES.map((outcome) => {
        const { label, icon, tint } = OUTCOME_CONTENT[outcome];
        return (
          <OptionCard
            key={outcome}
            label={label}
            icon={icon}
            tint={tint}
            isSelected={outcome === values.outcome}
            onPress={() => onChange({ outcome })}
          />
        );
      })}
      {values.outcome === null ? null : (
        <TextField
          label="Note (optional)"
          placeholder="How did it go?"
          multiline
          limit={TEXT_LIMITS.note}
          value={values.outcomeNote}
          onChangeText={(outcomeNote) => onChange({ outcomeNote })}
        />
      )}
    </>
  );
}
