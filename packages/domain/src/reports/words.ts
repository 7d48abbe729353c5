import type { Language } from '../company/contact';

const en = {
  report: 'Work report',
  extraWorkReport: 'Report of extra work',
  extraWorkNote: 'This work goes beyond what was ordered.',
  date: 'Date',
  customer: 'Customer',
  author: 'Reported by',
  hours: 'Hours worked',
  text: 'Work done',
  items: 'Work and materials',
  photos: 'Photos',
  signature: 'Signature',
  statement: 'I confirm that the work, hours and materials in this report are correct.',
  dated: (name: string, date: string) => `${name} of ${date}`,
  attached: (name: string, project: string) => `Please find attached: ${name}, for “${project}”.`,
};

const de: typeof en = {
  report: 'Arbeitsbericht',
  extraWorkReport: 'Bericht über Zusatzarbeiten',
  extraWorkNote: 'Diese Arbeiten gehen über den Auftrag hinaus.',
  date: 'Datum',
  customer: 'Auftraggeber',
  author: 'Erstellt von',
  hours: 'Arbeitsstunden',
  text: 'Ausgeführte Arbeiten',
  items: 'Leistungen und Material',
  photos: 'Fotos',
  signature: 'Unterschrift',
  statement: 'Ich bestätige, dass Arbeiten, Stunden und Material in diesem Bericht richtig angegeben sind.',
  dated: (name, date) => `${name} vom ${date}`,
  attached: (name, project) => `im Anhang erhalten Sie den ${name} zum Projekt „${project}“.`,
};

/** What a report says, on the screen and on paper. */
export const WORDS: Record<Language, typeof en> = { en, de };

export const titleOf = ({ extraWork }: { extraWork: boolean }, language: Language): string =>
  WORDS[language][extraWork ? 'extraWorkReport' : 'report'];
