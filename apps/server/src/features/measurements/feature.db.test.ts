import { linkSheetPdf } from '@trades/domain/measurements/api';
import { asSeen, finishSheet, reopenSheet } from '@trades/domain/measurements/finish';
import { measurement, measurementRow } from '@trades/domain/measurements/measurement';
import { addRows, arrangeRows } from '@trades/domain/measurements/rows';
import { readSheet } from '@trades/domain/measurements/sheet';
import { task } from '@trades/domain/projects/task';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addSheet, addSite, measuredRow, WALLS } from '../../../../../tests/support/measurements';
import { readPdf } from '../../../../../tests/support/pdf';
import { startTestServer } from '../../../../../tests/support/server';
import { addWorker, LAWFUL_COMPANY, setUpFirm } from '../../../../../tests/support/server-builders';

let server;
let admin;
let worker;
beforeAll(async () => {
  server = await startTestServer();
  admin = await setUpFirm(server);
  worker = await addWorker(server, admin);
});
afterAll(() => server.close());

async function fetchPdf(id) {
  const { path } = await worker.call(linkSheetPdf, { id });
  return readPdf(await (await fetch(server.address + path)).arrayBuffer());
}

test('neither a worker off the project nor another company sees, changes or prints a sheet', async () => {
  const projectId = await addSite(admin, worker);
  const id = await addSheet(worker, projectId, [WALLS, {}]);
  const before = await readSheet(server.sync.read(admin.companyId), admin.companyId, id);
  const last = before.rows[1];
  const refused = /access.denied|record.missing/;
  for (const other of [await addWorker(server, admin), await setUpFirm(server)]) {
    expect([await other.rows(measurement), await other.rows(measurementRow)]).toEqual([[], []]);
    await expect(other.call(linkSheetPdf, { id })).rejects.toMatchObject({ status: 404 });
    await expect(addSheet(other, projectId, [{}])).rejects.toThrow(refused);
    await expect(other.run(addRows, { id, rows: [measuredRow()] })).rejects.toThrow(refused);
    await expect(other.run(arrangeRows, { id, rowIds: [last.id] })).rejects.toThrow(refused);
    await expect(other.patch(measurementRow, last.id, { formula: '1' })).rejects.toThrow(refused);
    await expect(other.run(finishSheet, asSeen(before))).rejects.toThrow(refused);
  }
  expect((await fetch(`${server.address}/files/measurements/sheet.pdf?token=none`)).status).toBe(403);
});

test('a colleague adds rows, but neither reopens nor archives the sheet, nor writes under another name', async () => {
  const [projectId, colleague] = [await addSite(admin, worker), await addWorker(server, admin)];
  await admin.create(task, { projectId, title: 'Helfen', assigneeId: colleague.userId });
  const id = await addSheet(worker, projectId, [WALLS]);
  await colleague.run(addRows, { id, rows: [measuredRow()] });
  await expect(colleague.run(reopenSheet, { id })).rejects.toThrow('access.denied');
  await expect(colleague.patch(measurement, id, { archived: true })).rejects.toThrow('access.denied');
  await expect(addSheet({ ...colleague, userId: worker.userId }, projectId, [{}])).rejects.toThrow('access.denied');
});

test('a worker gets the PDF with its working and sums, an emoji as a placeholder, and no bank or tax details', async () => {
  const rows = [WALLS, {}, { description: 'Heizkörper 👍', formula: '3', unit: 'H87' }];
  const { text } = await fetchPdf(await addSheet(worker, await addSite(admin, worker), rows));
  for (const part of [
    'Entwurf',
    'Aufmaß Erdgeschoss Auftraggeber: Anna Schulz',
    'Aufgemessen am 03.03.2025 von Jonas Weber',
    '1 Wohnzimmer 1.1 Wände 34,71 m² 2 × (4,20 + 3,60) × 2,50 = 39,00 m²',
    'Fenster: 1,26 × 1,38 = 1,74 m², übermessen',
    'Terrassentür: 2,01 × 2,135 = 4,29 m², abgezogen',
    'Heizkörper \ufffd 3 Stk.',
    'Summe m² 49,83 Summe Stk. 3',
  ]) {
    expect(text.replace(/\s+/g, ' ')).toContain(part);
  }
  expect(text).not.toMatch(new RegExp(`DE89|${LAWFUL_COMPANY.taxNumber}`));
});

test('a finished sheet of many pages is in the customer’s language, with the head and the number on each', async () => {
  const rows = Array.from({ length: 40 }, (_, index) => ({ ...WALLS, position: `Room ${index + 1}` }));
  const id = await addSheet(worker, await addSite(admin, worker, { language: 'en', country: 'GB' }), rows);
  await worker.run(finishSheet, asSeen(await readSheet(server.sync.read(admin.companyId), admin.companyId, id)));
  const { pages, text } = await fetchPdf(id);
  expect(pages.length).toBeGreaterThan(3);
  for (const [index, page] of pages.entries()) {
    expect(page.text).toMatch(new RegExp(`Description and calculation.*Page ${index + 1} of ${pages.length}`));
  }
  expect(pages.at(-1).text).toMatch(/Room 40.*1,388\.40.*customer’s signature/);
  expect(text).not.toContain('Draft');
});
