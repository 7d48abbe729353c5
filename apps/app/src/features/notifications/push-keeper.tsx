import { clockReminderAt, HEADLINES, PATHS } from '@trades/domain/notifications/message';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useLanguage } from '../../platform/language';
import { followNotifications, setReminder } from '../../platform/push/push';
import { useRunningSince } from './use-inbox';
import { usePush } from './use-push';

function openWithinApp(path: unknown): void {
  if (typeof path === 'string' && /^\/\w/.test(path)) router.push(path);
}

/** Keeps the device subscribed and its clock's reminder set, and follows a tapped notification. */
export function PushKeeper() {
  const { state, lookAgain } = usePush();
  const title = HEADLINES.clock[useLanguage().language];
  const since = useRunningSince();

  useEffect(() => followNotifications(openWithinApp), []);

  // The permission can be changed in the system's settings.
  useEffect(() => {
    const returning = AppState.addEventListener('change', () => void lookAgain());
    return () => returning.remove();
  }, [lookAgain]);

  useEffect(() => {
    if (state === undefined || since === undefined) return;
    const date = state === 'on' && since && clockReminderAt(since);
    void setReminder(date && date > new Date() ? { title, path: PATHS.clock, date } : undefined);
  }, [state, since, title]);

  return null;
}
