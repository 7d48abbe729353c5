import { model } from '@trades/domain/model';
import { expect, test } from 'vitest';
import { topicOfCommand, topicOfEntity } from './topics';

// Nobody types these.
const UNSPOKEN = ['id', 'sortKey', 'contentHash', 'authorId'];
// These have the same words in every feature.
const COMMON_CHOICES = ['language', 'unit'];

function choicesOf(schema) {
  if (schema.unwrap) return choicesOf(schema.unwrap());
  return [...(schema.values ?? schema.options ?? [])];
}

const keysOfFields = (topic, shape) =>
  Object.entries(shape)
    .filter(([name]) => !UNSPOKEN.includes(name) && !topic?.unspoken?.includes(name))
    .flatMap(([name, schema]) => [
      `field.${name}`,
      ...(COMMON_CHOICES.includes(name) ? [] : choicesOf(schema).map((choice) => `${name}.${choice}`)),
    ]);

const lacking = (topic, keys) =>
  keys.filter((key) => !topic?.texts.sentences.en[key] || !topic.texts.sentences.de[key]);

test.each(model.entities.filter(({ edit }) => edit))(
  'the sync list has words for every edit of $name',
  ({ name, edit, schema }) => {
    const verbs = [edit.fields.length > 0 && 'patch', edit.createWith && 'create', edit.deletable && 'delete'].filter(
      Boolean,
    );
    const shape = Object.fromEntries(
      [...edit.fields, ...(edit.createWith ?? [])].map((key) => [key, schema.shape[key]]),
    );
    expect(lacking(topicOfEntity(name), [...verbs, ...keysOfFields(topicOfEntity(name), shape)])).toEqual([]);
  },
);

test.each(model.commands.filter(({ quiet }) => !quiet))(
  'the sync list has words for the command $name',
  ({ name, input }) => {
    const topic = topicOfCommand(name);
    const { shape } = input.shape[topic?.nestedIn] ?? input;
    expect(lacking(topic, [name, ...keysOfFields(topic, shape)])).toEqual([]);
  },
);
