import { changeMember } from '@trades/domain/team/change-member';
import { user } from '@trades/domain/team/user';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';

const texts = defineTexts({
  en: {
    patch: 'Name changed',
    'team.changeMember': 'Role or access changed',
    'field.name': 'Name',
    'field.role': 'Role',
    'field.active': 'Can sign in',
    'role.admin': 'Office',
    'role.worker': 'Worker',
  },
  de: {
    patch: 'Name geändert',
    'team.changeMember': 'Rolle oder Zugang geändert',
    'field.name': 'Name',
    'field.role': 'Rolle',
    'field.active': 'Kann sich anmelden',
    'role.admin': 'Büro',
    'role.worker': 'Mitarbeiter',
  },
});

export const syncTopics = [
  topic({
    entity: user,
    commands: [changeMember],
    texts,
    namedBy: ['name'],
    href: () => '/team',
    // More, because a worker cannot open Team.
    fixHref: ({ id }, verb) => verb === 'patch' && `/more?rename=${id}`,
  }),
];
