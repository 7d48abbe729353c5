import { absence } from '@trades/domain/absences/absence';
import { decideAbsence, withdrawAbsence } from '@trades/domain/absences/decide';
import { leaveEntitlement } from '@trades/domain/absences/entitlement';
import { holiday } from '@trades/domain/absences/holiday';
import { workSchedule } from '@trades/domain/absences/schedule';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';

const absenceTexts = defineTexts({
  en: {
    create: 'Absence entered',
    patch: 'Absence changed',
    'absences.decide': 'Absence decided',
    'absences.withdraw': 'Absence withdrawn',
    'field.userId': 'Person',
    'field.type': 'Type',
    'field.from': 'First day',
    'field.to': 'Last day',
    'field.halfFirstDay': 'Half of the first day',
    'field.halfLastDay': 'Half of the last day',
    'field.note': 'Note',
    'field.certified': 'Doctor’s certificate',
    'field.inLieu': 'Time off in lieu',
    'field.status': 'Decision',
    'field.rejectionReason': 'Reason',
    'type.vacation': 'Vacation',
    'type.sick': 'Sick',
    'type.other': 'Other',
    'status.requested': 'Taken back',
    'status.approved': 'Approved',
    'status.rejected': 'Rejected',
  },
  de: {
    create: 'Abwesenheit eingetragen',
    patch: 'Abwesenheit geändert',
    'absences.decide': 'Über Abwesenheit entschieden',
    'absences.withdraw': 'Abwesenheit zurückgezogen',
    'field.userId': 'Person',
    'field.type': 'Art',
    'field.from': 'Erster Tag',
    'field.to': 'Letzter Tag',
    'field.halfFirstDay': 'Erster Tag halb',
    'field.halfLastDay': 'Letzter Tag halb',
    'field.note': 'Notiz',
    'field.certified': 'AU-Bescheinigung',
    'field.inLieu': 'Freizeitausgleich',
    'field.status': 'Entscheidung',
    'field.rejectionReason': 'Grund',
    'type.vacation': 'Urlaub',
    'type.sick': 'Krank',
    'type.other': 'Sonstiges',
    'status.requested': 'Zurückgenommen',
    'status.approved': 'Genehmigt',
    'status.rejected': 'Abgelehnt',
  },
});

const holidayTexts = defineTexts({
  en: {
    create: 'Holiday added',
    patch: 'Holiday changed',
    delete: 'Holiday deleted',
    'field.date': 'Date',
    'field.name': 'Name',
    'field.dayOff': 'Time off',
    'dayOff.whole': 'Whole day',
    'dayOff.half': 'Half day',
    'dayOff.none': 'Working day',
  },
  de: {
    create: 'Feiertag hinzugefügt',
    patch: 'Feiertag geändert',
    delete: 'Feiertag gelöscht',
    'field.date': 'Datum',
    'field.name': 'Name',
    'field.dayOff': 'Arbeitsfrei',
    'dayOff.whole': 'Ganzer Tag',
    'dayOff.half': 'Halber Tag',
    'dayOff.none': 'Arbeitstag',
  },
});

const entitlementTexts = defineTexts({
  en: {
    create: 'Leave entitlement set',
    patch: 'Leave entitlement changed',
    delete: 'Leave entitlement deleted',
    'field.userId': 'Person',
    'field.year': 'Year',
    'field.days': 'Days a year',
    'field.carriedDays': 'Carried over',
  },
  de: {
    create: 'Urlaubsanspruch festgelegt',
    patch: 'Urlaubsanspruch geändert',
    delete: 'Urlaubsanspruch gelöscht',
    'field.userId': 'Person',
    'field.year': 'Jahr',
    'field.days': 'Tage pro Jahr',
    'field.carriedDays': 'Übertrag',
  },
});

const scheduleTexts = defineTexts({
  en: {
    create: 'Work schedule added',
    patch: 'Work schedule changed',
    delete: 'Work schedule deleted',
    'field.userId': 'Person',
    'field.validFrom': 'Valid from',
    'field.minutes': 'Minutes, Monday to Sunday',
  },
  de: {
    create: 'Arbeitszeitmodell hinzugefügt',
    patch: 'Arbeitszeitmodell geändert',
    delete: 'Arbeitszeitmodell gelöscht',
    'field.userId': 'Person',
    'field.validFrom': 'Gültig ab',
    'field.minutes': 'Minuten, Montag bis Sonntag',
  },
});

export const syncTopics = [
  topic({
    entity: absence,
    commands: [decideAbsence, withdrawAbsence],
    texts: absenceTexts,
    namedBy: ['userId', 'type', 'from'],
    href: ({ id, userId }) => `/absences/${userId}?absence=${id}`,
    fixHref: ({ id, userId }, verb) =>
      ['create', 'patch'].includes(verb) && `/absences/${userId}?absence=${verb === 'create' ? 'new' : id}`,
  }),
  topic({ entity: holiday, texts: holidayTexts, namedBy: ['name', 'date'], href: () => '/absences?show=holidays' }),
  topic({
    entity: leaveEntitlement,
    texts: entitlementTexts,
    namedBy: ['userId', 'year'],
    href: ({ userId, year }) => `/absences/${userId}?year=${year}`,
  }),
  topic({
    entity: workSchedule,
    texts: scheduleTexts,
    namedBy: ['userId', 'validFrom'],
    href: ({ userId }) => `/timesheets/${userId}?show=account`,
  }),
];
