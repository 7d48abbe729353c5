import type { Changes, Entity } from '@trades/kernel';
import { groupOf } from '../lookup';

export interface Editor {
  at: string;
  /** Absent for the server's own writes. */
  deviceId?: string;
}

/** The last edit of each field that has changed since its row was created. */
export type Edits = Record<string, Editor & { seq: number }>;

/** An edit's time on the server's clock: the device's clock is trusted only for how long ago it was. */
export function correctedTime(editedAt: string, sentAt: string, nowMs: number): string {
  const ageMs = Math.max(0, Date.parse(sentAt) - Date.parse(editedAt));
  return new Date(Math.max(0, nowMs - ageMs)).toISOString();
}

export function winningChanges(
  entity: Entity,
  edits: Edits,
  changes: Changes,
  editor: Editor,
  seenSeq: number,
): Changes {
  const beats = (key: string) => {
    const last = edits[key];
    // A device has always seen its own earlier edit, even before it learnt that edit's `seq`.
    return !last || last.seq <= seenSeq || last.deviceId === editor.deviceId || editor.at >= last.at;
  };
  return Object.fromEntries(Object.entries(changes).filter(([key]) => groupOf(entity, key).every(beats)));
}

/** The fields that lost, unless the row holds the same anyway. */
export function overruledFields(entity: Entity, changes: Changes, winners: Changes, row: Changes): string[] {
  const differs = (key: string) => key in changes && JSON.stringify(changes[key]) !== JSON.stringify(row[key]);
  return Object.keys(changes).filter((key) => !(key in winners) && groupOf(entity, key).some(differs));
}

export function stamp(edits: Edits, changes: Changes, editor: Editor, seq: number): void {
  for (const key of Object.keys(changes)) edits[key] = { ...editor, seq };
}
