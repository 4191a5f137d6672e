import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useSubscription } from '@/hooks/useSubscription';
import type { Resource } from '@/types/resource';

import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const LINK_STATES = {
  loading: {
    icon: 'sync-outline',
    tint: 'blue',
    title: 'Checking your plan',
    subtitle: 'This only takes a moment.',
  },
  error: {
    icon: 'cloud-offline-outline',
    tint: 'amber',
    title: 'Couldn’t check your account',
    subtitle: 'Your plan hasn’t changed. Tap to try again.',
  },
  linked: {
    icon: 'checkmark-circle-outline',
    tint: 'green',
    title: 'Leeward Plus is linked',
    subtitle: 'Sign in with this email on another phone to use it there.',
  },
  conflict: {
    icon: 'alert-circle-outline',
    tint: 'amber',
    title: 'Plus is linked to another account',
    subtitle: 'It still works here. On a new phone, sign in with the email you used first.',
  },
  unlinked: {
    icon: 'alert-circle-outline',
    tint: 'amber',
    title: 'Plus isn’t linked yet',
    subtitle: 'It still works here. Tap to try again.',
  },
  noPlan: {
    icon: 'link-outline',
    tint: 'purple',
    title: 'No plan is linked',
    subtitle: 'If you start Leeward Plus, it links to this account by itself.',
  },
} as const;

function getLinkState(
  hasLinkedPlan: Resource<boolean>,
  hasLocalPlan: boolean,
  hasPurchaseConflict: boolean,
): keyof typeof LINK_STATES {
  if (hasLinkedPlan.status !== 'ready') {
    return hasLinkedPlan.status;
  }
  if (hasLinkedPlan.data) {
    return 'linked';
  }
  if (!hasLocalPlan) {
    return 'noPlan';
  }
  return hasPurchaseConflict ? 'conflict' : 'unlinked';
}

export function LinkedPlanRow(): ReactElement {
  const { hasLinkedPlan, syncLinkedPlan } = useAppStore('account', (state) => state);
  const hasPurchaseConflict = useAppStore('entitlement', (state) => state.hasPurchaseConflict);
  const hasLocalPlan = useSubscription().hasPlus;

  const linkState = getLinkState(hasLinkedPlan, hasLocalPlan, hasPurchaseConflict);
  const { icon, tint, title, subtitle } = LINK_STATES[linkState];
  const canRetry = linkState === 'error' || linkState === 'unlinked';

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tint={tint} />}
      trailing={canRetry ? <Icon name="refresh" size={20} /> : undefined}
      onPress={canRetry ? syncLinkedPlan : () => router.navigate('/settings/subscription')}
    />
  );
}
