import type { Entity } from '@trades/kernel';
import { useState } from 'react';
import { clearUrlState } from '../navigation/url-state';
import { type Fix, useFix } from './use-fix';

/** The rejected operation in the URL, if it is this kind of edit of this entity. */
export function useEditFix(entity: Entity, kind: 'create' | 'patch'): (Fix & { rowId: string }) | undefined {
  const fix = useFix();
  if (fix?.operation.kind !== kind || fix.operation.entity !== entity.name) return undefined;
  return { ...fix, rowId: fix.operation.rowId };
}

/** A dialog that a button opens, or the sync list's Fix. While it is open, `shown` holds its props. */
export function useFormDialog(entity: Entity, kind: 'create' | 'patch') {
  const [opened, setOpened] = useState(false);
  const fix = useEditFix(entity, kind);

  function onClose() {
    setOpened(false);
    if (fix) clearUrlState('fix');
  }

  return { open: () => setOpened(true), shown: opened || fix ? { fix, onClose } : undefined };
}
