import { company } from '@trades/domain/company/company';
import { customer } from '@trades/domain/customers/customer';
import { billHours, hoursToBill } from '@trades/domain/invoicing/bill-hours';
import { copyDocument } from '@trades/domain/invoicing/copy';
import { decideQuote } from '@trades/domain/invoicing/decide-quote';
import { document } from '@trades/domain/invoicing/document';
import { contentHashOf, contentOf, readDraft } from '@trades/domain/invoicing/draft';
import { invoiceQuote } from '@trades/domain/invoicing/invoice-quote';
import { issueDocument } from '@trades/domain/invoicing/issue';
import { documentLine } from '@trades/domain/invoicing/line';
import { newLine } from '@trades/domain/invoicing/new-line';
import { recordPayment, reverseSettlement } from '@trades/domain/invoicing/settle';
import { settlement } from '@trades/domain/invoicing/settlement';
import { computeTotals } from '@trades/domain/invoicing/totals';
import { project } from '@trades/domain/projects/project';
import { approveTime } from '@trades/domain/time/decide';
import { timeEntry } from '@trades/domain/time/time-entry';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { server } from '../../../../../tests/support/billing';
import { HOUSE_OWNER, item, LETTERHEAD } from '../../../../../tests/support/drafts';
import { answerLost, createWorld, goodSignal } from '../../../../../tests/support/world';
import { FEATURES } from '../../features';

/** An admin's device, with what its screens would do. Nothing reaches the server before `sync`. */
async function addDesk(world) {
  const desk = await world.join('admin');
  const draft = (id) => readDraft({ get: desk.row, list: desk.rows }, world.companyId, id);
  const addLine = async (id, line) => desk.create(documentLine, { ...newLine(await draft(id), '2027-01-04'), ...line });
  async function make(command, input) {
    const id = v7();
    await desk.run(command, { ...input, id });
    return id;
  }
  return Object.assign(desk, {
    draft,
    addLine,
    make,
    issue: async (id) => desk.run(issueDocument, { id, contentHash: contentHashOf(await draft(id)), deliveryId: null }),
    bill: async (id, entries) => desk.run(billHours, hoursToBill(await draft(id), entries, v7())),
    async copy(originalId) {
      const lineIds = (await draft(originalId)).lines.map(({ id }) => id);
      return make(copyDocument, { kind: 'invoice', originalId, lineIds });
    },
  });
}

async function openDesks(kind = 'invoice', lines = [item('10.0', '25.00'), item('2', '40')]) {
  const parts = FEATURES.flatMap((feature) => feature(server).parts ?? []);
  const world = await createWorld(server.db, { parts });
  const [desk, other] = [await addDesk(world), await addDesk(world)];
  await desk.patch(company, world.companyId, LETTERHEAD);
  const customerId = await desk.create(customer, HOUSE_OWNER);
  const projectId = await desk.create(project, { customerId, title: ' Ku\u0308che ' });
  const id = await desk.create(document, { kind, customerId, projectId, supplyFrom: '2026-12-15' });
  for (const line of lines) await desk.addLine(id, line);

  async function approved(minutes, { startedAt = '2026-12-15T07:00:00.000Z', ...more } = {}) {
    const endedAt = new Date(Date.parse(startedAt) + minutes * 60_000).toISOString();
    const entryId = await desk.create(timeEntry, { userId: desk.userId, projectId, startedAt, endedAt, ...more });
    await desk.run(approveTime, await desk.row(timeEntry, entryId));
    return desk.row(timeEntry, entryId);
  }
  const sync = () =>
    desk
      .sync()
      .then(() => other.sync())
      .then(() => desk.sync());
  return { world, desk, other, id, approved, sync };
}

