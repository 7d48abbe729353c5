import { expect, test } from 'vitest';
import { TRADES } from '../company/company';
import { LANGUAGES } from '../company/contact';
import { byUrgency, isOverdue, task } from './task';
import { taskTemplates } from './task-templates';

test('tasks stand by due date, and those without one as they were added', () => {
  const dueDates = { d: null, c: '2027-02-01', a: null, b: '2027-03-01' };
  const tasks = Object.entries(dueDates).map(([id, dueDate]) => ({ id, dueDate }));
  expect(byUrgency(tasks).map(({ id }) => id)).toEqual(['c', 'b', 'a', 'd']);
});

test('a task is overdue from the day after its due date until it is done', () => {
  const due = { done: false, dueDate: '2027-01-07' };
  expect(isOverdue(due, '2027-01-07')).toBe(false);
  expect(isOverdue(due, '2027-01-08')).toBe(true);
  expect(isOverdue({ ...due, done: true }, '2027-01-08')).toBe(false);
});

test('a firm is offered the jobs of its own trades, then the general ones', () => {
  const names = taskTemplates(['other', 'roofer'], 'de').map(({ name }) => name);
  expect(names).toEqual(['Steildach', 'Flachdach', 'Dachwartung', 'Allgemeiner Auftrag', 'Reparatur']);
});

test.each(LANGUAGES)('in %s, every template has a name of its own and distinct, valid tasks', (language) => {
  const templates = taskTemplates([...TRADES], language);
  expect(new Set(templates.map(({ name }) => name)).size).toBe(templates.length);
  for (const { titles } of templates) {
    expect([...new Set(titles)].map((title) => task.fields.title.schema.parse(title))).toEqual(titles);
  }
});
