import { randomUUID } from 'node:crypto';
import { absence } from '@trades/domain/absences/absence';
import { holiday } from '@trades/domain/absences/holiday';
import { workSchedule } from '@trades/domain/absences/schedule';
import { project } from '@trades/domain/projects/project';
import { timeDeletion } from '@trades/domain/time/deletion';
import { timeEntry } from '@trades/domain/time/time-entry';
import { overtimeAdjustment } from '@trades/domain/timesheets/adjustment';
import { linkTimesheets, listBalances } from '@trades/domain/timesheets/api';
import readXlsxFile from 'read-excel-file/node';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { addSite } from '../../../../../tests/support/measurements';
import { readPdf } from '../../../../../tests/support/pdf';
import { startTestServer } from '../../../../../tests/support/server';
import { addWorker, setUpFirm } from '../../../../../tests/support/server-builders';

const FORMULA = '=SUM(A1:A9)&"<b>"';

let server;
let admin;
let worker;
beforeAll(async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  server = await startTestServer();
  admin = await setUpFirm(server);
  worker = await addWorker(server, admin);
  const { userId } = worker;
  const projectId = await addSite(admin, worker);
  await admin.patch(project, projectId, { title: FORMULA });
  await admin.create(workSchedule, { userId, validFrom: '2021-03-25', minutes: [480, 480, 480, 480, 360, 0, 0] });
  await admin.create(overtimeAdjustment, { userId, kind: 'opening', date: '2021-03-25', minutes: 600 });
  await admin.create(holiday, { date: '2021-03-26', name: 'Betriebsfest' });
  await admin.create(absence, { userId, type: 'vacation', from: '2021-03-30', to: '2021-03-31' });

  const at = (day, time) => `2021-03-${day}T${time}:00.000Z`;
  const shift = (day, start, end) => ({ startedAt: at(day, start), endedAt: at(day, end), breakMinutes: 0 });
  const revisions = [
    {
      ...shift(25, '06:00', '14:00'),
      kind: 'work',
      projectId,
      note: '',
      changedAt: at(26, '08:00'),
      changedBy: admin.userId,
    },
  ];
  await server.sync.write(admin.companyId, async ({ tx }) => {
    const removal = { removedAt: at(24, '18:00'), removedBy: userId };
    await tx.insert(timeDeletion, { id: randomUUID(), userId, ...shift(24, '06:00', '08:00'), ...removal });
    for (const entry of [
      { ...shift(25, '06:00', '15:00'), breakMinutes: 30, status: 'approved', revisions },
      { ...shift(29, '04:15', '05:00'), kind: 'travel', note: '@Stau' },
      { ...shift(29, '05:00', '11:00'), recordedAt: '2021-04-09T10:00:00.000Z' },
      { ...shift(29, '12:00', '13:00'), status: 'rejected' },
    ]) {
      await tx.insert(timeEntry, { id: randomUUID(), userId, projectId, ...entry });
    }
  });
});
afterAll(() => server.close().finally(vi.unstubAllEnvs));

const link = (person, format, userId) =>
  person.call(linkTimesheets, { month: '2021-03', language: 'de', format, userId });

async function download(...wish) {
  return Buffer.from(await (await fetch(server.address + (await link(...wish)).path)).arrayBuffer());
}

test.each(['pdf', 'xlsx'])('a worker gets no %s but their own, and another company none of ours', async (format) => {
  await expect(link(worker, format, null)).rejects.toMatchObject({ status: 403 });
  await expect(link(worker, format, admin.userId)).rejects.toMatchObject({ status: 403 });
  await expect(link(await setUpFirm(server), format, worker.userId)).rejects.toMatchObject({ status: 404 });
});

test('only the office gets everyone’s balances', async () => {
  await expect(worker.call(listBalances, { month: '2021-03' })).rejects.toMatchObject({ status: 403 });
  expect((await admin.call(listBalances, { month: '2021-03' })).balances).toEqual([
    { userId: worker.userId, minutes: 555 },
    { userId: admin.userId, minutes: null },
  ]);
});

test('the PDF shows each day in the company’s zone, with corrections and late records, a page for each person', async () => {
  const own = await readPdf(new Uint8Array(await download(worker, 'pdf', worker.userId)));
  expect(own.pages).toHaveLength(1);
  for (const part of [
    'Stundenzettel März 2021 · Jonas Weber',
    'Gearbeitet 15:15 Davon Fahrt 0:45 Gutschrift 22:00 Soll 38:00 Differenz -0:45 Übertrag +10:00',
    'Überstundensaldo +9:15 Urlaubstage 2',
    `25.03. 07:00 16:00 0:30 8:30 ${FORMULA} Freigegeben 8:00 +0:30`,
    'Korrigiert am 26.03.2021 von Petra Brandt, vorher 07:00–15:00',
    'Eintrag 07:00–09:00, Pause 0:00 gelöscht am 24.03.2021 von Jonas Weber',
    '26.03. Betriebsfest 6:00 6:00 0:00',
    '29.03. 06:15 07:00 0:45 Fahrt',
    'Verspätet erfasst am 09.04.2021',
    'Abgelehnt Nicht gezählt',
    '31.03. Urlaub 8:00 8:00 0:00',
  ]) {
    expect(own.text.replace(/\s+/g, ' ').replace('– ', '–')).toContain(part);
  }
  const { pages } = await readPdf(new Uint8Array(await download(admin, 'pdf', null)));
  expect(pages.map(({ text }) => text.match(/2021[\s·]+(\w+ \w+)/)[1])).toEqual(['Jonas Weber', 'Petra Brandt']);
});

test('the spreadsheet has dates and hours to reckon with, and users’ text as text', async () => {
  const [days, totals] = await readXlsxFile(await download(admin, 'xlsx', null));
  const on = (day) =>
    days.data
      .filter(([name, date]) => name === 'Jonas Weber' && +date === Date.parse(`2021-03-${day}`))
      .map((row) => row.slice(2));
  expect(on(25)).toEqual([
    [
      '07:00',
      '16:00',
      0.5,
      8.5,
      null,
      FORMULA,
      null,
      null,
      8,
      0.5,
      'Freigegeben',
      expect.stringContaining('Korrigiert'),
      null,
    ],
  ]);
  expect(on(29).map((row) => [row[3], row[4], row[9], row[12]])).toEqual([
    [0.75, 0.75, -1.25, '@Stau'],
    [6, null, null, null],
    [0, null, null, null],
  ]);
  expect(totals.data[1]).toEqual(['Jonas Weber', 15.25, 0.75, 22, 38, -0.75, 10, 0, 9.25, 2, 0]);
});
