import { sortKeyAfter } from '@trades/domain/invoicing/line';
import { WORDS } from '@trades/domain/invoicing/words';
import { unitLabel, unitsFor } from '@trades/domain/measurements/units';
import type { Sources } from '@trades/domain/reports/content';
import { ITEMS_MAX, partOf, type ReportItem, reportItem } from '@trades/domain/reports/report';
import { Button, Columns, Inline, Select, Stack, useTheme } from '@trades/ui';
import { useState } from 'react';
import { DecimalField, useAction } from '../../platform/forms';
import { type Edits, withEdits } from '../../platform/forms/edits';
import { SavedText } from '../../platform/forms/saved-text';
import { useBind, useTyped } from '../../platform/forms/use-edits';
import { useLanguage, useTexts } from '../../platform/language';
import { useCompany, useDevice } from '../../platform/session/device-context';
import { texts } from './texts';

export function ItemFields({ sources: { report, items }, edits }: { sources: Sources; edits: Edits }) {
  const t = useTexts(texts);
  const act = useAction();
  const device = useDevice();
  const { trades } = useCompany();
  const { isOffice } = useTheme();
  const [newId, setNewId] = useState<string>();

  function add() {
    const id = device.newId();
    setNewId(id);
    return act(() =>
      device.create(reportItem, { ...partOf(report), sortKey: sortKeyAfter(items), unit: unitsFor(trades)[0] }, id),
    );
  }

  const hasRoom = items.length < ITEMS_MAX;
  return (
    <Stack gap={isOffice ? 2 : 5}>
      {items.map((item, index) => (
        <Item
          key={item.id}
          item={item}
          number={index + 1}
          edits={edits}
          isNew={item.id === newId}
          onSubmit={hasRoom && index === items.length - 1 ? add : undefined}
        />
      ))}
      {hasRoom && (
        <Stack align={isOffice ? 'start' : undefined}>
          <Button label={t('addItem')} icon="add" onPress={add} />
        </Stack>
      )}
    </Stack>
  );
}

interface ItemProps {
  item: ReportItem;
  number: number;
  edits: Edits;
  isNew: boolean;
  onSubmit?(): unknown;
}

function Item({ item, number, edits, isNew, onSubmit }: ItemProps) {
  const t = useTexts(texts);
  const act = useAction();
  const device = useDevice();
  const { trades } = useCompany();
  const { language } = useLanguage();
  const { isOffice } = useTheme();
  const typed = useTyped(edits);
  const bind = useBind(reportItem, item, edits, typed);
  const labels = WORDS[language].columns;
  const hideLabel = isOffice && number > 1;
  const shared = { hideLabel, onSubmit: isOffice ? onSubmit : undefined };

  async function remove() {
    const { id, ...values } = reportItem.schema.parse(withEdits(reportItem, item, typed));
    edits.forget(({ rowId }) => rowId === id);
    await act(() => device.delete(reportItem, id), {
      done: t('itemDeleted'),
      undo: () => device.create(reportItem, values, id),
    });
  }

  return (
    <Stack role="group" aria-label={t('item', { number })}>
      <Columns gap={2} shares={[3, 2]}>
        <SavedText {...bind('description')} {...shared} label={labels.description} autoFocus={isNew} />
        <Inline align="start">
          <Stack grow>
            <DecimalField {...bind('quantity')} {...shared} label={labels.quantity} />
          </Stack>
          <Inline align="end" gap={1} style={{ flex: 1.6 }}>
            <Stack grow>
              <Select
                label={labels.unit}
                hideLabel={hideLabel}
                value={bind('unit').value}
                options={unitsFor(trades).map((value) => ({ value, label: unitLabel(value, language) }))}
                onChange={(unit) => edits.pick(item.id, { unit })}
              />
            </Stack>
            <Button label={t('deleteItem', { number })} icon="delete" iconOnly onPress={remove} />
          </Inline>
        </Inline>
      </Columns>
    </Stack>
  );
}
