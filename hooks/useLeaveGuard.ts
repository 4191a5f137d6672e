import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Disables the guard. Call it before navigating away after a save or delete. */
  allowLeave: () => void;
}

/** Intercepts Back, the back gesture and Close while a form has unsaved changes. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    confirmLeave() {
      setBlockedAction(null);
      if (blockedAction !== null) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelLeave: () => setBlockedAction(null),
    allowLeave() {
      isAllowedRef.current = true;
    },
  };
}
