import { useState, type ReactElement } from 'react';

import { StepHeading } from '@/components/exercise/StepHeading';
import { OptionCard } from '@/components/ui/OptionCard';
import { buildReframeSuggestions } from '@/content/defusion';

import { DefusionField } from './DefusionField';

interface ReframeStepProps {
  word: string;
  reframe: string;
  onChange: (reframe: string) => void;
}

export function ReframeStep({ word, reframe, onChange }: ReframeStepProps): ReactElement {
  // Separate from reframe, so that selecting a suggestion keeps the typed text.
  const [customText, setCustomText] = useState('');

  function handleChangeText(text: string): void {
    setCustomText(text);
    onChange(text);
  }

  return (
    <>
      <StepHeading title="Say it another way" subtitle="Pick one, or write your own." />
      {buildReframeSuggestions(word).map((suggestion) => (
        <OptionCard
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === reframe}
          onPress={() => onChange(suggestion)}
        />
      ))}
      <DefusionField
        label="In your own words"
        placeholder="What would you tell a friend who thought this?"
        value={customText}
        onChangeText={handleChangeText}
        multiline
      />
    </>
  );
}
