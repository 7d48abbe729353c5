import { Q } from '@nozbe/watermelondb';
import { columnName } from '@trades/kernel';
import type { Query, StoreChange } from '@trades/sync/device';
import { columnsOf } from './columns';
import type { Statement } from './driver';

const COMPARISONS = { in: Q.oneOf, not: Q.notEq, gte: Q.gte, gt: Q.gt, lte: Q.lte, lt: Q.lt };

// `jsonb` parses each row once. Without the offset, SQLite would flatten the query and parse it for each column.
const PARSED_ROWS = '(select jsonb(value) as value from json_each(?) limit -1 offset 0)';

export function toClauses({ where = {}, orderBy = {}, limit }: Query): Q.Clause[] {
  const conditions = Object.entries(where).flatMap(([key, condition]) => {
    if (condition === undefined) return [];
    if (condition === null || typeof condition !== 'object') return [Q.where(columnName(key), condition as Q.Value)];
    return Object.entries(condition).map(([comparison, value]) =>
      Q.where(columnName(key), COMPARISONS[comparison as keyof typeof COMPARISONS](value as never)),
    );
  });
  const order = Object.entries(orderBy).map(([key, direction]) => Q.sortBy(columnName(key), direction));
  return [...conditions, ...order, ...(limit === undefined ? [] : [Q.take(limit)])];
}

/** One statement for any number of rows, because in a browser each statement is a message to a worker. */
export function toStatement(change: StoreChange): Statement | undefined {
  const table = `"${change.entity.name}"`;
  if (change.kind === 'clear') return [`delete from ${table}`, []];
  if (change.kind === 'remove') {
    const sql = `delete from ${table} where "${columnName(change.field)}" in (select value from json_each(?))`;
    return change.values.length > 0 ? [sql, [JSON.stringify(change.values)]] : undefined;
  }

  if (change.rows.length === 0) return undefined;
  const columns = [{ key: 'id', name: 'id', initial: null }, ...columnsOf(change.entity)];
  const given = columns.filter(({ key }) => change.fields.includes(key));
  const absent = columns.filter((column) => !given.includes(column));
  const names = [...given, ...absent].map(({ name }) => `"${name}"`);
  const values = [...given.map(({ key }) => `value ->> ${change.fields.indexOf(key)}`), ...absent.map(() => '?')];
  return [
    `insert or replace into ${table} (${names}) select ${values} from ${PARSED_ROWS}`,
    [...absent.map(({ initial }) => initial), JSON.stringify(change.rows)],
  ];
}
