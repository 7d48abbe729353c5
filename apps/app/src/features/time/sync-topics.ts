import { clockOut } from '@trades/domain/time/clock';
import { decideCorrection, timeCorrection } from '@trades/domain/time/correction';
import { time } from '@trades/domain/time/model';
import { timeEntry } from '@trades/domain/time/time-entry';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';

const entryTexts = defineTexts({
  en: {
    create: 'Hours added',
    patch: 'Hours changed',
    'time.enter': 'Hours added',
    'time.delete': 'Hours deleted',
    'time.restore': 'Hours restored',
    'time.startBreak': 'Break started',
    'time.endBreak': 'Break ended',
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
    'field.breakStartedAt': 'Start of the break',
    'field.kind': 'Type',
    'field.note': 'Note',
    'field.reason': 'Reason',
    'kind.work': 'Work',
    'kind.travel': 'Travel',
  },
  de: {
    create: 'Zeit nachgetragen',
    patch: 'Zeit geändert',
    'time.enter': 'Zeit nachgetragen',
    'time.delete': 'Zeit gelöscht',
    'time.restore': 'Zeit wiederhergestellt',
    'time.startBreak': 'Pause gestartet',
    'time.endBreak': 'Pause beendet',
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
    'field.breakStartedAt': 'Beginn der Pause',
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
    commands: time.commands.filter((command) => command !== decideCorrection),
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
    href: () => '/approvals?show=review',
  }),
];
