import { addressLine } from '@trades/domain/customers/address';
import type { Customer } from '@trades/domain/customers/customer';
import { PROJECT_STATUSES, type Project, project } from '@trades/domain/projects/project';
import { Columns } from '@trades/ui';
import { useState } from 'react';
import { type Fix, FormChips, FormDate, FormDialog, FormSelect, FormText, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { CustomerDialog } from '../customers/customer-dialog';
import { useCustomerOptions } from '../customers/options';
import { texts } from './texts';

const schema = project.schema.omit({ id: true, vobRule: true });

interface ProjectDialogProps {
  /** The project to edit. Without one, a new one is made. */
  project?: Project;
  /** Whom a new project is for. */
  customer?: Customer;
  fix?: Fix;
  onSaved?(id: string): void;
  onClose(): void;
}

export function ProjectDialog({ project: stored, customer, fix, onSaved, onClose }: ProjectDialogProps) {
  const t = useTexts(texts);
  const device = useDevice();
  const [newCustomerName, setNewCustomerName] = useState<string>();
  const form = useForm({
    schema,
    values: stored ?? {
      ...project.initial,
      title: '',
      customerId: customer?.id ?? null,
      siteAddress: customer ? addressLine(customer) : '',
    },
    draft: `project/${stored?.id ?? `new/${customer?.id ?? ''}`}`,
    fix,
    async onSubmit(values, changed) {
      if (stored) await device.patch(project, stored.id, changed);
      const id = stored?.id ?? (await device.create(project, values));
      onClose();
      onSaved?.(id);
    },
  });
  const customerId = form.watch('customerId');
  const customers = useCustomerOptions(customerId);
  const addressOf = (id: string | null) => customers.find(({ value }) => value === id)?.detail ?? '';
  const site = form.watch('siteAddress');
  const isAtCustomer = !site || site === addressOf(customerId);

  function offerSite(address: string) {
    if (isAtCustomer) form.set('siteAddress', address);
  }

  return (
    <FormDialog form={form} title={t(stored ? 'edit' : 'new')} onClose={onClose}>
      <FormSelect
        form={form}
        name="customerId"
        label={t('customer')}
        options={customers}
        create={{ label: t('newCustomer'), onPress: setNewCustomerName }}
        onPick={(id) => offerSite(addressOf(id))}
      />
      <FormText form={form} name="title" label={t('title')} />
      <FormText
        form={form}
        name="siteAddress"
        label={t('siteAddress')}
        hint={site && isAtCustomer ? t('siteFromCustomer') : undefined}
      />
      <FormText form={form} name="description" label={t('description')} hint={t('descriptionHint')} multiline />
      <FormChips
        form={form}
        name="status"
        label={t('status')}
        options={PROJECT_STATUSES.map((value) => ({ value, label: t(value) }))}
      />
      <Columns>
        <FormDate form={form} name="startDate" label={t('startDate')} />
        <FormDate form={form} name="endDate" label={t('endDate')} />
      </Columns>
      {newCustomerName !== undefined && (
        <CustomerDialog
          name={newCustomerName}
          onSaved={(id, values) => {
            form.set('customerId', id);
            offerSite(addressLine(values));
          }}
          onClose={() => setNewCustomerName(undefined)}
        />
      )}
    </FormDialog>
  );
}
