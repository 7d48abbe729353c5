import { customer } from '@trades/domain/customers/customer';
import { documentLine } from '@trades/domain/invoicing/line';
import { reopenReport } from '@trades/domain/reports/progress';
import { reportItem } from '@trades/domain/reports/report';
import { signature } from '@trades/domain/signatures/signature';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { allSent, DESK, openApp, PHONE } from '../support/browser';
import { press, see } from '../support/gestures';
import { siteFor } from '../support/media';
import { rowsWithFiles, TEXT, writeReport } from '../support/reports';
import { eventually, startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';
import { drawSignature, giveName } from '../support/signing';

const server = await startTestServer();
afterAll(server.close);

test('7: a signature and its name show on the report, under what the customer saw, though the office changed it meanwhile', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  const { id, itemId } = await writeReport(worker, (await siteFor(admin, worker)).projectId);
  await admin.patch(customer, (await admin.rows(customer))[0].id, { language: 'en' });
  const phone = await openApp(server, worker, PHONE, `/reports/${id}`);
  const { page } = phone;
  await phone.goOffline();
  await admin.run(reopenReport, { id });
  await admin.patch(reportItem, itemId, { quantity: '30', unit: 'H87' });

  await press(page, 'Have it signed');
  await page.getByRole('dialog').getByText(TEXT).waitFor();
  await press(page, 'Continue to signature');
  await page.getByRole('alert').waitFor();
  await giveName(page, 'Anna Seidl');
  await drawSignature(page);
  await press(page, 'Clear');
  await press(page, 'Sign');
  await see(page, 'Please sign in the white field first.');
  await drawSignature(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await press(page, 'Sign');
  await page.getByRole('img', { name: 'Signature of Anna Seidl' }).waitFor();
  await page.getByText('Anna Seidl', { exact: true }).waitFor();

  await phone.goOnline();
  await allSent(page);
  const [{ bytes, shown }] = await rowsWithFiles(server.address, admin, signature, 'image');
  expect(shown).toMatchObject({ text: TEXT, items: [{ quantity: '3' }] });
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 1000, height: 500 });
  const { info: ink } = await sharp(bytes).trim().toBuffer({ resolveWithObject: true });
  expect(ink.width).toSatisfy((width) => width > 500 && width < 800);

  const { page: desk } = await openApp(server, admin, DESK, `/reports/${id}`);
  await desk.getByRole('img', { name: 'Signature of Anna Seidl' }).waitFor();
  expect(await desk.getByRole('main').innerText()).toMatch(/\b3 pcs.*Anna Seidl.*did not see or sign.*30 pcs/s);
  expect(await desk.getByRole('textbox').count()).toBe(0);
  await press(desk, 'Copy to invoice');
  await eventually(async () =>
    expect(await admin.rows(documentLine)).toMatchObject([
      { description: 'Socket', quantity: '3', price: null, source: 'report_item', sourceId: itemId },
    ]),
  );
});
