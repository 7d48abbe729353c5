import { absence } from '@trades/domain/absences/absence';
import { listRegions } from '@trades/domain/absences/api';
import { workingDaysIn } from '@trades/domain/absences/day-plan';
import { decideAbsence, withdrawAbsence } from '@trades/domain/absences/decide';
import { leaveEntitlement } from '@trades/domain/absences/entitlement';
import { holiday } from '@trades/domain/absences/holiday';
import { workSchedule } from '@trades/domain/absences/schedule';
import { company } from '@trades/domain/company/company';
import { overtimeAdjustment } from '@trades/domain/timesheets/adjustment';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../tests/support/server';
import { addWorker, setUpFirm } from '../../../../../tests/support/server-builders';
import { refillHolidays } from './feature';

const WEEK = { type: 'vacation', from: '2027-01-04', to: '2027-01-08' };
const YEAR = new Date().getUTCFullYear() + 1;

let server;
let admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await setUpFirm(server);
});
afterAll(() => server.close());

const holidayOn = async (person, day, year = YEAR) =>
  (await person.rows(holiday)).find(({ date }) => date === `${year}-${day}`);

test('neither a colleague nor another company receives or changes anything of a person’s absences and accounts', async () => {
  const worker = await addWorker(server, admin);
  const { userId } = worker;
  const id = await worker.create(absence, { ...WEEK, userId, type: 'sick', note: 'Bandscheibe' });
  const accounts = [
    [leaveEntitlement, { userId, year: 2027, days: '30' }],
    [workSchedule, { userId, validFrom: WEEK.from, minutes: [1, 2, 3, 4, 5, 6, 7] }],
    [overtimeAdjustment, { userId, kind: 'opening', date: WEEK.from, minutes: 60 }],
  ];
  for (const [entity, values] of accounts) {
    await expect(worker.create(entity, values)).rejects.toThrow('access.denied');
    await admin.create(entity, values);
    expect(await worker.rows(entity)).toMatchObject([values]);
  }

  for (const other of [await addWorker(server, admin), await setUpFirm(server)]) {
    const answer = await other.push([
      { kind: 'patch', entity: absence.name, rowId: id, values: { halfLastDay: true }, seenSeq: 0 },
      { kind: 'command', name: withdrawAbsence.name, input: { id } },
    ]);
    expect(answer.results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    expect(JSON.stringify([answer, await other.pull()])).not.toMatch(/Bandscheibe|"sick"/);
    for (const [entity] of accounts) expect(await other.rows(entity)).toEqual([]);
    await expect(other.create(absence, { ...WEEK, userId })).rejects.toThrow(/access.denied|record.missing/);
  }
  expect(await worker.rows(absence)).toMatchObject([{ note: 'Bandscheibe', status: 'requested', halfLastDay: false }]);
});

test('a withdrawal can be undone, a decision covers only what was seen, and an approval locks the worker out', async () => {
  const worker = await addWorker(server, admin);
  const current = async () => (await worker.rows(absence))[0];
  const id = await worker.create(absence, { ...WEEK, userId: worker.userId });
  await worker.run(withdrawAbsence, { id });
  expect(await current()).toBeUndefined();
  await worker.push([{ kind: 'create', entity: absence.name, rowId: id, values: { ...WEEK, userId: worker.userId } }]);
  const seen = await current();
  await expect(worker.run(decideAbsence, { ...seen, status: 'approved' })).rejects.toThrow('access.denied');
  await expect(worker.patch(absence, id, { certified: true })).rejects.toThrow('access.denied');
  await expect(worker.patch(absence, id, { to: '2027-01-03' })).rejects.toThrow('absences.endsBeforeStart');
  await expect(admin.run(decideAbsence, { ...seen, status: 'rejected' })).rejects.toThrow('absences.reasonMissing');
  await admin.run(decideAbsence, { ...seen, status: 'rejected', rejectionReason: 'Inventur' });
  expect(await current()).toMatchObject({ status: 'rejected', rejectionReason: 'Inventur' });

  await worker.patch(absence, id, { to: '2027-01-15' });
  expect(await current()).toMatchObject({ status: 'requested', rejectionReason: '' });
  await expect(admin.run(decideAbsence, { ...seen, status: 'approved' })).rejects.toThrow('absences.changedMeanwhile');
  await admin.run(decideAbsence, { ...(await current()), status: 'approved' });
  await expect(worker.patch(absence, id, { to: '2027-01-22' })).rejects.toThrow('absences.alreadyApproved');
  await expect(worker.run(withdrawAbsence, { id })).rejects.toThrow('absences.alreadyApproved');

  await admin.run(withdrawAbsence, { id });
  await admin.create(absence, { ...WEEK, userId: worker.userId, type: 'other' });
  expect(await worker.rows(absence)).toMatchObject([{ type: 'other', status: 'approved' }]);
});

test('holidays follow a change of region, apart from the office’s edits and last year', async () => {
  const office = await setUpFirm(server);
  const moveTo = (region) => office.patch(company, office.companyId, { region });
  expect(await holidayOn(office, '01-06')).toBeUndefined();
  await moveTo('BY');
  const epiphany = await holidayOn(office, '01-06');
  expect(epiphany).toMatchObject({ name: 'Heilige Drei Könige', dayOff: 'whole' });
  await expect((await addWorker(server, office)).patch(holiday, epiphany.id, { name: 'Frei' })).rejects.toThrow(
    'access.denied',
  );
  await office.patch(holiday, (await holidayOn(office, '11-01')).id, { dayOff: 'half' });
  await office.patch(holiday, (await holidayOn(office, '10-03')).id, { dayOff: 'none' });
  await office.create(holiday, { date: `${YEAR}-08-08`, name: 'Friedensfest' });

  const daysOff = () =>
    Promise.all(
      ['01-06', '10-31', '11-01', '10-03', '08-08'].map(async (day) => (await holidayOn(office, day))?.dayOff),
    );
  await moveTo('HH');
  expect(await daysOff()).toEqual([undefined, 'whole', 'half', 'none', 'whole']);
  expect(
    await holidayOn(office, '01-06', Math.min(...(await office.rows(holiday)).map(({ date }) => +date.slice(0, 4)))),
  ).toBeDefined();
  await moveTo('BY');
  expect(await daysOff()).toEqual(['whole', undefined, 'half', 'none', 'whole']);
});

test('a country’s regions are listed by name, and a country without any has none', async () => {
  const regionsIn = async (country) => (await admin.call(listRegions, { country, language: 'de' })).regions;
  expect(await regionsIn('DE')).toHaveLength(16);
  expect(await regionsIn('AT')).toContainEqual({ code: '9', name: 'Wien' });
  expect(await regionsIn('AQ')).toEqual([]);
});

test.each([
  ['BY', 4],
  ['NW', 5],
])('4 to 8 January 2027 in %s costs %i days of leave', async (region, days) => {
  const worker = await addWorker(server, await setUpFirm(server, { region }));
  await refillHolidays(server, '2027-01-02T12:00:00.000Z');
  expect(workingDaysIn({ holidays: await worker.rows(holiday), schedules: [] }, WEEK)).toBe(days);
});

test('as the years pass, the coming one is filled in, once', async () => {
  const later = `${YEAR + 5}-01-01T12:00:00.000Z`;
  await refillHolidays(server, later);
  expect(await holidayOn(admin, '12-25', YEAR + 6)).toMatchObject({ name: '1. Weihnachtstag' });
  const before = await admin.rows(holiday);
  await refillHolidays(server, later);
  expect(await admin.rows(holiday)).toEqual(before);
});
