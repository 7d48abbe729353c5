import { absence } from '@trades/domain/absences/absence';
import { holiday } from '@trades/domain/absences/holiday';
import { workSchedule } from '@trades/domain/absences/schedule';
import { dateIn } from '@trades/domain/calendar/zone';
import { company } from '@trades/domain/company/company';
import { createFormats } from '@trades/domain/locale/format';
import { present } from '@trades/domain/locale/present';
import { project } from '@trades/domain/projects/project';
import { user } from '@trades/domain/team/user';
import { timeDeletion } from '@trades/domain/time/deletion';
import { timeEntry } from '@trades/domain/time/time-entry';
import { overtimeAdjustment } from '@trades/domain/timesheets/adjustment';
import { linkTimesheets } from '@trades/domain/timesheets/api';
import { belongsInMonth, timesheetOf } from '@trades/domain/timesheets/timesheet';
import { wordingOf } from '@trades/domain/timesheets/wording';
import { ROLES } from '@trades/kernel';
import type { SyncServer } from '@trades/sync/server';
import * as z from 'zod';

// With the month it must fit the 100 characters that the router allows a part of a path.
const FILE_NAME_PERSON_MAX = 30;

export const sheetsWish = linkTimesheets.body
  .omit({ format: true })
  .extend({ reader: z.object({ userId: z.string(), role: z.enum(ROLES) }) });

export type WordedSheets = Awaited<ReturnType<typeof readWordedSheets>>;

/** One person's sheet, or with `null` everyone's, by name. */
export async function readSheets(
  sync: SyncServer,
  companyId: string,
  { month, userId }: { month: string; userId: string | null },
  now: string,
) {
  const read = sync.read(companyId);
  const firm = await read.get(company, companyId);
  const users = await read.list(user, {});
  const holidays = await read.list(holiday, {});
  const people = userId ? [await read.get(user, userId)] : users.sort((a, b) => a.name.localeCompare(b.name));

  const sheets = [];
  for (const person of people) {
    // A reader keeps what it has read, so each person gets their own.
    const [own, where] = [sync.read(companyId), { userId: person.id }];
    const records = {
      holidays,
      schedules: await own.list(workSchedule, where),
      absences: await own.list(absence, where),
      adjustments: await own.list(overtimeAdjustment, where),
      deletions: await own.list(timeDeletion, where),
      entries: await own.list(timeEntry, where),
    };
    const sheet = timesheetOf(records, month, { today: dateIn(now, firm.timeZone), timeZone: firm.timeZone });
    if (userId || belongsInMonth(person, sheet)) sheets.push({ person, sheet });
  }
  return { firm, users, sheets };
}

export async function readWordedSheets(
  sync: SyncServer,
  companyId: string,
  wish: z.infer<typeof sheetsWish>,
  now: string,
) {
  const { month, userId, language, reader } = wish;
  const { firm, users, sheets } = await readSheets(sync, companyId, wish, now);
  const entries = sheets.flatMap(({ sheet }) => sheet.days.flatMap((day) => day.entries));
  const projectIds = new Set(entries.flatMap(({ projectId }) => projectId ?? []));
  const projects = await sync.listFor({ ...reader, companyId }, project, [...projectIds]);
  const names = new Map(users.map(({ id, name }) => [id, name]));
  for (const { id, title } of projects) names.set(id, title);

  const place = { ...firm, language };
  const wording = wordingOf(place, createFormats(place), (id) => names.get(id));
  const title = userId ? wording.words.timesheet : wording.words.timesheets;
  const person = [...(names.get(userId ?? '') ?? '')].slice(0, FILE_NAME_PERSON_MAX).join('');
  return { firm, month, language, sheets, wording, fileName: present(title, month, person).join(' ') };
}
