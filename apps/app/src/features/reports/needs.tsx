import { delivery, latestDelivery, TROUBLED } from '@trades/domain/deliveries/delivery';
import { project } from '@trades/domain/projects/project';
import { report } from '@trades/domain/reports/report';
import { Icon } from '@trades/ui';
import { useRead } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';
import { useFormat, useTexts } from '../../platform/language';
import { DeliveryStatus } from '../deliveries/delivery-status';
import { reportPath } from './paths';
import { texts } from './texts';

async function readNeeds(store: Store) {
  const where = { status: { in: ['pending_ai', 'ai_failed'] }, archived: false } as const;
  const [oldest] = await store.select(report, { where, orderBy: { date: 'asc' }, limit: 1 });
  const [site] = await store.select(project, { where: { id: oldest?.projectId ?? '' } });

  const mailed = [];
  for (const { id, reportId, state } of await store.select(delivery, { where: { state: { in: TROUBLED } } })) {
    const [row] = reportId ? await store.select(report, { where: { id: reportId, archived: false } }) : [];
    if (row && latestDelivery(await store.select(delivery, { where: { reportId } }))?.id === id)
      mailed.push({ row, state });
  }
  return { oldest, site, count: await store.count(report, where), mailed };
}

/** For the office's Today: recordings that nobody has written up, and reports whose mail is in trouble. */
export function useReportNeeds() {
  const t = useTexts(texts);
  const format = useFormat();
  const read = useRead([report, project, delivery], ['report needs'], readNeeds);
  if (!read) return undefined;
  const { oldest, site, count, mailed } = read;
  return [
    oldest !== undefined && {
      id: 'toWriteUp',
      leading: <Icon name="microphone" color="waiting" />,
      title: t('toWriteUp', { count }),
      subtitle: `${format.day(oldest.date)} · ${site?.title ?? ''}${count > 1 ? ', …' : ''}`,
      href: reportPath(oldest.id),
    },
    ...mailed.map(({ row, state }) => ({
      id: row.id,
      leading: <Icon name="mail" />,
      title: t('mailOf', { date: format.date(row.date) }),
      trailing: <DeliveryStatus state={state} />,
      href: reportPath(row.id),
    })),
  ];
}
