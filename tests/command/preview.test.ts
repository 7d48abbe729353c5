import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { preview } from '../../apps/server/src/commands/preview';
import { OperatorError } from '../../apps/server/src/platform/operator-error';
import { trades } from '../support/command';
import { readPdf } from '../support/pdf';

const PUBLISHED = '../shared/cases/totals.json';
const folder = mkdtempSync(join(tmpdir(), 'trades-preview-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(content) {
  const file = join(folder, `${randomUUID()}.json`);
  writeFileSync(file, typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content));
  return file;
}

const line = (more = {}) => ({ quantity: '10', price: '25.00', vatCategory: 'S', vatRate: '19', ...more });
const publishedCases = () => JSON.parse(readFileSync(PUBLISHED, 'utf8')).cases;

// Publishers list the rates in no common order.
const sorted = (totals) => ({
  ...totals,
  vatBreakdown: totals.vatBreakdown.toSorted((a, b) => (a.category + a.rate).localeCompare(b.category + b.rate)),
});

test.runIf(existsSync(PUBLISHED))(`each published invoice of ${PUBLISHED} comes out to the cent`, async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  expect.hasAssertions();
  for (const { id, input, expected } of publishedCases()) {
    await preview(fileWith(input));
    expect.soft(sorted(JSON.parse(log.mock.lastCall[0])), id).toEqual(sorted(expected));
  }
  log.mockRestore();
});

test.runIf(existsSync(PUBLISHED))(
  `the command prints the prepaid invoices of ${PUBLISHED} with their amount due`,
  async () => {
    expect.hasAssertions();
    for (const { input, expected } of publishedCases().filter(({ input }) => input.prepaid !== '0.00')) {
      const { stdout } = await trades(['preview', fileWith(input), '--out', folder]).ended;
      expect(sorted(JSON.parse(stdout))).toEqual(sorted(expected));
      const { text } = await readPdf(readFileSync(join(folder, 'document.pdf')));
      expect(text.replaceAll('.', '')).toContain(`Zahlbetrag ${expected.due.replace('.', ',')}`);
    }
  },
);

test('a file with a byte-order mark gives its totals, and a PDF on the demo firm’s letterhead', async () => {
  const lines = [
    line({ description: 'Decke streichen', unit: 'MTK' }),
    line({ quantity: '2', price: '40', unit: 'Rollen' }),
  ];
  const file = fileWith(`\ufeff${JSON.stringify({ customer: { name: 'Łukasz Şahin' }, lines })}`);
  const { code, stdout, stderr } = await trades(['preview', file, '--out', join(folder, 'new')]).ended;
  expect([code, stderr]).toEqual([0, '']);
  expect(JSON.parse(stdout)).toMatchObject({ lineTotals: ['250.00', '80.00'], vat: '62.70', due: '392.70' });
  const { text } = await readPdf(readFileSync(join(folder, 'new', 'document.pdf')));
  expect(text).toMatch(/^Lindner.*Łukasz Şahin.*Decke streichen 10 m².*2 Rollen.*Gesamtbetrag 392,70/);
});

test.each([
  ['broken JSON', '{"lines": [', /Cannot read .* as JSON/],
  ['another encoding', Buffer.from('{"ä":1}', 'latin1'), /not valid for encoding utf-8/],
  ['a list', [], /Top level: .*expected object/],
  ['no lines', { lines: [] }, /lines: /],
  ['a decimal comma', { lines: [line(), line({ price: '1,5' })] }, /lines\[1\]\.price: Expected a decimal/],
  ['an empty price', { lines: [line({ price: null })] }, /lines\[0\]\.price: Expected a decimal/],
  ['a price per nothing', { lines: [line({ baseQuantity: '0' })] }, /baseQuantity: Expected more than 0/],
  ['a misspelt key', { lines: [line({ baseQty: '100' })] }, /baseQty/],
  ['a rate on reverse charge', { lines: [line({ vatCategory: 'AE' })] }, /vatRate: Only category S/],
  ['a rate that is no number', { lines: [line({ vatCategory: 'E', vatRate: 'none' })] }, /vatRate: Expected a decimal/],
  ['a character that no font has', { lines: [line({ description: '漢' })] }, /can draw 漢/],
])('%s is refused by name, and nothing is written', async (_name, content, message) => {
  const error = await preview(fileWith(content), join(folder, 'refused')).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(OperatorError);
  expect(error.message).toMatch(message);
  expect(existsSync(join(folder, 'refused'))).toBe(false);
});

test('a refusal is one line on stderr, with a failing exit code', async () => {
  const ended = await trades(['preview', join(folder, 'absent.json')]).ended;
  expect(ended).toEqual({ code: 1, stdout: '', stderr: expect.stringMatching(/^Cannot read .*no such file.*\n$/) });
});
