import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { defineTexts } from './texts';

test('a text counts, and takes a value as it is', () => {
  const { en, de } = defineTexts({
    en: { tasks_one: 'One task for {{name}}', tasks_other: '{{count}} tasks for {{name}}' },
    de: { tasks_one: 'Eine Aufgabe für {{name}}', tasks_other: '{{count}} Aufgaben für {{name}}' },
  });
  expect(de('tasks', { count: 1, name: 'Ali' })).toBe('Eine Aufgabe für Ali');
  expect(en('tasks', { count: 0, name: '<A & B> $& $t(tasks) {{count}}' })).toBe(
    '0 tasks for <A & B> $& $t(tasks) {{count}}',
  );
});

const files = readdirSync('apps/app/src', { recursive: true }).filter((name) => /(texts|refusals)\.ts$/.test(name));
const placeholders = (sentences) =>
  Object.fromEntries(Object.entries(sentences).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));

test('each German text has the placeholders of its English one', async () => {
  const modules = await Promise.all(files.map((name) => import(resolve('apps/app/src', name))));
  const all = modules.flatMap(Object.values).flatMap((exported) => exported.sentences ?? []);
  expect(all.length).toBeGreaterThan(5);
  for (const { en, de } of all) expect(placeholders(de)).toEqual(placeholders(en));
});
