import { customer } from '@trades/domain/customers/customer';
import { reviewDocument } from '@trades/domain/invoicing/api';
import { document } from '@trades/domain/invoicing/document';
import { expect, onTestFinished, test } from 'vitest';
import { DESK, openApp } from '../support/browser';
import { HOUSE_OWNER } from '../support/drafts';
import { editorOn } from '../support/editor';
import { see } from '../support/gestures';
import { eventually, startTestServer } from '../support/server';
import { setUpFirm } from '../support/server-builders';

test('10 m² at 25.00 and 2 pieces at 40.00 make 330.00 net, 62.70 VAT and 392.70 gross', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const admin = await setUpFirm(server);
  await admin.create(customer, HOUSE_OWNER);
  const { page } = await openApp(server, admin, DESK, '/quotes');
  const editor = editorOn(page);

  await editor.start('quote', 'Anna Huber');
  await editor.typeLine({ description: 'Wand streichen', quantity: '10', price: '25.00' });
  await page.keyboard.press('Enter');
  await editor.typeLine({ description: 'Tür lackieren', quantity: '2', unit: 'pcs', price: '40.00' });

  await eventually(async () =>
    expect((await editor.totals()).join(' ')).toMatch(/^Net total \D*330.00.* VAT 19%.*62.70.* Total \D*392.70\D*$/),
  );
  const paper = page.getByRole('document', { name: 'Angebot' });
  await see(paper, '392,70 €');
  expect((await paper.innerText()).replace(/\s+/g, ' ')).toContain(
    '1 Wand streichen 10 m² 25,00 250,00 2 Tür lackieren 2 Stk. 40,00 80,00',
  );
  await eventually(async () => {
    const [{ id }] = await admin.rows(document);
    const { totals } = await admin.call(reviewDocument, { id });
    expect(totals).toMatchObject({ net: '330.00', vat: '62.70', gross: '392.70' });
  });
});
