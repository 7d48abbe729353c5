import { isBlank } from '@trades/domain/invoicing/line';
import { hasPrice } from '@trades/domain/invoicing/totals';
import { WORDS } from '@trades/domain/invoicing/words';
import { unitLabel } from '@trades/domain/measurements/units';
import { Button, Columns, Dialog, Facts, ListRow, Select, Status } from '@trades/ui';
import { memo } from 'react';
import { DecimalField } from '../../../platform/forms';
import { SavedText } from '../../../platform/forms/saved-text';
import { useFormat, useLanguage, useTexts } from '../../../platform/language';
import { LineMenu, type LineProps, linePropsOf, useLineFields } from './line-fields';
import { texts } from './texts';
import type { Editing } from './use-editing';

export function LineList({ editing }: { editing: Editing }) {
  const lines = linePropsOf(editing);
  const open = lines.find(({ spot }) => spot);
  return (
    <>
      {lines.map((props) => (
        <LineRow key={props.line.id} {...props} />
      ))}
      {open && <LineSheet {...open} />}
    </>
  );
}

const LineRow = memo(function LineRow(props: LineProps) {
  const { line, position, total, typed, actions } = props;
  const t = useTexts(texts);
  const format = useFormat();
  const quantity = `${line.quantity ? format.quantity(line.quantity) : '–'} ${unitLabel(line.unit, useLanguage().language)}`;
  return (
    <ListRow
      title={line.description || t('line', { position })}
      subtitle={hasPrice(line) ? `${quantity} × ${line.price ? format.price(line.price) : '–'}` : undefined}
      value={total ? format.amount(total) : undefined}
      trailing={
        typed?.some(({ rowId, failure }) => rowId === line.id && failure) && (
          <Status tone="problem" label={t('check')} />
        )
      }
      after={<LineMenu {...props} />}
      onPress={() => actions.goTo({ rowId: line.id, field: 'description' })}
    />
  );
});

function LineSheet(props: LineProps) {
  const { line, position, total, typed, edits, actions } = props;
  const t = useTexts(texts);
  const format = useFormat();
  const labels = WORDS[useLanguage().language].columns;
  const fields = useLineFields(props);

  function close() {
    actions.goTo(undefined);
    void (isBlank(line) && !typed ? actions.remove(line.id) : edits.save());
  }

  return (
    <Dialog
      title={t('line', { position })}
      onClose={close}
      actions={<Button label={t('done')} variant="primary" onPress={close} />}
    >
      <SavedText {...fields.description} autoFocus={line.description === ''} />
      {hasPrice(line) && (
        <>
          <Columns always>
            <DecimalField {...fields.quantity} />
            <Select {...fields.unit} />
          </Columns>
          <Columns always>
            <DecimalField {...fields.price} />
            <Select {...fields.tax} />
          </Columns>
          <Facts figures facts={[{ label: labels.total, value: total ? format.money(total) : '–', strong: true }]} />
        </>
      )}
    </Dialog>
  );
}