test('a customer, a project and an invoice made offline are issued in one go, though the answer is lost', async () => {
  const { desk, id } = await openDesks();
  await desk.issue(id);
  expect(await desk.row(document, id)).toMatchObject({ status: 'issuing', number: null });
  await expect(desk.addLine(id, item('1', '1'))).rejects.toThrow('document.locked');

  desk.network = answerLost;
  await desk.sync();
  desk.network = goodSignal;
  await desk.sync();
  expect(desk.refusals()).toEqual([]);
  expect(await desk.row(document, id)).toMatchObject({
    number: 'RE-2027-0001',
    gross: '392.70',
    snapshot: { customerNumber: 10_001 },
  });
});

test('a malformed sort key, a rate on reverse charge and a kind that only follows from others are refused', async () => {
  const { desk, id } = await openDesks();
  await expect(desk.addLine(id, { sortKey: '1' })).rejects.toMatchObject({ details: { fields: ['sortKey'] } });
  await expect(desk.addLine(id, { taxCategory: 'AE' })).rejects.toThrow('line.rateWithoutVat');
  const { customerId } = await desk.row(document, id);
  await expect(desk.create(document, { kind: 'cancellation', customerId })).rejects.toThrow('access.denied');
});

test('a line that the admin has not seen is never issued, and their draft opens again', async () => {
  const { desk, other, id, sync } = await openDesks();
  await sync();
  await other.issue(id);
  await desk.addLine(id, item('1', '999'));
  await sync();
  expect(other.refusals()).toEqual(['document.changedMeanwhile']);
  expect(await other.row(document, id)).toMatchObject({ status: 'draft', number: null });
});

test('a copy made offline can be edited and issued, whatever the original gained meanwhile', async () => {
  const { desk, other, id, sync } = await openDesks();
  await sync();
  await desk.addLine(id, item('1', '999', { sortKey: 'Zz' }));
  const copyId = await other.copy(id);
  await other.patch(documentLine, contentOf(await other.draft(copyId)).lines[0].id, { quantity: '1' });
  await expect(other.issue(copyId)).rejects.toMatchObject({ details: { fields: ['document.supplyFrom'] } });
  await other.patch(document, copyId, { supplyFrom: '2027-01-04' });
  await other.issue(copyId);
  await sync();
  expect((await desk.row(document, copyId)).snapshot.totals.lineTotals).toEqual(['25.00', '80.00']);
});

test('an accepted quote becomes one invoice, even if two admins ask for it', async () => {
  const { world, desk, other, id, sync } = await openDesks('quote', [
    item('10', '25'),
    item('1', '7', { kind: 'optional' }),
  ]);
  await expect(desk.run(decideQuote, { id, status: 'accepted' })).rejects.toThrow('document.notIssued');
  await desk.patch(document, id, { discountPercent: '10' });
  await desk.issue(id);
  await sync();
  await expect(desk.make(invoiceQuote, { quoteId: id })).rejects.toThrow('quote.notAccepted');
  await desk.run(decideQuote, { id, status: 'declined' });
  await expect(desk.run(decideQuote, { id, status: 'accepted' })).rejects.toThrow('quote.alreadyDecided');
  for (const status of ['issued', 'accepted']) await desk.run(decideQuote, { id, status });
  await desk.delete(document, await desk.make(invoiceQuote, { quoteId: id }));
  await sync();

  const invoiceId = await desk.make(invoiceQuote, { quoteId: id });
  await other.make(invoiceQuote, { quoteId: id });
  await desk.patch(document, invoiceId, { supplyFrom: '2027-01-04' });
  await desk.issue(invoiceId);
  await sync();
  expect(other.refusals()).toEqual(['quote.alreadyInvoiced']);
  expect(await world.rows(document, { kind: 'invoice' })).toMatchObject([
    { gross: '267.75', snapshot: { quoteNumber: 'AN-2027-0001', lines: [{ kind: 'item' }] } },
  ]);
  await expect(desk.run(decideQuote, { id, status: 'issued' })).rejects.toThrow('quote.alreadyInvoiced');
});

