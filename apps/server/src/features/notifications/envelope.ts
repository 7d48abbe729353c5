import type { PushMessage } from '@trades/domain/notifications/message';
import { sha256 } from '../../platform/files/store';

export const ANSWER_TIMEOUT_MS = 10_000;

/** How long a push service keeps a message for a device that is off: over a weekend. */
export const LIFETIME_SECONDS = 3 * 24 * 60 * 60;

/** Of the waiting messages with one topic, a push service delivers only the last. */
export const topicOf = ({ path }: PushMessage): string => sha256(path).slice(0, 32);
