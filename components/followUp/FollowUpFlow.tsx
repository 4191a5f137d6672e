import { useState, type ReactElement } from 'react';

import type { AnswerResult } from '@/stores/followUpStore';
import type { FollowUp } from '@/types/followUp';

import { FollowUpQuestion } from './FollowUpQuestion';
import { FollowUpResult } from './FollowUpResult';

interface FollowUpFlowProps {
  followUp: FollowUp;
}

export function FollowUpFlow({ followUp }: FollowUpFlowProps): ReactElement {
  const [result, setResult] = useState<AnswerResult | null>(null);
  return result === null ? (
    <FollowUpQuestion followUp={followUp} onAnswered={setResult} />
  ) : (
    <FollowUpResult {...result} />
  );
}
