import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RESILIENCE_TERM_CONTENT } from '@/content/resilience';
import { RECENT_DAY_COUNT, type ResilienceTerm } from '@/domain/resilience';

interface ResilienceDetailsProps {
  terms: ResilienceTerm[];
}

export function ResilienceDetails({ terms }: ResilienceDetailsProps): ReactElement {
  return (
    <>
      <AppText isMuted>
        Three parts from the last {RECENT_DAY_COUNT} days, added up and rounded.
      </AppText>
      {terms.map(({ name, maxPoints }) => (
        <Card key={name}>
          <AppText variant="bodyStrong">
            {RESILIENCE_TERM_CONTENT[name].label} · up to {maxPoints}
          </AppText>
          <AppText variant="small" isMuted>
            {RESILIENCE_TERM_CONTENT[name].explanation}
          </AppText>
        </Card>
      ))}
      <AppText variant="small" isMuted>
        This is Leeward’s own way of summing up your entries. It’s not a clinical measure, and it’s
        not a grade.
      </AppText>
    </>
  );
}
