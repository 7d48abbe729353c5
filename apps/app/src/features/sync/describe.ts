import type { Language } from '@trades/domain/company/contact';
import { countryName } from '@trades/domain/locale/country-name';
import type { Formats } from '@trades/domain/locale/format';
import { isUnit, unitLabel } from '@trades/domain/measurements/units';
import type { Changes, Entity } from '@trades/kernel';
import { type DeviceStore, type OutboxItem, shadow } from '@trades/sync/device';
import type { Operation } from '@trades/sync/protocol';
import { LANGUAGE_OPTIONS } from '../../platform/language';
import { joined } from '../../platform/language/joined';
import { texts } from './texts';
import { type Topic, verbOf } from './topic';
import { topicOf, topicOfEntity } from './topics';

export interface Description {
  title: string;
  /** Empty if nothing on the device names the record any more. */
  record: string;
  typed: { label: string; value: string }[];
  href?: string;
  fixHref?: string;
}

interface Sources {
  store: DeviceStore;
  outbox: readonly OutboxItem[];
  language: Language;
  format: Formats;
}

interface Recalled {
  row: Changes;
  exists: boolean;
}

function valuesOf(topic: Topic, operation: Operation): Changes {
  if (operation.kind === 'command')
    return topic.nestedIn ? (operation.input[topic.nestedIn] as Changes) : operation.input;
  return operation.kind === 'delete' ? {} : operation.values;
}

/** What the device still knows of a row, even of one that it deleted or that the server refused. */
async function recall({ store, outbox }: Sources, entity: Entity, id: string): Promise<Recalled> {
  const [live] = await store.select(entity, { where: { id } });
  if (live) return { row: live, exists: true };
  const [replaced] = await store.select(shadow, { where: { entity: entity.name, rowId: id } });
  const written = outbox.flatMap(({ effects }) => effects.filter((effect) => effect.id === id));
  return { row: Object.assign({ id }, replaced?.row, ...written.map(({ values }) => values)), exists: false };
}

async function nameOf(sources: Sources, topic: Topic, row: Changes): Promise<string> {
  const parts = await Promise.all(topic.namedBy.map((name) => spell(sources, topic, name, row[name])));
  return joined(...parts);
}

async function spell(sources: Sources, topic: Topic, name: string, value: unknown): Promise<string> {
  const { language, format } = sources;
  const word = (choice: unknown) => topic.texts.sentences[language][`${name}.${choice}`] ?? String(choice);
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return texts[language](value ? 'yes' : 'no');
  if (Array.isArray(value)) {
    const listed = topicOfEntity(topic.lists?.[name]?.name);
    if (!listed) return value.map((item) => topic.spellItem?.(item, language, format) ?? word(item)).join(', ');
    return (await Promise.all(value.map((row) => nameOf(sources, listed, row)))).join('\n');
  }

  const text = String(value);
  const { storage, references } = topic.entity.fields[name] ?? {};
  if (storage === 'id') {
    const other = topicOfEntity(references?.entity);
    return other ? nameOf(sources, other, (await recall(sources, other.entity, text)).row) : '';
  }
  if (storage === 'instant') return format.dateTime(text);
  if (storage === 'date') return format.date(text);
  if (storage === 'decimal') return topic.money?.includes(name) ? format.price(text) : format.quantity(text);
  if (name === 'country') return countryName(text, language);
  if (name === 'language') return LANGUAGE_OPTIONS.find((option) => option.value === text)?.label ?? text;
  if (name === 'unit' && isUnit(text)) return unitLabel(text, language);
  return word(text);
}

/** The record's own page, or else that of the first record that names it, as an invoice names its payment. */
async function pageOf(sources: Sources, topic: Topic, { row, exists }: Recalled): Promise<string | undefined> {
  if (topic.href) return exists ? topic.href(row) : undefined;
  for (const name of topic.namedBy) {
    const parent = topicOfEntity(topic.entity.fields[name]?.references?.entity);
    if (parent && row[name]) return pageOf(sources, parent, await recall(sources, parent.entity, String(row[name])));
  }
  return undefined;
}

export async function nameOfRecord(sources: Sources, entityName: string, id: string): Promise<string> {
  const topic = topicOfEntity(entityName);
  return topic ? nameOf(sources, topic, (await recall(sources, topic.entity, id)).row) : '';
}

/** An operation in the user's words. */
export async function describe(sources: Sources, { operation, effects }: OutboxItem): Promise<Description> {
  const t = texts[sources.language];
  const topic = topicOf(operation);
  if (!topic) return { title: t('someChange'), record: '', typed: [] };

  const words = topic.texts.sentences[sources.language];
  const values = valuesOf(topic, operation);
  const id = operation.kind === 'command' ? String(values.id) : operation.rowId;
  const recalled = await recall(sources, topic.entity, id);
  const row = { ...values, ...recalled.row };

  const typed = [];
  for (const [key, label] of Object.entries(words)) {
    const name = key.replace(/^field\./, '');
    if (name === key || !(name in values)) continue;
    const emptied = operation.kind === 'patch' && (values[name] ?? '') === '';
    const value = emptied ? t('emptied') : await spell(sources, topic, name, values[name]);
    if (value) typed.push({ label, value });
  }

  // A form can make a new record again, but cannot edit one that is gone.
  const isNew = effects.some((effect) => effect.id === id && effect.kind === 'insert');
  const form = (recalled.exists || isNew) && topic.fixHref?.(row, verbOf(operation), values);
  return {
    title: words[verbOf(operation)] ?? t('someChange'),
    record: await nameOf(sources, topic, row),
    typed,
    href: await pageOf(sources, topic, { ...recalled, row }),
    fixHref: form ? `${form}${form.includes('?') ? '&' : '?'}fix=${operation.id}` : undefined,
  };
}
