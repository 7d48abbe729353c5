import type { Model } from '@trades/kernel';
import { chatChannel, markRead, readMark } from './channel';
import { chatMessage } from './message';

export const chat: Model = { entities: [chatMessage, chatChannel, readMark], commands: [markRead] };
