import { customer } from '@trades/domain/customers/customer';
import { assignment } from '@trades/domain/planning/assignment';
import { project } from '@trades/domain/projects/project';
import { ListRow, Section, Stack, Text } from '@trades/ui';
import { useCount, useRead, useRow, useRows } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useActor } from '../../platform/session/device-context';
import { SiteButtons } from '../projects/site-buttons';
import { SomeRows } from '../shell/some-rows';
import { useUserNames } from '../team/names';
import { texts } from './texts';

async function readSites(store: Store, date: string) {
  const planned = await store.select(assignment, { where: { date }, orderBy: { id: 'asc' } });
  const id = { in: planned.map(({ projectId }) => projectId) };
  const projects = await store.select(project, { where: { id }, orderBy: { title: 'asc' } });
  return projects.map((row) => ({ ...row, crew: planned.filter(({ projectId }) => projectId === row.id) }));
}

type Site = Awaited<ReturnType<typeof readSites>>[number];

/** The projects that somebody is planned on for one day, each with its crew. */
const useSites = (date: string) => useRead([assignment, project], ['sites', date], (store) => readSites(store, date));

export function FirmPlan({ today }: { today: string }) {
  const t = useTexts(texts);
  const names = useUserNames();
  return (
    <Section title={t('plan')} flush>
      <SomeRows rows={useSites(today)} none={t('noPlan')}>
        {({ id, title, crew }) => (
          <ListRow
            title={title}
            subtitle={crew.map(({ userId }) => names.get(userId)).join(', ')}
            href={`/projects/${id}?tab=crew`}
          />
        )}
      </SomeRows>
    </Section>
  );
}

function useOwnSites(date: string) {
  const { userId } = useActor();
  return useSites(date)?.filter(({ crew }) => crew.some((each) => each.userId === userId));
}

export function OwnPlan({ today }: { today: string }) {
  const t = useTexts(texts);
  const none = t(useCount(project) === 0 ? 'noAssignments' : 'noOwnPlan');
  return (
    <Section title={t('plan')} flush>
      <SomeRows rows={useOwnSites(today)} none={none}>
        {(site) => <OwnSite site={site} />}
      </SomeRows>
    </Section>
  );
}

/** Where to go on the next day that is planned. */
export function NextPlan({ today }: { today: string }) {
  const t = useTexts(texts);
  const format = useFormat();
  const where = { userId: useActor().userId, date: { gt: today } };
  const date = useRows(assignment, { where, orderBy: { date: 'asc' }, limit: 1 })?.[0]?.date;
  const sites = useOwnSites(date ?? today);
  if (!date) return null;
  return (
    <Section title={t('next', { day: format.day(date) })} flush>
      <SomeRows rows={sites}>{siteRow}</SomeRows>
    </Section>
  );
}

const siteRow = ({ id, title, siteAddress }: Site) => (
  <ListRow title={title} subtitle={siteAddress} href={`/projects/${id}`} />
);

function OwnSite({ site }: { site: Site }) {
  const t = useTexts(texts);
  const { userId } = useActor();
  const names = useUserNames();
  const phone = useRow(customer, site.customerId)?.phone;
  const colleagues = site.crew.filter((each) => each.userId !== userId).map((each) => names.get(each.userId));
  const briefing = joined(
    site.crew.find((each) => each.userId === userId)?.note,
    colleagues.length > 0 && t('with', { names: colleagues.join(', ') }),
  );
  return (
    <Stack gap={3}>
      {siteRow(site)}
      {briefing ? <Text>{briefing}</Text> : null}
      <SiteButtons address={site.siteAddress} phone={phone} />
    </Stack>
  );
}
