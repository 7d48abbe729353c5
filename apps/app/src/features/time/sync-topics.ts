import { clockIn, clockOut } from '@trades/domain/time/clock';
import { decideCorrection, timeCorrection } from '@trades/domain/time/correction';
import { approveTime, rejectTime, reopenTime } from '@trades/domain/time/decide';
import { timeEntry } from '@trades/domain/time/time-entry';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';

const entryTexts = defineTexts({
  en: {
    create: 'Hours added',
    patch: 'Hours changed',
    delete: 'Hours deleted',
    'time.clockIn': 'Clocked in',
    'time.clockOut': 'Clocked out',
    'time.approve': 'Hours approved',
    'time.reject': 'Hours sent back',
    'time.reopen': 'Hours reopened',
    'field.userId': 'Person',
    'field.projectId': 'Project',
    'field.startedAt': 'Start',
    'field.endedAt': 'End',
    'field.breakMinutes': 'Break in minutes',
    'field.kind': 'Type',
    'field.note': 'Note',
    'field.reason': 'Reason',
    'kind.work': 'Work',
    'kind.travel': 'Travel',
  },
  de: {
    create: 'Zeit nachgetragen',
    patch: 'Zeit geändert',
    delete: 'Zeit gelöscht',
    'time.clockIn': 'Eingestempelt',
    'time.clockOut': 'Ausgestempelt',
    'time.approve': 'Zeit freigegeben',
    'time.reject': 'Zeit zurückgewiesen',
    'time.reopen': 'Zeit wieder geöffnet',
    'field.userId': 'Person',
    'field.projectId': 'Projekt',
    'field.startedAt': 'Beginn',
    'field.endedAt': 'Ende',
    'field.breakMinutes': 'Pause in Minuten',
    'field.kind': 'Art',
    'field.note': 'Notiz',
    'field.reason': 'Grund',
    'kind.work': 'Arbeit',
    'kind.travel': 'Fahrt',
  },
});

const correctionTexts = defineTexts({
  en: {
    'time.decideCorrection': 'Correction decided',
    'field.status': 'Decision',
    'status.accepted': 'Accepted',
    'status.declined': 'Declined',
  },
  de: {
    'time.decideCorrection': 'Über Korrektur entschieden',
    'field.status': 'Entscheidung',
    'status.accepted': 'Übernommen',
    'status.declined': 'Abgelehnt',
  },
});

export const syncTopics = [
  topic({
    entity: timeEntry,
    commands: [clockIn, clockOut, approveTime, rejectTime, reopenTime],
    texts: entryTexts,
    namedBy: ['userId', 'startedAt', 'projectId'],
    href: ({ id }) => `/time?entry=${id}`,
    fixHref: (_row, verb) => ['create', 'patch', clockOut.name].includes(verb) && '/time',
  }),
  topic({
    entity: timeCorrection,
    commands: [decideCorrection],
    texts: correctionTexts,
    namedBy: ['entryId'],
    href: () => '/approvals',
  }),
];
