import { requireOptionalNativeModule } from 'expo';
import { addListener, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { QuickActions } from '@/types/quickActions';

/**
 * The local module in modules/pending-shortcut. It replaces `initial` of expo-quick-actions, which
 * is never cleared, and is never set under the iOS scene life cycle.
 */
interface PendingShortcutModule {
  /** Returns true once after a selection. */
  consumeSelection(): boolean;
}

interface NativeQuickActions {
  addListener: typeof addListener;
  setItems: typeof setItems;
  /** Null in Expo Go. */
  pendingShortcut: PendingShortcutModule | null;
}

export function createQuickActions(native: NativeQuickActions): QuickActions {
  const icon = Platform.OS === 'ios' ? 'symbol:sailboat.fill' : 'shortcut_sos';

  return {
    registerSosAction: () => native.setItems([{ id: 'sos', title: 'SOS', icon }]),

    subscribeToSosAction(listener) {
      const subscription = native.addListener(() => {
        native.pendingShortcut?.consumeSelection();
        listener();
      });
      if (native.pendingShortcut?.consumeSelection()) {
        listener();
      }
      return () => subscription.remove();
    },
  };
}

export const quickActions = createQuickActions({
  addListener,
  setItems,
  pendingShortcut: requireOptionalNativeModule<PendingShortcutModule>('PendingShortcut'),
});
