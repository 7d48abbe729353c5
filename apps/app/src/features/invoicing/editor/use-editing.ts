import { billHours } from '@trades/domain/invoicing/bill-hours';
import { document } from '@trades/domain/invoicing/document';
import { type Draft, snapshotOf } from '@trades/domain/invoicing/draft';
import { type DocumentLine, documentLine, inOrder, isBlank, keysToMoveDown } from '@trades/domain/invoicing/line';
import { newLine } from '@trades/domain/invoicing/new-line';
import { hasPrice } from '@trades/domain/invoicing/totals';
import { workedMinutes } from '@trades/domain/time/shift';
import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useAction } from '../../../platform/forms';
import { type Edits, withEdits } from '../../../platform/forms/edits';
import { useTyped } from '../../../platform/forms/use-edits';
import { useTexts } from '../../../platform/language';
import { useOpenDevice } from '../../../platform/session/device-context';
import { useToday } from '../../../platform/session/use-today';
import { texts } from './texts';

/** The cell to focus in the office, or the line to open on a phone. Each new object is a new wish. */
export interface Spot {
  rowId: string;
  field: string;
}

export interface LineActions {
  add(): void;
  move(id: string, step: 1 | -1): void;
  remove(id: string): Promise<unknown>;
  /** To the same field of the next line, which is added if there is none. */
  goDown(from: Spot): void;
  goTo(spot: Spot | undefined): void;
}

export type Editing = ReturnType<typeof useEditing>;

/** The draft as it is on screen: the stored rows in order, with what the database has not handed back yet. */
export function useEditing(stored: Draft, edits: Edits) {
  const t = useTexts(texts);
  const act = useAction();
  const today = useToday();
  const { device, store } = useOpenDevice();
  const typed = useTyped(edits);
  // A new line must be there for the very next key.
  const [added, setAdded] = useState<DocumentLine[]>([]);
  const [spot, goTo] = useState<Spot>();

  const draft = useMemo(() => {
    const lines = [...stored.lines, ...added.filter(isAbsentFrom(stored))];
    return {
      ...stored,
      document: withEdits(document, stored.document, typed),
      lines: inOrder(lines.map((line) => withEdits(documentLine, line, typed))),
    };
  }, [stored, added, typed]);

  useLayoutEffect(() => {
    edits.forget(({ saved }) => saved);
    setAdded((lines) => (lines.length > 0 ? lines.filter(isAbsentFrom(stored)) : lines));
  }, [stored, edits]);

  const indexOf = (id: string) => draft.lines.findIndex((line) => line.id === id);
  const withdraw = (id: string) => setAdded((lines) => lines.filter((line) => line.id !== id));

  async function add() {
    const values = newLine(draft, today);
    const id = device.newId();
    setAdded((lines) => [...lines, { ...documentLine.initial, ...values, id }]);
    goTo({ rowId: id, field: 'description' });
    if (!(await act(() => device.create(documentLine, values, id)))) withdraw(id);
  }

  /** Under a new id, since a deleted one stays deleted. */
  async function restore(line: DocumentLine, hours: TimeEntry[]) {
    const { id: _id, documentId, source, sourceId, ...written } = documentLine.schema.parse(line);
    if (hours.length === 0) return device.create(documentLine, { ...written, documentId, source, sourceId });
    const id = device.newId();
    const entries = hours.map((entry) => ({ id: entry.id, minutes: workedMinutes(entry) }));
    await device.run(billHours, { line: { ...line, id }, entries });
    return device.patch(documentLine, id, written);
  }

  async function remove(id: string) {
    const line = draft.lines[indexOf(id)];
    if (!line) return;
    const hours = await store.select(timeEntry, { where: { billedOnLineId: id } });
    edits.forget(({ rowId }) => rowId === id);
    withdraw(id);
    const outcome = isBlank(line) ? undefined : { done: t('lineDeleted'), undo: () => restore(line, hours) };
    await act(() => device.delete(documentLine, id), outcome);
  }

  function move(id: string, step: 1 | -1) {
    const upper = indexOf(id) + Math.min(step, 0);
    for (const { id: rowId, sortKey } of keysToMoveDown(draft.lines, upper)) edits.pick(rowId, { sortKey });
  }

  function goDown({ rowId, field }: Spot) {
    const [line, next] = draft.lines.slice(indexOf(rowId));
    if (next) goTo({ rowId: next.id, field: isBlank(next) || !hasPrice(next) ? 'description' : field });
    else if (line && !isBlank(line)) void add();
  }

  // The same object throughout, so that a key redraws only its own line.
  const latest = useRef({ add, move, remove, goDown });
  useLayoutEffect(() => {
    latest.current = { add, move, remove, goDown };
  });
  const [actions] = useState<LineActions>({
    add: () => void latest.current.add(),
    move: (id, step) => latest.current.move(id, step),
    remove: (id) => latest.current.remove(id),
    goDown: (from) => latest.current.goDown(from),
    goTo,
  });

  const snapshot = useMemo(() => snapshotOf(draft, today), [draft, today]);
  const removeBlankLines = () => Promise.all(draft.lines.filter(isBlank).map(({ id }) => remove(id)));
  return { draft, snapshot, edits, typed, spot, actions, removeBlankLines };
}

const isAbsentFrom = (stored: Draft) => (line: DocumentLine) => !stored.lines.some(({ id }) => id === line.id);
