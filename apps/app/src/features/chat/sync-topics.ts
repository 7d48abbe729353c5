import { chatMessage } from '@trades/domain/chat/message';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';

const texts = defineTexts({
  en: { create: 'Chat message', 'field.projectId': 'Project', 'field.text': 'Message' },
  de: { create: 'Chatnachricht', 'field.projectId': 'Projekt', 'field.text': 'Nachricht' },
});

export const syncTopics = [
  topic({
    entity: chatMessage,
    texts,
    namedBy: ['projectId'],
    unspoken: ['photoIds'],
    href: ({ projectId }) => `/projects/${projectId}?tab=chat`,
  }),
];
