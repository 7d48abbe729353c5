import { document } from '@trades/domain/invoicing/document';
import { usualTermDays } from '@trades/domain/invoicing/draft';
import { Columns, Select, Stack } from '@trades/ui';
import { useState } from 'react';
import { DateField, DecimalField } from '../../../platform/forms';
import { SavedText } from '../../../platform/forms/saved-text';
import { isDecimal } from '../../../platform/forms/spelled-fields';
import { useBind } from '../../../platform/forms/use-edits';
import { useTexts } from '../../../platform/language';
import { CustomerDialog } from '../../customers/customer-dialog';
import { useCustomerOptions } from '../../customers/options';
import { listKindOf } from '../paths';
import { texts as sharedTexts } from '../texts';
import { useProjectsOf } from '../use-projects-of';
import { texts } from './texts';
import type { Editing } from './use-editing';
import { useFocusAt } from './use-focus-at';

export function HeadFields({ editing: { draft, edits, typed, spot } }: { editing: Editing }) {
  const t = useTexts(texts);
  const shared = useTexts(sharedTexts);
  const { id, kind, customerId, projectId } = draft.document;
  const bind = useBind(document, draft.document, edits, typed);
  const refOf = useFocusAt(spot?.rowId === id ? spot : undefined);
  const customers = useCustomerOptions(customerId);
  const projects = useProjectsOf(customerId).options;
  const [newName, setNewName] = useState<string>();
  const termDays = bind('termDays');

  function chooseCustomer(chosenId: string) {
    if (chosenId !== customerId) edits.pick(id, { customerId: chosenId, projectId: null });
  }

  return (
    <Stack>
      <Columns>
        <Select
          label={shared('customer')}
          options={customers}
          value={customerId}
          onChange={chooseCustomer}
          create={{ label: shared('newCustomer'), onPress: setNewName }}
        />
        <Select
          label={shared('project')}
          options={projects}
          value={projectId}
          onChange={(chosenId) => edits.pick(id, { projectId: chosenId })}
        />
      </Columns>
      <SavedText {...bind('title')} ref={refOf('title')} label={shared('title')} />
      <Columns>
        <DateField {...bind('supplyFrom')} ref={refOf('supplyFrom')} label={t('supplyFrom')} onCommit={edits.save} />
        <DateField {...bind('supplyTo')} ref={refOf('supplyTo')} label={t('supplyTo')} onCommit={edits.save} />
        <DecimalField
          {...termDays}
          ref={refOf('termDays')}
          label={t(`term.${listKindOf(kind)}`)}
          inputMode="numeric"
          suffix={t('days')}
          placeholder={String(usualTermDays(kind, draft))}
          value={termDays.value?.toString() ?? null}
          onChange={(text) => termDays.onChange(text !== null && isDecimal(text) ? Number(text) : text)}
        />
      </Columns>
      <SavedText {...bind('intro')} ref={refOf('intro')} label={t('intro')} multiline />
      {newName !== undefined && (
        <CustomerDialog name={newName} onSaved={chooseCustomer} onClose={() => setNewName(undefined)} />
      )}
    </Stack>
  );
}

export function NotesField({ editing: { draft, edits, typed, spot } }: { editing: Editing }) {
  const bind = useBind(document, draft.document, edits, typed);
  return <SavedText {...bind('notes')} ref={useFocusAt(spot)('notes')} label={useTexts(texts)('notes')} multiline />;
}
