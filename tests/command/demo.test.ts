import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { logIn } from '@trades/domain/accounts/api';
import { dateIn } from '@trades/domain/calendar/zone';
import { customer } from '@trades/domain/customers/customer';
import { delivery } from '@trades/domain/deliveries/delivery';
import { linkFile } from '@trades/domain/files/api';
import { document } from '@trades/domain/invoicing/document';
import { settlement } from '@trades/domain/invoicing/settlement';
import { balanceOf } from '@trades/domain/invoicing/state';
import { project } from '@trades/domain/projects/project';
import { timeEntry } from '@trades/domain/time/time-entry';
import { expect, onTestFinished, test } from 'vitest';
import { trades } from '../support/command';
import { httpClient } from '../support/http-client';

function emptyFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'trades-demo-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function startDemo(env) {
  const { child, output, ended, stop } = trades(['demo'], { PORT: '0', ...env });
  await Promise.race([once(child.stdout, 'data'), ended]);
  expect(output.stdout, output.stderr).toContain('running at');
  const address = `http://127.0.0.1:${output.stdout.match(/localhost:(\d+)/)[1]}`;
  const password = output.stdout.match(/Password.*: (\S+)/)[1];
  const as = async (email) =>
    httpClient(address, (await httpClient(address).call(logIn, { email, password })).accessToken);
  return { address, password, emails: output.stdout.match(/\S+@\S+\.example/g), as, stop };
}

const distinct = (rows, key) => [...new Set(rows.map((row) => row[key]))].sort();

test('the demo makes a firm in mid-month once, over a broken-off attempt, and calls no database or mail server', async () => {
  let calls = 0;
  const other = createServer((socket) => socket.destroy(void calls++)).listen(0, '127.0.0.1');
  await once(other, 'listening');
  onTestFinished(() => other.close());
  const { port } = other.address();
  const DATA_DIR = emptyFolder();
  mkdirSync(join(DATA_DIR, 'demo-firm-unfinished/postgres'), { recursive: true });
  const mail = { SMTP_HOST: '127.0.0.1', SMTP_PORT: String(port), SMTP_FROM: 'office@real.example' };
  const first = await startDemo({ DATA_DIR, DATABASE_URL: `postgres://127.0.0.1:${port}/real`, ...mail });

  expect(first.emails).toHaveLength(12);
  const admin = await first.as(first.emails[0]);
  expect(distinct(await admin.rows(customer), 'kind')).toEqual(['business', 'consumer', 'public']);
  expect(distinct(await admin.rows(project), 'status')).toEqual(['active', 'archived', 'done', 'planned']);

  const hours = await admin.rows(timeEntry);
  const withStatus = (wanted) => hours.filter(({ status }) => status === wanted);
  expect(withStatus('rejected')).toHaveLength(1);
  expect(withStatus('submitted').length).toBeGreaterThan(5);
  expect(new Set(withStatus('approved').map(({ billedOnLineId }) => billedOnLineId === null)).size).toBe(2);
  const worker = await first.as(first.emails.at(-1));
  expect(distinct(await worker.rows(timeEntry), 'userId')).toHaveLength(1);

  const documents = await admin.rows(document);
  expect(distinct(documents, 'status')).toEqual(['accepted', 'declined', 'draft', 'issued']);
  const invoices = documents.filter(({ kind, number }) => kind === 'invoice' && number);
  invoices.sort((a, b) => a.number.localeCompare(b.number));
  expect(invoices.map(({ issueDate }) => issueDate)).toEqual(distinct(invoices, 'issueDate'));
  const payments = await admin.rows(settlement);
  const today = dateIn(new Date().toISOString(), 'Europe/Berlin');
  const standings = invoices.map((invoice) => {
    const own = payments.filter(({ documentId }) => documentId === invoice.id);
    if (own.length > 0) return balanceOf(invoice, own) === '0.00' ? 'paid' : 'partly paid';
    return invoice.dueDate < today ? 'overdue' : 'open';
  });
  expect(standings).toEqual(['paid', 'overdue', 'paid', 'paid', 'partly paid', 'open']);

  const link = await admin.call(linkFile, { entity: document.name, id: invoices[0].id, field: 'pdfHash' });
  expect(await (await fetch(new URL(link.path, first.address))).text()).toMatch(/^%PDF-/);
  expect(await admin.rows(delivery)).toEqual([]);
  expect((await first.stop('SIGINT')).code).toBe(0);
  expect(calls).toBe(0);

  const second = await startDemo({ DATA_DIR });
  expect(second.password).toBe(first.password);
  expect(distinct(await (await second.as(first.emails[0])).rows(document), 'id')).toEqual(distinct(documents, 'id'));
});

test('the demo leaves a folder that holds anything else untouched', async () => {
  const DATA_DIR = emptyFolder();
  writeFileSync(join(DATA_DIR, 'lock'), '');
  const { code, stderr } = await trades(['demo'], { DATA_DIR, PORT: '0' }).ended;
  expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringContaining('files that the demo did not make') });
  expect(readdirSync(DATA_DIR)).toEqual(['lock']);
});
