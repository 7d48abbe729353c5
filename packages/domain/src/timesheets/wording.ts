import { absenceName } from '../absences/words';
import { dateIn, timeIn } from '../calendar/zone';
import { type Formats, hoursAndMinutes, type Place } from '../locale/format';
import { present } from '../locale/present';
import { type Shift, sameShift, workedMinutes } from '../time/shift';
import type { TimeEntry } from '../time/time-entry';
import { isRecordedLate, type SheetDay, type Timesheet } from './timesheet';
import { WORDS } from './words';

export interface SheetLine {
  id: string;
  date: string;
  /** On a day's first line only, so that a column adds up. */
  day?: SheetDay;
  entry?: TimeEntry;
  project: string;
  /** The day's holiday and absences, which have a line of their own. */
  away: string;
  remarks: string[];
}

export type Figure = keyof Timesheet['minutes'];
export type Wording = ReturnType<typeof wordingOf>;

const SIGNED: Figure[] = ['difference', 'carried', 'adjusted', 'balance'];
export const FIGURES: Figure[] = ['worked', 'travel', 'credited', 'target', ...SIGNED];

/** `8:00`, or `+0:30` where the sign matters. Empty for what is not known. */
export function figureText(figure: Figure, minutes: number | null | undefined): string {
  if (minutes === null || minutes === undefined) return '';
  return (minutes > 0 && SIGNED.includes(figure) ? '+' : '') + hoursAndMinutes(minutes);
}

const earlierTimes = (entry: TimeEntry) =>
  entry.revisions.filter((was, index) => !sameShift(was, entry.revisions[index + 1] ?? entry));

/** `nameOf` knows people and projects by their ids. */
export function wordingOf(
  { language, timeZone }: Pick<Place, 'language' | 'timeZone'>,
  formats: Formats,
  nameOf: (id: string) => string | undefined,
) {
  const words = WORDS[language];
  const dateOf = (instant: string) => formats.date(dateIn(instant, timeZone));
  const timeOf = (instant?: string | null) => (instant ? timeIn(instant, timeZone) : '');
  const shiftOf = ({ startedAt, endedAt, breakMinutes }: Shift) =>
    `${timeOf(startedAt)}–${timeOf(endedAt)}, ${words.break} ${hoursAndMinutes(breakMinutes)}`;

  const lineOf = (entry: TimeEntry) => ({
    id: entry.id,
    entry,
    // A worker keeps their hours on a project that is no longer shared with them.
    project: entry.projectId ? (nameOf(entry.projectId) ?? words.project) : '',
    away: '',
    remarks: present(
      entry.status === 'rejected' && words.notCounted,
      entry.recordedAt && isRecordedLate(entry, timeZone) && words.recordedLate(dateOf(entry.recordedAt)),
      ...earlierTimes(entry).map((was) =>
        words.corrected(dateOf(was.changedAt), nameOf(was.changedBy) ?? '', shiftOf(was)),
      ),
    ),
  });

  function linesOf(day: SheetDay, deletions: Timesheet['deletions']): SheetLine[] {
    const { date, holiday, holidayShare, entries } = day;
    const named = (name: string, share: number) => (share < 1 ? words.half(name) : name);
    const away = present(
      holiday && named(holiday.name, holidayShare),
      ...day.away.map(({ absence, share }) => named(absenceName(absence, language), share)),
    ).join(', ');
    const free = away || entries.length === 0 ? [{ id: date, project: '', away, remarks: [] }] : [];
    const deleted = deletions
      .filter(({ startedAt }) => dateIn(startedAt, timeZone) === date)
      .map((was) => words.deleted(dateOf(was.removedAt), nameOf(was.removedBy) ?? '', shiftOf(was)));
    return [...free, ...entries.map(lineOf)].map((line, index) =>
      index === 0 ? { ...line, date, day, remarks: [...line.remarks, ...deleted] } : { ...line, date },
    );
  }

  const activityOf = ({ entry, project, away }: SheetLine) =>
    entry ? present(entry.kind === 'travel' && words.travel, project).join(' · ') || words.noProject : away;

  return {
    words,
    formats,
    lines: ({ days, deletions }: Timesheet) => days.flatMap((day) => linesOf(day, deletions)),
    cells(line: SheetLine) {
      const { day, entry } = line;
      return {
        day: day ? formats.day(day.date) : '',
        start: timeOf(entry?.startedAt),
        end: timeOf(entry?.endedAt),
        break: entry?.breakMinutes ? hoursAndMinutes(entry.breakMinutes) : '',
        duration: entry?.endedAt ? hoursAndMinutes(workedMinutes(entry)) : '',
        activity: activityOf(line),
        status: entry ? words.statuses[entry.status] : '',
        credited: figureText('credited', day?.creditedMinutes || null),
        target: figureText('target', day?.targetMinutes || null),
        difference: figureText('difference', day?.isWorkday ? day.differenceMinutes : day?.differenceMinutes || null),
      };
    },
    /** The month's sums. One that is not known is left out. */
    figures: ({ minutes, vacationDays, sickDays }: Timesheet) =>
      [
        ...FIGURES.map((name) => ({
          label: words.minutes[name],
          value: figureText(name, minutes[name]),
          strong: name === 'balance',
        })),
        { label: words.vacationDays, value: formats.quantity(`${vacationDays}`), strong: false },
        { label: words.sickDays, value: formats.quantity(`${sickDays}`), strong: false },
      ].filter(({ value }) => value),
  };
}
