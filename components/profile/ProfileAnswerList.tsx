import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { PROFILE_QUESTIONS } from '@/content/profileQuestions';
import { useProfileAnswerTexts } from '@/hooks/useProfileAnswerTexts';
import type { ProfileAnswers } from '@/types/profile';

interface ProfileAnswerListProps {
  onSelect: (field: keyof ProfileAnswers) => void;
}

export function ProfileAnswerList({ onSelect }: ProfileAnswerListProps): ReactElement {
  const answerTexts = useProfileAnswerTexts();
  return (
    <ListCard>
      {PROFILE_QUESTIONS.map(({ field, label, icon, tint }) => (
        <ListRow
          key={field}
          title={label}
          subtitle={answerTexts[field] ?? 'Not set'}
          leading={<IconTile icon={icon} tint={tint} size={40} />}
          onPress={() => onSelect(field)}
        />
      ))}
    </ListCard>
  );
}
