import { addressLine } from '@trades/domain/customers/address';
import { type Customer, customer } from '@trades/domain/customers/customer';
import { countryName } from '@trades/domain/locale/country-name';
import { Button, Facts, Link, Menu, Notice, Screen } from '@trades/ui';
import { useRow } from '../../platform/database/hooks';
import { useAction, useDeletion, useFormDialog } from '../../platform/forms';
import { LANGUAGE_OPTIONS, useLanguage, useTexts } from '../../platform/language';
import { mailHref, mapHref, phoneHref } from '../../platform/navigation/outside-links';
import { useCompany, useDevice } from '../../platform/session/device-context';
import { DocumentList } from '../invoicing/list/document-list';
import { CustomerProjects } from '../projects/customer-projects';
import { MissingRecordScreen } from '../shell/dead-ends';
import { CustomerDialog } from './customer-dialog';
import { texts } from './texts';

export function CustomerPage({ id, listHref }: { id: string; listHref: string }) {
  const t = useTexts(texts);
  const row = useRow(customer, id);
  if (row === undefined) return null;
  if (row) return <FoundCustomer row={row} listHref={listHref} />;
  return <MissingRecordScreen kind={t('customer')} title={t('missing')} text={t('missingText')} back={listHref} />;
}

function FoundCustomer({ row, listHref }: { row: Customer; listHref: string }) {
  const t = useTexts(texts);
  const device = useDevice();
  const act = useAction();
  const editing = useFormDialog(customer, 'patch');
  const { id, name, number, kind, archived } = row;
  const archive = () => device.patch(customer, id, { archived: true });
  const restore = () => device.patch(customer, id, { archived: false });
  const deletion = useDeletion(customer, id, {
    restore,
    listHref,
    words: {
      question: t('deleteTitle', { name }),
      warning: t('deleteText'),
      confirm: t('delete'),
      deleted: t('wasDeleted'),
      archived: t('keptForHistory'),
    },
  });

  const actions = (
    <>
      <Button label={t('edit')} icon="edit" iconOnly onPress={editing.open} />
      {!archived && (
        <Menu
          items={[
            {
              label: t('archive'),
              icon: 'archive',
              onPress: () => act(archive, { done: t('wasArchived'), undo: restore }),
            },
            { label: t('delete'), icon: 'delete', danger: true, onPress: deletion.start },
          ]}
        />
      )}
    </>
  );
  return (
    <Screen
      title={name}
      subtitle={`${t(`kind.${kind}`)} · ${number === null ? t('unnumbered') : t('numbered', { number })}`}
      back={listHref}
      actions={actions}
    >
      {archived && (
        <Notice
          tone="neutral"
          icon="archive"
          text={t('isArchived')}
          action={<Button label={t('restore')} onPress={() => act(restore, { done: t('wasRestored') })} />}
        />
      )}
      <CustomerFacts row={row} />
      <CustomerProjects customer={row} />
      <DocumentList customerId={id} />
      {editing.shown && <CustomerDialog customer={row} {...editing.shown} />}
      {deletion.dialog}
    </Screen>
  );
}

function CustomerFacts({ row }: { row: Customer }) {
  const t = useTexts(texts);
  const { language } = useLanguage();
  const { phone, email, paymentDays } = row;
  const abroad = row.country !== useCompany().country && countryName(row.country, language);
  const address = [addressLine(row), abroad].filter(Boolean).join(', ');
  return (
    <Facts
      facts={[
        { label: t('contactName'), value: row.contactName },
        { label: t('address'), value: address && <Link label={address} icon="place" href={mapHref(address)} /> },
        { label: t('phone'), value: phone && <Link label={phone} icon="phone" href={phoneHref(phone)} /> },
        { label: t('email'), value: email && <Link label={email} icon="mail" href={mailHref(email)} /> },
        { label: t('channel'), value: t(`channel.${row.channel}`) },
        { label: t('language'), value: LANGUAGE_OPTIONS.find(({ value }) => value === row.language)?.label },
        { label: t('paymentDays'), value: paymentDays !== null && t('days', { count: paymentDays }) },
        { label: t('vatId'), value: row.vatId },
        { label: t('buyerReference'), value: row.buyerReference },
        { label: t('notes'), value: row.notes },
      ]}
    />
  );
}
