import { type DocumentLine, documentLine } from '@trades/domain/invoicing/line';
import { taxChoices, taxKey } from '@trades/domain/invoicing/tax';
import { taxLabel } from '@trades/domain/invoicing/tax-words';
import { WORDS } from '@trades/domain/invoicing/words';
import { unitLabel, unitsFor } from '@trades/domain/measurements/units';
import { Menu } from '@trades/ui';
import type { Edit, Edits } from '../../../platform/forms/edits';
import { useBind } from '../../../platform/forms/use-edits';
import { useFormat, useLanguage, useTexts } from '../../../platform/language';
import { useCompany } from '../../../platform/session/device-context';
import { texts } from './texts';
import type { Editing, LineActions, Spot } from './use-editing';

export interface LineProps {
  line: DocumentLine;
  position: string;
  total: string | null;
  /** The day whose VAT rates are on offer. */
  taxDate: string;
  edits: Edits;
  actions: LineActions;
  /** These two are absent unless they concern this line, which spares the others a redraw. */
  typed?: readonly Edit[];
  spot?: Spot;
}

export function linePropsOf({ draft, snapshot, edits, actions, typed, spot }: Editing): LineProps[] {
  return draft.lines.map((line, index) => ({
    line,
    position: snapshot.lines[index]?.position ?? '',
    total: snapshot.totals.lineTotals[index] ?? null,
    taxDate: snapshot.supplyTo ?? snapshot.supplyFrom ?? snapshot.issueDate,
    edits,
    actions,
    typed: typed.some(({ rowId }) => rowId === line.id) ? typed : undefined,
    spot: spot?.rowId === line.id ? spot : undefined,
  }));
}

/** The props of a line's fields, for the grid and the sheet alike. */
export function useLineFields({ line, taxDate, edits, typed }: LineProps) {
  const { language } = useLanguage();
  const format = useFormat();
  const company = useCompany();
  const bind = useBind(documentLine, line, edits, typed);
  const labels = WORDS[language].columns;
  // The line's own tax may be one that the company no longer offers.
  const own = { taxCategory: line.taxCategory, taxPercent: line.taxPercent };
  const taxes = new Map([...taxChoices(company, taxDate), own].map((tax) => [taxKey(tax), tax]));
  return {
    description: { ...bind('description'), label: labels.description, multiline: true },
    quantity: { ...bind('quantity'), label: labels.quantity },
    price: { ...bind('price'), label: labels.price, places: 2, signed: true },
    unit: {
      label: labels.unit,
      value: line.unit as string,
      options: unitsFor(company.trades).map((value) => ({ value, label: unitLabel(value, language) })),
      onChange: (unit: string) => edits.pick(line.id, { unit }),
    },
    tax: {
      label: labels.tax,
      value: taxKey(line),
      options: [...taxes].map(([value, tax]) => ({
        value,
        label: taxLabel(company, tax, language, format),
        short: tax.taxCategory === 'AE' ? 'RC' : format.percent(tax.taxPercent),
      })),
      onChange: (key: string) => edits.pick(line.id, taxes.get(key) ?? own),
    },
  };
}

export function LineMenu({ line: { id }, position, actions }: LineProps) {
  const t = useTexts(texts);
  return (
    <Menu
      label={t('lineActions', { position })}
      items={[
        { label: t('moveUp'), icon: 'arrowUp', onPress: () => actions.move(id, -1) },
        { label: t('moveDown'), icon: 'arrowDown', onPress: () => actions.move(id, 1) },
        { label: t('deleteLine'), icon: 'delete', danger: true, onPress: () => actions.remove(id) },
      ]}
    />
  );
}
