import { readdirSync } from 'node:fs';
import { runSteps } from '../support/run-steps';
import { CHROMIUM, provide } from '../support/system-tools';

// A file's name starts with the name of its check: `4-quote-totals.test.ts`, `main-job.test.ts`.
const files = readdirSync('tests/acceptance').filter((name) => name.endsWith('.test.ts'));
const checks = new Map(files.map((name) => [name.match(/^\d+|^[^.]+/)[0], `tests/acceptance/${name}`]));
const wanted = process.argv.length > 2 ? process.argv.slice(2) : [...checks.keys()];

const unknown = wanted.find((name) => !checks.has(name));
if (unknown) {
  console.error(`There is no check “${unknown}”. The checks are: ${[...checks.keys()].join(', ')}.`);
  process.exit(2);
}

provide(CHROMIUM);
runSteps('npm run -s build', `npx vitest run --project chromium ${wanted.map((name) => checks.get(name)).join(' ')}`);
