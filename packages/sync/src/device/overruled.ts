import type { Result } from '../protocol';
import type { OutboxItem } from './tables';

/** The part of a patch that lost against a later edit, as a rejected operation, so that its author still has it. */
export function overruledPart(
  item: OutboxItem,
  result: Result | undefined,
  pending: readonly OutboxItem[],
  newId: () => string,
): OutboxItem | undefined {
  const { operation: patch } = item;
  // A replay meets the very edits that had replaced it before the restore.
  if (patch.kind !== 'patch' || item.state === 'replay' || result?.status !== 'applied') return undefined;
  const isTypedOver = (key: string) =>
    pending.some(
      ({ position, operation }) =>
        position > item.position &&
        operation.kind === 'patch' &&
        operation.rowId === patch.rowId &&
        key in operation.values,
    );
  const lost = result.overruled?.filter((key) => !isTypedOver(key)) ?? [];
  if (lost.length === 0) return undefined;

  const id = newId();
  const operation = { ...patch, id, values: Object.fromEntries(lost.map((key) => [key, patch.values[key]])) };
  return { ...item, id, operation, state: 'rejected', refusal: { reason: 'sync.overruled', details: {} } };
}
