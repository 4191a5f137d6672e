import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { isValidDefusionText } from '@/domain/defusion';
import type { DefusionAnswers, DefusionInputStage, DefusionStage } from '@/types/defusion';

interface DefusionFooterProps {
  stage: DefusionInputStage;
  answers: DefusionAnswers;
  onOpenStage: (stage: DefusionStage, changes?: Partial<DefusionAnswers>) => void;
}

export function DefusionFooter({ stage, answers, onOpenStage }: DefusionFooterProps): ReactElement {
  switch (stage) {
    case 'thought':
      return (
        <Button
          label="Continue"
          isDisabled={!isValidDefusionText(answers.thought)}
          onPress={() => onOpenStage('distance')}
        />
      );
    case 'distance':
      return <Button label="Continue" onPress={() => onOpenStage('word')} />;
    case 'word':
      return (
        <Button
          label="That’s the one"
          isDisabled={!isValidDefusionText(answers.word)}
          onPress={() => onOpenStage('method')}
        />
      );
    case 'method':
      return (
        <Button
          label="Pick another word"
          variant="text"
          onPress={() => onOpenStage('word', { word: '' })}
        />
      );
    case 'reframe':
      return (
        <Button
          label="Continue"
          isDisabled={!isValidDefusionText(answers.reframe)}
          onPress={() => onOpenStage('rating')}
        />
      );
    case 'rating':
      return <Button label="Skip" variant="secondary" onPress={() => onOpenStage('closing')} />;
  }
}
