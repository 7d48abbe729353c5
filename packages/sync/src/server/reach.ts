import { type Entity, type Model, type Row, refuse } from '@trades/kernel';
import { sql } from 'drizzle-orm';
import { entityNamed } from '../lookup';
import type { Effect, Workspace } from '../workspace';
import { type Database, query } from './database';
import type { Caller } from './parts';
import { referencesIn } from './references';

/**
 * The rows that a worker may write or point at: those they see, and those they once saw, since a
 * phone can hand in work long after its project was given to someone else.
 */
export async function workerReach(model: Model, db: Database, tx: Workspace, actor: Caller) {
  const everGranted = await query<{ id: string }>(
    db,
    sql`select scope_id as id from sync_access where company_id = ${actor.companyId} and user_id = ${actor.userId}`,
  );
  const scopes = new Set<unknown>(everGranted.map(({ id }) => id));

  function check({ workerSees: sees }: Entity, row: Row | undefined): void {
    if (sees === 'none') refuse('access.denied');
    if (sees === 'all' || !row) return;
    const reached = 'own' in sees ? row[sees.own] === actor.userId : actor.wasAdmin || scopes.has(row[sees.granted]);
    if (!reached) refuse('access.denied');
  }

  const checkRow = async (entity: Entity, id: string) => check(entity, (await tx.slot(entity, id))?.row);

  async function checkEffects(effects: Effect[]): Promise<void> {
    for (const { entity: name, id, values, before } of effects) {
      const entity = entityNamed(model, name);
      check(entity, before);
      await checkRow(entity, id);
      // The office may have moved a worker's hours to a project that the worker never had.
      const changed = Object.fromEntries(Object.entries(values).filter(([key, value]) => value !== before?.[key]));
      for (const reference of referencesIn(model, entity, changed)) await checkRow(reference.parent, reference.id);
    }
  }

  return { checkRow, checkEffects };
}