test.each([
  [[100], '62.00', '1.67', '103.54'],
  [[50], '100.00', '0.83', '83.00'],
  [[15, 15], '27.50', '0.50', '13.75'],
  [[20, 20, 20], '60.00', '1.00', '60.00'],
])('%j minutes at %s are billed as %s hours and %s', async (minutes, hourlyRate, quantity, net) => {
  const { world, desk, id, approved } = await openDesks('invoice', []);
  await desk.patch(company, world.companyId, { hourlyRate });
  await desk.bill(id, await Promise.all(minutes.map((each) => approved(each))));
  const content = contentOf(await desk.draft(id));
  expect(content.lines).toMatchObject([{ quantity, unit: 'HUR', description: 'Arbeitszeit, 15.12.2026' }]);
  expect(computeTotals(content).net).toBe(net);
});

test('hours are billed once, widen the period of supply, and are free again when their line or draft goes', async () => {
  const { world, desk, other, id, approved, sync } = await openDesks('invoice', []);
  const entry = await approved(90, { startedAt: '2026-12-20T23:30:00.000Z' });
  const billedOn = () => sync().then(async () => (await world.row(timeEntry, entry.id)).billedOnLineId);
  await sync();
  for (const each of [desk, other]) await each.bill(id, [entry]);
  const lineId = await billedOn();
  expect(other.refusals()).toEqual(['time.alreadyBilled']);
  expect(await world.rows(documentLine)).toMatchObject([{ id: lineId, source: 'hours' }]);
  expect(await world.row(document, id)).toMatchObject({ supplyFrom: '2026-12-15', supplyTo: '2026-12-21' });

  const copyId = await desk.copy(id);
  expect((await desk.draft(copyId)).lines).toMatchObject([{ quantity: '1.50', source: null }]);
  expect(await billedOn()).toBe(lineId);
  await desk.delete(documentLine, lineId);
  expect(await billedOn()).toBeNull();
  await desk.bill(copyId, [entry]);
  expect(await billedOn()).not.toBeNull();
  await desk.delete(document, copyId);
  expect(await billedOn()).toBeNull();
});

test('hours that changed, are named twice, lack approval or belong to another customer are refused', async () => {
  const { desk, id, approved } = await openDesks();
  const entry = await approved(60);
  await expect(desk.bill(id, [{ ...entry, breakMinutes: 15 }])).rejects.toThrow('time.changedMeanwhile');
  await expect(desk.bill(id, [entry, entry])).rejects.toThrow('time.alreadyBilled');

  const { userId, startedAt, endedAt } = entry;
  const submitted = { ...entry, id: await desk.create(timeEntry, { userId, startedAt, endedAt }) };
  await expect(desk.bill(id, [submitted])).rejects.toThrow('invoice.hoursNotApproved');
  const projectId = await desk.create(project, { customerId: await desk.create(customer, HOUSE_OWNER), title: 'Bad' });
  await expect(desk.bill(id, [await approved(60, { projectId })])).rejects.toThrow('invoice.hoursOfOtherCustomer');
});

test('a payment that two admins record is booked once, and a mistake is undone by one counter-row', async () => {
  const { world, desk, other, id, sync } = await openDesks();
  const payment = { documentId: id, amount: '100', date: '2027-01-04', note: '', balanceSeen: '392.70' };
  await expect(desk.make(recordPayment, payment)).rejects.toThrow('document.notIssued');
  await desk.issue(id);
  await sync();
  await expect(desk.make(recordPayment, { ...payment, amount: '0' })).rejects.toThrow('settlement.zero');
  const reversesId = await desk.make(recordPayment, payment);
  await other.make(recordPayment, payment);
  await sync();
  for (const each of [desk, other]) await each.make(reverseSettlement, { reversesId });
  await sync();
  expect(other.refusals()).toEqual(['settlement.balanceChanged', 'settlement.alreadyReversed']);
  expect(await world.rows(settlement)).toMatchObject([{ amount: '100' }, { amount: '-100.00', reversesId }]);
});
