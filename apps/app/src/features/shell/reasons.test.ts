import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { reasons } from './reasons';

const NAMED = /(?:(?:\brefuse|Refusal)\(\s*|\breason: )'(\w+\.\w+)'|'(input\.\w+)'/g;

const sources = ['packages', 'apps']
  .flatMap((group) => readdirSync(group).map((name) => `${group}/${name}/src`))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`))
  .filter((path) => /(?<!\.test)\.tsx?$/.test(path));

test('every reason that is refused anywhere has a sentence', () => {
  const refused = new Set(
    sources.flatMap((path) => [...readFileSync(path, 'utf8').matchAll(NAMED)].map((found) => found[1] ?? found[2])),
  );
  expect([...refused]).toEqual(
    expect.arrayContaining(['time.tooLong', 'sync.setAside', 'sync.tooLarge', 'input.iban']),
  );
  expect([...refused].filter((reason) => !(reason in reasons.sentences.en))).toEqual([]);
});
