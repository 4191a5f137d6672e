import * as Notifications from 'expo-notifications';

import type { Notifier } from '@/types/notifications';
import { ignoreRejection } from '@/utils/promises';

import { mapPermission, mapResponse, SOS_ACTION_ID } from './notificationMapping';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';

export function createNotifier(): Notifier {
  let isRegistered = false;

  /** Android's permission prompt needs the channel, and the SOS action needs the category. */
  async function registerChannelAndCategory(): Promise<void> {
    if (isRegistered) {
      return;
    }
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
      { identifier: SOS_ACTION_ID, buttonTitle: 'SOS', options: { opensAppToForeground: true } },
    ]);
    isRegistered = true;
  }

  // In the foreground a notification goes to the list only: a banner could interrupt an exercise.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule({ id, at, title, body, route }) {
      await registerChannelAndCategory();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { route }, categoryIdentifier: CATEGORY_ID },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    getPermission: async () => mapPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await registerChannelAndCategory();
      return mapPermission(await Notifications.requestPermissionsAsync());
    },
    subscribeToResponses(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // Android leaves the notification in the tray after an action button is pressed.
        ignoreRejection(
          Notifications.dismissNotificationAsync(response.notification.request.identifier),
        );
        listener(mapResponse(response));
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse !== null) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
