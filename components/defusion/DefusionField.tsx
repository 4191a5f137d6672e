import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { countCharacters, formatCount } from '@/utils/text';

interface DefusionFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  multiline?: boolean;
  autoFocus?: boolean;
}

/** Has its own length error, because the one in TextField refers to saving. */
export function DefusionField(fieldProps: DefusionFieldProps): ReactElement {
  const excessCount = countCharacters(fieldProps.value.trim()) - TEXT_LIMITS.line;
  return (
    <TextField
      {...fieldProps}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      error={
        excessCount > 0
          ? `Shorter works better here. Take out ${formatCount(excessCount, 'character')}.`
          : null
      }
    />
  );
}
