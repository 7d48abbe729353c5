import type { Entity } from '@trades/kernel';
import type { Device } from '@trades/sync/device';
import { createListeners } from '@trades/sync/device';
import pLimit from 'p-limit';
import type { useDraft } from './drafts';

const SAVE_AFTER_PAUSE_MS = 1500;

export interface Edit {
  rowId: string;
  field: string;
  /** A number or a date that cannot be read is here as it was typed. */
  value: unknown;
  /** In the database, but perhaps not yet in the rows on screen. */
  saved?: true;
  /** Why the last attempt to save it failed. */
  failure?: unknown;
}

export type Edits = ReturnType<typeof createEdits>;

/**
 * What has been typed on a page that saves by itself, and is not in its rows yet. Each key is `kept` at once, since a
 * closing tab waits for no database. The outbox gets it after a pause, or on `save`.
 */
export function createEdits(
  entityOf: (rowId: string) => Entity,
  device: Pick<Device, 'patch'>,
  kept: ReturnType<typeof useDraft>,
) {
  const listeners = createListeners();
  const oneAtATime = pLimit(1);
  let all = (kept.read().edits ?? []) as readonly Edit[];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsaved = () => all.filter(({ saved }) => !saved);

  function replace(next: readonly Edit[]): void {
    all = next;
    const edits = unsaved().map(({ failure: _failure, ...edit }) => edit);
    listeners.notify();
    kept.write(edits.length > 0 ? { edits } : {});
  }

  /** Field by field, so that one bad cell holds no other back. */
  async function saveWithItsGroup({ rowId, field }: Edit): Promise<void> {
    const entity = entityOf(rowId);
    const fields = entity.together?.find((group) => group.includes(field)) ?? [field];
    const group = unsaved().filter((edit) => edit.rowId === rowId && fields.includes(edit.field));
    if (group.length === 0) return;
    const outcome = await device
      .patch(entity, rowId, Object.fromEntries(group.map((edit) => [edit.field, edit.value])))
      .then(
        () => ({ saved: true, failure: undefined }) as const,
        (failure: unknown) => ({ failure }),
      );
    replace(all.map((edit) => (group.includes(edit) ? { ...edit, ...outcome } : edit)));
  }

  function save(): Promise<void> {
    clearTimeout(timer);
    const due = unsaved();
    return oneAtATime(async () => {
      for (const edit of due) await saveWithItsGroup(edit);
    });
  }

  return {
    save,
    getAll: () => all,

    subscribe: listeners.subscribe,

    set(rowId: string, field: string, value: unknown): void {
      clearTimeout(timer);
      timer = setTimeout(save, SAVE_AFTER_PAUSE_MS);
      replace([...all.filter((edit) => edit.rowId !== rowId || edit.field !== field), { rowId, field, value }]);
    },

    /** For a choice, which is complete as soon as it is made. */
    pick(rowId: string, values: object): void {
      for (const [field, value] of Object.entries(values)) this.set(rowId, field, value);
      void save();
    },

    forget(isDone: (edit: Edit) => unknown): void {
      if (all.some(isDone)) replace(all.filter((edit) => !isDone(edit)));
    },
  };
}

/** The row as it will be saved. An invalid number counts as empty, and never as its old value. */
export function withEdits<Edited extends { id: string }>(entity: Entity, row: Edited, edits: readonly Edit[]): Edited {
  const changes = edits
    .filter(({ rowId }) => rowId === row.id)
    .flatMap(({ field, value }) => {
      const rule = entity.fields[field];
      const valid = rule?.schema.safeParse(value);
      return valid?.success || rule?.nullable ? [[field, valid?.data ?? null]] : [];
    });
  return changes.length > 0 ? { ...row, ...Object.fromEntries(changes) } : row;
}
