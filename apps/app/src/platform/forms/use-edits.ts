import type { Entity, Row } from '@trades/kernel';
import { refusal } from '@trades/sync/protocol';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useExplain, useTexts } from '../language';
import { useDevice } from '../session/device-context';
import { describeIssue } from './describe-issue';
import { useDraft } from './drafts';
import { createEdits, type Edit, type Edits } from './edits';
import { isDecimal } from './spelled-fields';
import { texts as formTexts } from './texts';

/** For a record and its lines. Saves what an earlier visit left behind, and on leaving what this one has typed. */
export function useEdits(head: Entity, id: string, lines: Entity): Edits {
  const device = useDevice();
  const kept = useDraft(`${head.name}/${id}`);
  const [edits] = useState(() => createEdits((rowId) => (rowId === id ? head : lines), device, kept));
  useEffect(() => {
    void edits.save();
    return () => void edits.save();
  }, [edits]);
  return edits;
}

export const useTyped = (edits: Edits): readonly Edit[] => useSyncExternalStore(edits.subscribe, edits.getAll);

/** Says why an edit was not saved. It says nothing if the fault lies with a field that goes together with it. */
export function useEditError() {
  const t = useTexts(formTexts);
  const explain = useExplain();
  return (entity: Entity, { field, value, failure }: Edit): string | undefined => {
    if (!failure) return undefined;
    const isNumber = ['decimal', 'int'].includes(entity.fields[field]?.storage ?? '');
    if (isNumber && typeof value === 'string' && !isDecimal(value)) return t('numberAdvice');
    const checked = entity.fields[field]?.schema.safeParse(value, { error: (issue) => describeIssue(issue, t) });
    const message = checked?.error?.issues[0]?.message;
    if (message) return message.startsWith('input.') ? explain({ reason: message, details: {} }) : message;
    const blamed = refusal.safeParse(failure).data?.details.fields ?? field;
    return [blamed].flat().includes(field) ? explain(failure) : undefined;
  };
}

/** Gives the props that tie a field of the kit to one of a row's. */
export function useBind<E extends Entity>(entity: E, row: Row<E>, edits: Edits, typed: readonly Edit[] = []) {
  const errorOf = useEditError();
  return <Name extends keyof Row<E> & string>(field: Name) => {
    const edit = typed.find((each) => each.rowId === row.id && each.field === field);
    return {
      value: (edit ? edit.value : row[field]) as Row<E>[Name],
      error: edit && errorOf(entity, edit),
      onChange: (value: unknown) => edits.set(row.id, field, value),
      onBlur: () => void edits.save(),
    };
  };
}
