import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { openDatabase } from '../support/postgres';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, count: { type: 'string', default: '20' } },
});
if (!/^\d+$/.test(values.seed) || !/^[1-9]\d*$/.test(values.count)) {
  console.error('--seed and --count take whole numbers, and the count is at least 1.');
  process.exit(2);
}

const first = Number(values.seed);
const totals = { seeds: Number(values.count), failed: [], operations: 0, shifts: 0 };
const DATA_DIR = mkdtempSync(join(tmpdir(), 'trades-simulation-'));
const database = await openDatabase({ DATA_DIR });
for (let seed = first; seed < first + totals.seeds; seed++) {
  try {
    const { operations, shifts } = await simulate(database.db, seed);
    totals.operations += operations;
    totals.shifts += shifts;
    console.error(`Seed ${seed} passes`);
  } catch (error) {
    totals.failed.push(seed);
    console.error(error);
  }
}
await database.close();
rmSync(DATA_DIR, { recursive: true });
console.log(JSON.stringify(totals));
process.exitCode = totals.failed.length > 0 ? 1 : 0;
