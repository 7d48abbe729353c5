import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { yearOf } from '@trades/domain/calendar/dates';
import { dateIn } from '@trades/domain/calendar/zone';
import { company } from '@trades/domain/company/company';
import { customer } from '@trades/domain/customers/customer';
import { document } from '@trades/domain/invoicing/document';
import { documentNumber } from '@trades/domain/invoicing/number';
import { contentSchema, freeze, type Snapshot } from '@trades/domain/invoicing/snapshot';
import { Refusal } from '@trades/kernel';
import * as z from 'zod';
import { DEMO_FIRM, drawDemoLogo } from '../features/demo/firm';
import { documentPaper } from '../features/invoicing/paper';
import { previewFile } from '../features/invoicing/preview-file';
import { explainAs, OperatorError } from '../platform/operator-error';
import { createPrinter } from '../platform/pdf/printer';

const FILE_BYTES_MAX = 32 * 1024 * 1024;
const NAMED_FAULTS_MAX = 5;

const ANYONE = {
  name: 'Erika Mustermann',
  street: 'Musterstraße 1',
  postcode: '12345',
  city: 'Musterstadt',
  country: 'DE',
};

async function readJson(file: string): Promise<unknown> {
  if ((await stat(file)).size > FILE_BYTES_MAX) throw new Error(`It is over ${FILE_BYTES_MAX / 2 ** 20} MB`);
  // The decoder drops a byte-order mark, and refuses another encoding rather than spoil its umlauts.
  return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)));
}

async function readInvoice(file: string, now: string): Promise<Snapshot> {
  const { data, error } = previewFile.safeParse(await readJson(file).catch(explainAs(`Cannot read ${file} as JSON`)));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${z.core.toDotPath(path) || 'Top level'}: ${message}.`);
    throw new OperatorError(`${file} is not a document. ${faults.slice(0, NAMED_FAULTS_MAX).join(' ')}`);
  }

  const seller = { ...company.initial, ...DEMO_FIRM };
  const issueDate = dateIn(now, seller.timeZone);
  const content = contentSchema.parse({
    ...document.initial,
    ...data,
    kind: 'invoice',
    language: data.customer?.language ?? seller.language,
    seller,
    buyer: { ...customer.initial, ...ANYONE, ...data.customer },
    project: null,
    supplyFrom: issueDate,
    termDays: seller.paymentDays,
  });
  const number = documentNumber(seller, 'invoice', yearOf(issueDate), 1);
  return freeze(content, { number, issueDate, customerNumber: null, quoteNumber: null, logoHash: 'demo' });
}

async function writePdf(snapshot: Snapshot, folder: string, now: string): Promise<void> {
  const pdf = await createPrinter()(documentPaper(snapshot), drawDemoLogo, now).catch((error) => {
    throw error instanceof Refusal ? new OperatorError(`No embedded font can draw ${error.details.characters}`) : error;
  });
  const path = join(folder, 'document.pdf');
  await mkdir(folder, { recursive: true })
    .then(() => writeFile(path, pdf))
    .catch(explainAs(`Cannot write ${path}`));
}

export async function preview(file: string, outFolder?: string): Promise<void> {
  const now = new Date().toISOString();
  const snapshot = await readInvoice(file, now);
  if (outFolder !== undefined) await writePdf(snapshot, outFolder, now);

  const { discount: _discount, prepaid: _prepaid, rounding: _rounding, ...totals } = snapshot.totals;
  const vatBreakdown = totals.vatBreakdown.map(({ discount: _share, ...group }) => group);
  console.log(JSON.stringify({ ...totals, vatBreakdown }, null, 2));
}
