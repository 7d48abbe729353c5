import { document } from '@trades/domain/invoicing/document';
import { documentLine } from '@trades/domain/invoicing/line';
import { newLine } from '@trades/domain/invoicing/new-line';
import type { Project } from '@trades/domain/projects/project';
import { useTheme } from '@trades/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormDialog, FormSelect, useForm } from '../../../platform/forms';
import { useTexts } from '../../../platform/language';
import { useCompany, useDevice } from '../../../platform/session/device-context';
import { useToday } from '../../../platform/session/use-today';
import { CustomerDialog } from '../../customers/customer-dialog';
import { useCustomerOptions } from '../../customers/options';
import { documentPath, type ListKind } from '../paths';
import { texts } from '../texts';
import { useProjectsOf } from '../use-projects-of';

const schema = document.schema.pick({ customerId: true, projectId: true });

/** Creates a draft and opens it. The office's grid gets a first line to type into. */
export function useStartDraft() {
  const device = useDevice();
  const company = useCompany();
  const today = useToday();
  const { isOffice } = useTheme();
  return async (kind: ListKind, customerId: string, project?: Project | null) => {
    const about = project && { projectId: project.id, title: project.title };
    const id = await device.create(document, { kind, customerId, ...about });
    const empty = { document: { ...document.initial, id, kind, customerId }, lines: [], company };
    if (isOffice) await device.create(documentLine, newLine(empty, today));
    router.push(documentPath(id));
  };
}

export function NewDocumentDialog({ kind, onClose }: { kind: ListKind; onClose(): void }) {
  const t = useTexts(texts);
  const startDraft = useStartDraft();
  const customers = useCustomerOptions();
  const [newName, setNewName] = useState<string>();
  const form = useForm({
    schema,
    values: { customerId: null, projectId: null },
    draft: false,
    async onSubmit({ customerId, projectId }): Promise<void> {
      await startDraft(
        kind,
        customerId,
        projects.find(({ id }) => id === projectId),
      );
      onClose();
    },
  });
  const { projects, options } = useProjectsOf(form.watch('customerId'));

  function choose(customerId: string) {
    form.set('customerId', customerId);
    form.set('projectId', null);
  }

  return (
    <FormDialog form={form} title={t(`new.${kind}`)} submitLabel={t('createDraft')} onClose={onClose}>
      <FormSelect
        form={form}
        name="customerId"
        label={t('customer')}
        options={customers}
        onPick={choose}
        create={{ label: t('newCustomer'), onPress: setNewName }}
      />
      <FormSelect form={form} name="projectId" label={t('project')} options={options} />
      {newName !== undefined && (
        <CustomerDialog name={newName} onSaved={choose} onClose={() => setNewName(undefined)} />
      )}
    </FormDialog>
  );
}
