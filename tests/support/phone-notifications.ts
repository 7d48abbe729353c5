// The part of expo-notifications that the app uses. `system` is the phone's own side of it.
const listeners = new Set();
let lastResponse = null;

export const system = {
  granted: false,
  token: undefined,
  scheduled: new Map(),
  tap(content) {
    lastResponse = { notification: { request: { content } } };
    for (const listener of listeners) listener(lastResponse);
  },
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => ({ granted: system.granted });
export const requestPermissionsAsync = getPermissionsAsync;
export const getExpoPushTokenAsync = jest.fn(async () => ({ type: 'expo', data: system.token }));
export const scheduleNotificationAsync = async (request) => system.scheduled.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (identifier) => void system.scheduled.delete(identifier);
export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const dismissAllNotificationsAsync = jest.fn();
export const setAutoServerRegistrationEnabledAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const unregisterForNotificationsAsync = jest.fn();
