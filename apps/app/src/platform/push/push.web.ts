import { type PushServices, type PushTarget, webTarget } from '@trades/domain/notifications/api';

/** Safari on an iPhone can only once the app is on the home screen. */
export const canNotify = (): boolean => 'PushManager' in window && 'Notification' in window;

export const mayNotify = async (): Promise<boolean> => canNotify() && Notification.permission === 'granted';

export async function askToNotify(): Promise<void> {
  await Notification.requestPermission();
}

export async function pushTarget({ vapidKey }: PushServices): Promise<PushTarget> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const subscribe = () => pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: vapidKey });
  const subscription = await subscribe().catch(async (error: DOMException) => {
    // This one means that the browser is still subscribed under an earlier key of the server.
    if (error.name !== 'InvalidStateError') throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return subscribe();
  });
  return webTarget.parse({ service: 'web', ...subscription.toJSON() });
}

export async function silence(): Promise<void> {
  const worker = await navigator.serviceWorker.getRegistration();
  await Promise.allSettled([
    worker?.pushManager.getSubscription().then((subscription) => subscription?.unsubscribe()),
    worker?.getNotifications().then((shown) => shown.map((each) => each.close())),
  ]);
}

/** A closed browser tab cannot wake itself, so the server pushes its reminder. */
export async function setReminder(): Promise<void> {}

export function followNotifications(open: (path: unknown) => void): () => void {
  const follow = ({ data }: MessageEvent) => open(data?.path);
  navigator.serviceWorker.addEventListener('message', follow);
  return () => navigator.serviceWorker.removeEventListener('message', follow);
}
