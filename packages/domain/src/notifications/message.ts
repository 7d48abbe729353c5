import type { Language } from '../company/contact';
import type { Notification } from './notification';

export type Occasion = Notification['kind'] | 'message' | 'clock';

export const HEADLINES: Record<Occasion, Record<Language, string>> = {
  assignment: { en: 'New assignment', de: 'Neuer Einsatz' },
  task: { en: 'New task', de: 'Neue Aufgabe' },
  hoursApproved: { en: 'Hours approved', de: 'Stunden freigegeben' },
  hoursRejected: { en: 'Hours rejected', de: 'Stunden abgelehnt' },
  correctionAccepted: { en: 'Correction accepted', de: 'Korrektur übernommen' },
  correctionDeclined: { en: 'Correction declined', de: 'Korrektur abgelehnt' },
  absenceApproved: { en: 'Absence approved', de: 'Abwesenheit genehmigt' },
  absenceRejected: { en: 'Absence rejected', de: 'Abwesenheit abgelehnt' },
  message: { en: 'New message', de: 'Neue Nachricht' },
  clock: { en: 'Your clock is still running', de: 'Ihre Uhr läuft noch' },
};

/** All that a push service is given, and so no name, text or price. A message replaces an earlier one to its `path`. */
export interface PushMessage {
  title: string;
  path: string;
}

export const ANDROID_CHANNEL = 'default';

// Ten hours are the longest lawful working day (ArbZG § 3), and its breaks come on top.
const CLOCK_REMINDER_AFTER_MS = 11 * 60 * 60_000;

export const clockReminderAt = (startedAt: string): Date => new Date(Date.parse(startedAt) + CLOCK_REMINDER_AFTER_MS);

export const PATHS = {
  /** The list leads on from there, once the device has the row and what it is about. */
  notification: (id: string) => `/notifications?open=${id}`,
  chat: (projectId: string) => `/projects/${projectId}?tab=chat`,
  clock: '/time',
};
