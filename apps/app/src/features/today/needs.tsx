import { mondayOf } from '@trades/domain/calendar/dates';
import { dateIn } from '@trades/domain/calendar/zone';
import { sum } from '@trades/domain/invoicing/totals';
import { timeEntry } from '@trades/domain/time/time-entry';
import { Icon, ListRow, Section } from '@trades/ui';
import type { ComponentProps } from 'react';
import { useCount, useRows } from '../../platform/database/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { useCompany } from '../../platform/session/device-context';
import { texts as absenceTexts } from '../absences/texts';
import { useWaitingAbsences } from '../absences/use-leave';
import { useAcceptanceNeeds } from '../acceptance/needs';
import { DeliveryStatus } from '../deliveries/delivery-status';
import { useStalledMail } from '../deliveries/stalled-mail';
import { useOverdueInvoices, useTroubledMail } from '../invoicing/list/attention';
import { documentPath } from '../invoicing/paths';
import { useReportNeeds } from '../reports/needs';
import { SomeRows } from '../shell/some-rows';
import { useUserNames } from '../team/names';
import { useReview } from '../time/approvals/review';
import { texts } from './texts';

const NAMES_MAX = 4;

type Need = ComponentProps<typeof ListRow> & { id: string };

function someOf(names: (string | undefined)[]): string {
  const distinct = [...new Set(names)];
  return distinct.slice(0, NAMES_MAX).join(', ') + (distinct.length > NAMES_MAX ? ', …' : '');
}

/** What waits for the office, each with a link to where it is put right. */
export function Needs({ hideEmpty }: { hideEmpty: boolean }) {
  const t = useTexts(texts);
  const ofTime = useTimeNeeds();
  const ofBilling = useBillingNeeds();
  const ofReports = useReportNeeds();
  const needs =
    ofReports && ofTime && ofBilling && [...ofTime, ...ofReports, ...ofBilling].filter((need) => need !== false);
  if (hideEmpty && !needs?.length) return null;
  return (
    <Section title={t('needs')} flush>
      <SomeRows rows={needs} none={t('noNeeds')}>
        {(need) => <ListRow {...need} />}
      </SomeRows>
    </Section>
  );
}

function useTimeNeeds(): (Need | false)[] | undefined {
  const t = useTexts(texts);
  const format = useFormat();
  const names = useUserNames();
  const { timeZone } = useCompany();
  const review = useReview();
  const word = useTexts(absenceTexts);
  const absences = useWaitingAbsences() ?? [];
  const count = useCount(timeEntry, { status: 'submitted' });
  const oldest = useRows(timeEntry, { where: { status: 'submitted' }, orderBy: { startedAt: 'asc' }, limit: 1 });
  if (!oldest || count === undefined) return undefined;

  const toReview = (id: 'corrections' | 'unended', icon: 'edit' | 'warning') =>
    review[id].length > 0 && {
      id,
      leading: <Icon name={icon} color="waiting" />,
      title: t(id, { count: review[id].length }),
      subtitle: someOf(review[id].map(({ userId }) => names.get(userId))),
      href: '/approvals?show=review',
    };
  const since = oldest[0] && dateIn(oldest[0].startedAt, timeZone);
  return [
    since !== undefined && {
      id: 'unapproved',
      leading: <Icon name="approve" color="waiting" />,
      title: t('unapproved', { count }),
      subtitle: t('oldest', { day: format.day(since) }),
      href: `/approvals?week=${mondayOf(since)}&show=waiting`,
    },
    toReview('corrections', 'edit'),
    toReview('unended', 'warning'),
    absences.length > 0 && {
      id: 'absences',
      leading: <Icon name="absence" color="waiting" />,
      title: word('waiting', { count: absences.length }),
      subtitle: someOf(absences.map(({ userId }) => names.get(userId))),
      href: '/approvals?show=absences',
    },
  ];
}

function useBillingNeeds(): (Need | false)[] | undefined {
  const t = useTexts(texts);
  const format = useFormat();
  const overdue = useOverdueInvoices();
  const troubled = useTroubledMail();
  const signed = useAcceptanceNeeds();
  const stalled = useStalledMail();
  if (!overdue || !troubled || !signed || !stalled) return undefined;
  return [
    ...signed,
    ...stalled,
    overdue.length > 0 && {
      id: 'overdue',
      leading: <Icon name="invoice" color="problem" />,
      title: t('overdue', { count: overdue.length }),
      subtitle: someOf(overdue.map(({ customerName }) => customerName)),
      value: format.money(sum(overdue.map(({ balance }) => balance ?? 0)).toFixed()),
      href: '/invoices?state=overdue',
    },
    ...troubled.map(({ id, number, customerName, delivery }) => ({
      id,
      leading: <Icon name="mail" />,
      title: t('mail', { number: number ?? '' }),
      subtitle: customerName,
      trailing: delivery && <DeliveryStatus state={delivery.state} />,
      href: documentPath(id),
    })),
  ];
}
