import { customer } from '@trades/domain/customers/customer';
import { document } from '@trades/domain/invoicing/document';
import { sellerGaps } from '@trades/domain/invoicing/gaps';
import { project } from '@trades/domain/projects/project';
import { invitation } from '@trades/domain/team/invitation';
import { user } from '@trades/domain/team/user';
import { Icon, ListRow, Section, Status, Text } from '@trades/ui';
import { useCount } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import { useCompany, useSyncState } from '../../platform/session/device-context';
import { texts } from './texts';

/** A firm is new until it has written a document. Absent for the instant of the first read. */
export function useIsNewFirm(): boolean | undefined {
  const { download } = useSyncState();
  const documents = useCount(document);
  return documents === undefined ? undefined : documents === 0 && !download;
}

export function FirstSteps() {
  const t = useTexts(texts);
  const company = useCompany();
  const people = (useCount(user) ?? 0) + (useCount(invitation) ?? 0);
  const steps = [
    { name: 'company', icon: 'company', href: '/company', done: sellerGaps(company, 'invoice').length === 0 },
    { name: 'mail', icon: 'mail', href: '/company?tab=mail', done: company.mailReady },
    { name: 'team', icon: 'team', href: '/team', done: people > 1 },
    { name: 'customer', icon: 'customer', href: '/customers', done: useCount(customer) },
    { name: 'project', icon: 'project', href: '/projects', done: useCount(project) },
    { name: 'document', icon: 'quote', href: '/quotes', done: false },
  ] as const;
  const progress = t('stepsDone', { done: steps.filter(({ done }) => done).length, total: steps.length });
  return (
    <Section title={t('firstSteps')} action={<Text color="secondary">{progress}</Text>} flush>
      {steps.map(({ name, icon, href, done }) => (
        <ListRow
          key={name}
          leading={<Icon name={icon} />}
          title={t(`step.${name}`)}
          subtitle={t(`why.${name}`)}
          trailing={done ? <Status tone="done" label={t('done')} /> : undefined}
          href={href}
        />
      ))}
    </Section>
  );
}
