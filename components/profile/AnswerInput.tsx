import type { ReactNode } from 'react';

import { RegionOptions } from '@/components/crisis/RegionOptions';
import { ActionChip, ChipGroup } from '@/components/ui/Chip';
import { OptionCard } from '@/components/ui/OptionCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { CATEGORY_CONTENT } from '@/content/categories';
import {
  COPING_STATEMENT_EXAMPLES,
  REACTION_STYLE_CONTENT,
  USUAL_TIME_CONTENT,
} from '@/content/profileQuestions';
import { useAppStore } from '@/hooks/useAppStore';
import { CATEGORIES } from '@/types/episode';
import { REACTION_STYLES, USUAL_TIMES, type ProfileAnswers } from '@/types/profile';
import { toggleItem } from '@/utils/arrays';

import { CheckInTimeInput } from './CheckInTimeInput';

interface AnswerInputProps {
  field: keyof ProfileAnswers;
  answers: ProfileAnswers;
  onChange: (changes: Partial<ProfileAnswers>) => void;
}

/** The controls of one profile question, for onboarding and Settings. */
export function AnswerInput({ field, answers, onChange }: AnswerInputProps): ReactNode {
  const deviceRegionCode = useAppStore('runtime', (state) => state.systemSettings.regionCode);

  switch (field) {
    case 'triggers':
      return CATEGORIES.filter((category) => category !== 'other').map((category) => (
        <OptionCard
          key={category}
          {...CATEGORY_CONTENT[category]}
          role="checkbox"
          isSelected={answers.triggers.includes(category)}
          onPress={() => onChange({ triggers: toggleItem(answers.triggers, category) })}
        />
      ));
    case 'usualTime':
      return USUAL_TIMES.map((usualTime) => (
        <OptionCard
          key={usualTime}
          {...USUAL_TIME_CONTENT[usualTime]}
          isSelected={answers.usualTime === usualTime}
          onPress={() => onChange({ usualTime })}
        />
      ));
    case 'reactionStyle':
      return REACTION_STYLES.map((reactionStyle) => (
        <OptionCard
          key={reactionStyle}
          {...REACTION_STYLE_CONTENT[reactionStyle]}
          isSelected={answers.reactionStyle === reactionStyle}
          onPress={() => onChange({ reactionStyle })}
        />
      ));
    case 'checkInTime':
      return (
        <CheckInTimeInput
          value={answers.checkInTime}
          onChange={(checkInTime) => onChange({ checkInTime })}
        />
      );
    case 'crisisRegion':
      return (
        <RegionOptions
          selectedCode={answers.crisisRegion ?? deviceRegionCode}
          onSelect={(crisisRegion) => onChange({ crisisRegion })}
        />
      );
    case 'copingStatement':
      return (
        <>
          <TextField
            label="A line to yourself"
            multiline
            limit={TEXT_LIMITS.line}
            placeholder="Something a kind friend would say"
            value={answers.copingStatement ?? ''}
            onChangeText={(copingStatement) => onChange({ copingStatement })}
          />
          {answers.copingStatement ? null : (
            <>
              <SectionHeading title="Or start from one of these" />
              <ChipGroup label="Examples">
                {COPING_STATEMENT_EXAMPLES.map((copingStatement) => (
                  <ActionChip
                    key={copingStatement}
                    label={copingStatement}
                    onPress={() => onChange({ copingStatement })}
                  />
                ))}
              </ChipGroup>
            </>
          )}
        </>
      );
  }
}
