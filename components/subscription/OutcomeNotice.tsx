import { useEffect, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useServices';
import type { BillingOutcome } from '@/types/billing';
import type { IconName } from '@/types/icons';

interface NoticeContent {
  message: string;
  icon?: IconName;
  tint?: 'amber';
}

const FAILURE_STYLE = { icon: 'alert-circle-outline', tint: 'amber' } as const;

const NOTICES: Record<BillingOutcome, NoticeContent> = {
  purchased: {
    ...FAILURE_STYLE,
    message: 'Your purchase went through, but Plus isn’t on yet. Tap Restore in a moment.',
  },
  pending: {
    icon: 'hourglass-outline',
    message: 'Your purchase is waiting for approval. Plus turns on as soon as it goes through.',
  },
  cancelled: { message: 'No purchase was made, and you weren’t charged.' },
  purchaseFailed: {
    ...FAILURE_STYLE,
    message: 'The store couldn’t finish that purchase. Check your connection, then try again.',
  },
  restored: {
    ...FAILURE_STYLE,
    message: 'You already have a plan, but it isn’t active. Tap Manage to see it in the store.',
  },
  nothingToRestore: {
    message: 'No active plan was found. Check that you’re using the account you subscribed with.',
  },
  restoreFailed: {
    ...FAILURE_STYLE,
    message: 'We couldn’t look for your plan. Check your connection, then try again.',
  },
};

interface OutcomeNoticeProps {
  outcome: BillingOutcome;
}

/** Explains a purchase or restore that did not turn Plus on. */
export function OutcomeNotice({ outcome }: OutcomeNoticeProps): ReactElement {
  const { screenReader } = useServices();
  const notice = NOTICES[outcome];
  useEffect(() => screenReader.announce(notice.message), [notice, screenReader]);
  return <Notice {...notice} />;
}
