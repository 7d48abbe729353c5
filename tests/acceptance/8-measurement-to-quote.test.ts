import { documentLine, inOrder } from '@trades/domain/invoicing/line';
import { measurementRow } from '@trades/domain/measurements/measurement';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allSent, DESK, openApp, PHONE } from '../support/browser';
import { box, choose, fillBoxes, press, see } from '../support/gestures';
import { addSite } from '../support/measurements';
import { eventually, startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('8: rows that a worker measured with no signal become a quote with the same rows and empty prices', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const path = `/projects/${await addSite(admin, worker, { language: 'en' })}`;

  const phone = await openApp(server, worker, PHONE, path);
  const { page } = phone;
  await phone.goOffline();
  await press(page, 'Measurements', 'tab');
  await press(page, 'New sheet');
  await press(page, 'Add room');
  await choose(page, 'Usual rooms', 'Living room');
  await fillBoxes(page, { Length: '4,20', Width: '3.60', Height: '2,5' });
  await press(page, 'Door');
  await fillBoxes(page.getByRole('group', { name: 'Opening 1' }), { Width: '0,885', Height: '2,01' });
  await press(page, 'Opening');
  await fillBoxes(page.getByRole('group', { name: 'Opening 2' }), { Width: '2,01', Height: '2,135' });
  await press(page, 'Save');
  await page.getByRole('button', { name: /^Walls.*34,71.*1,78.m², not deducted.*4,29.m², deducted/ }).waitFor();

  await press(page, 'Add row');
  await fillBoxes(page, { 'Room or position': 'Hall', Description: 'Niche', 'Quantity or formula': '1,52' });
  await box(page, 'Quantity or formula').press('ArrowLeft');
  await press(page, 'Times');
  await page.keyboard.type('1.');
  await press(page, 'Save');
  await page.getByRole('button', { name: /^Niche.*1,5 × 1,2 = 1,80/ }).waitFor();

  await choose(page, 'Actions for Floor', 'Move up');
  await choose(page, 'Actions for Walls', 'Delete');
  await see(page, '32,04');
  await press(page, 'Undo');
  await see(page, '66,75');
  await page.reload();
  await see(page, '66,75');
  await phone.goOnline();
  await allSent(page);

  const { page: desk } = await openApp(server, admin, DESK, `${path}?tab=measurements`);
  await desk.getByRole('link', { name: /Measurement sheet.*Jonas Weber/ }).click();
  await press(desk, 'Copy to quote');
  await desk.waitForURL(/\/documents\//);

  await eventually(async () => expect(await admin.rows(documentLine)).toHaveLength(7));
  const rows = await admin.rows(measurementRow);
  function item(description, quantity, unit) {
    const sourceId = rows.find((row) => row.description === description).id;
    return { kind: 'item', description, quantity, unit, price: null, sourceId };
  }
  expect(inOrder(await admin.rows(documentLine))).toMatchObject([
    { kind: 'heading', description: 'Living room' },
    item('Walls', '34.71', 'MTK'),
    item('Floor', '15.12', 'MTK'),
    item('Ceiling', '15.12', 'MTK'),
    item('Skirting', '15.6', 'MTR'),
    { kind: 'heading', description: 'Hall' },
    item('Niche', '1.8', 'MTK'),
  ]);
});
