import { type Changes, columnName, type Entity, type Row } from '@trades/kernel';
import { type SQL, sql } from 'drizzle-orm';
import { toObject } from '../protocol';
import type { RowSource, Slot } from '../workspace';
import { columnOf, idList, tableOf, wireRow } from './columns';
import { type Database, query } from './database';
import type { Edits } from './merge';

/** One company's synced rows in PostgreSQL, with the edit metadata of those that were read. */
export class CompanyRows implements RowSource {
  private readonly edits = new Map<string, Edits>();

  constructor(
    private readonly db: Database,
    private readonly companyId: string,
  ) {}

  byIds(entity: Entity, ids: string[]): Promise<Slot[]> {
    return this.select(entity, sql`r.id = any(${idList(ids)})`);
  }

  where(entity: Entity, where: Changes): Promise<Slot[]> {
    const equal = Object.entries(where).map(([key, value]) =>
      value === null ? sql`${columnOf(key)} is null` : sql`${columnOf(key)} = ${value}`,
    );
    return this.select(entity, sql.join([sql`r.deleted_at is null`, ...equal], sql` and `));
  }

  editsOf(entityName: string, id: string, stored: Edits = {}): Edits {
    const key = `${entityName}/${id}`;
    const edits = this.edits.get(key) ?? stored;
    this.edits.set(key, edits);
    return edits;
  }

  async save(entity: Entity, slots: Slot[], seq: number, now: string): Promise<void> {
    const keys = Object.keys(entity.fields);
    const columns = ['id', 'company_id', 'seq', 'deleted_at', 'edits', ...keys.map(columnName)];
    const records = slots.map(({ row, deleted }) =>
      toObject(columns, [
        row.id,
        this.companyId,
        seq,
        deleted ? now : null,
        this.editsOf(entity.name, row.id),
        ...keys.map((key) => row[key]),
      ]),
    );
    const assignments = columns.slice(2).map((column) => `"${column}" = excluded."${column}"`);
    await this.db.execute(sql`
      insert into ${tableOf(entity)}
      select * from json_populate_recordset(null::${tableOf(entity)}, ${JSON.stringify(records)}::text::json)
      on conflict (company_id, id) do update set ${sql.raw(assignments.join(', '))}`);
  }

  private async select(entity: Entity, condition: SQL): Promise<Slot[]> {
    const fields = ['id', ...Object.keys(entity.fields)];
    const found = await query<{ row: unknown[]; deleted: boolean; edits: Edits }>(
      this.db,
      sql`select ${wireRow(entity, fields)} as row, r.deleted_at is not null as deleted, r.edits
          from ${tableOf(entity)} r where r.company_id = ${this.companyId} and ${condition}`,
    );
    return found.map(({ row: values, deleted, edits }) => {
      const row = toObject<Row>(fields, values);
      this.editsOf(entity.name, row.id, edits);
      return { row, deleted };
    });
  }
}
