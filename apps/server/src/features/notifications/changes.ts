import type { Entity, Row } from '@trades/kernel';
import type { AppliedListener, Effect } from '@trades/sync/server';
import type { Jobs } from '../../platform/jobs';

/** The commit that may give cause to notify someone. */
export type Cause = Parameters<AppliedListener>[0] & { effects: readonly Effect[]; jobs: Jobs };

/** Each changed row of an entity, as it was before the commit and as it will be after it. */
export async function changesOf<E extends Entity>({ tx, effects }: Cause, entity: E) {
  const changes = new Map<string, { before?: Row<E>; after?: Row<E> }>();
  for (const { entity: name, id, kind, before } of effects) {
    if (name !== entity.name || changes.has(id)) continue;
    changes.set(id, { before: kind === 'insert' ? undefined : (before as Row<E>), after: await tx.find(entity, id) });
  }
  return [...changes.values()];
}
