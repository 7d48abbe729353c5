import type { PushServices, PushTarget } from '@trades/domain/notifications/api';
import { ANDROID_CHANNEL, type PushMessage } from '@trades/domain/notifications/message';
import * as Notifications from 'expo-notifications';

const REMINDER = 'reminder';

export const canNotify = (): boolean => true;

export const mayNotify = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

/** `name` is what Android's settings call these notifications. */
export async function askToNotify(name: string): Promise<void> {
  // Android asks only once there is a channel.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();
}

/** Registers with the device's push service. Nothing, if the server cannot send through it. */
export async function pushTarget({ expoProjectId: projectId }: PushServices): Promise<PushTarget | undefined> {
  if (!projectId) return undefined;
  return { service: 'expo', token: (await Notifications.getExpoPushTokenAsync({ projectId })).data };
}

/** As far as it can be done: leaving the push service may need a signal. */
export async function silence(): Promise<void> {
  await Promise.allSettled([
    setReminder(),
    Notifications.dismissAllNotificationsAsync(),
    Notifications.setAutoServerRegistrationEnabledAsync(false),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}

/** The one notification that the phone shows by itself, even with the app closed and no signal. */
export async function setReminder(reminder?: PushMessage & { date: Date }): Promise<void> {
  if (!reminder) return Notifications.cancelScheduledNotificationAsync(REMINDER);
  const { title, path, date } = reminder;
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER,
    content: { title, data: { path }, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: ANDROID_CHANNEL },
  });
}

/** Tells of each tapped notification, also of the one that started the app. */
export function followNotifications(open: (path: unknown) => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  function follow(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data?.path);
  }
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
