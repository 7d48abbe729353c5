import type { Customer } from '@trades/domain/customers/customer';
import type { Project } from '@trades/domain/projects/project';
import { isAdmin } from '@trades/kernel';
import { Button, Facts, Inline, Link, Stack, Text, useTheme } from '@trades/ui';
import { useState } from 'react';
import { joined, useFormat, useTexts } from '../../platform/language';
import { mapHref, phoneHref } from '../../platform/navigation/outside-links';
import { useActor } from '../../platform/session/device-context';
import { ProjectStatus } from './project-row';
import { SiteButtons } from './site-buttons';
import { texts } from './texts';

const FOLDED_LINES = 3;
const UNFOLDED_LENGTH_MAX = 280;

export function ProjectSummary({ row, customer }: { row: Project; customer?: Customer | null }) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const forOffice = isAdmin(useActor());
  const period = usePeriod(row);
  const { siteAddress: site, description } = row;
  const phone = customer?.phone;

  const names = joined(customer?.name, customer?.contactName);
  const client = forOffice ? <Link label={names} href={`/customers/${row.customerId}`} /> : <Text>{names}</Text>;
  const status = <ProjectStatus status={row.status} />;
  const scope = description !== '' && <ScopeOfWork text={description} />;

  if (isOffice) {
    return (
      <Facts
        facts={[
          { label: t('status'), value: status },
          { label: t('customer'), value: client },
          { label: t('phone'), value: phone && <Link label={phone} icon="phone" href={phoneHref(phone)} /> },
          { label: t('siteAddress'), value: site && <Link label={site} icon="place" href={mapHref(site)} /> },
          { label: t('period'), value: period },
          { label: t('description'), value: scope },
        ]}
      />
    );
  }
  return (
    <Stack gap={3}>
      <Inline wrap>
        {status}
        <Text variant="small" color="secondary">
          {period}
        </Text>
      </Inline>
      <Stack gap={0}>
        {client}
        <Text color="secondary" selectable>
          {site}
        </Text>
      </Stack>
      <SiteButtons address={site} phone={phone} />
      {scope}
    </Stack>
  );
}

function usePeriod({ startDate, endDate }: Project): string | null {
  const t = useTexts(texts);
  const { date, dateRange } = useFormat();
  if (!startDate) return endDate && t('until', { date: date(endDate) });
  return endDate ? dateRange(startDate, endDate) : t('from', { date: date(startDate) });
}

function ScopeOfWork({ text }: { text: string }) {
  const t = useTexts(texts);
  const [unfolded, setUnfolded] = useState(false);
  const isLong = text.length > UNFOLDED_LENGTH_MAX || text.split('\n').length > FOLDED_LINES;
  return (
    <Stack gap={1} align="start">
      <Text selectable numberOfLines={isLong && !unfolded ? FOLDED_LINES : undefined}>
        {text}
      </Text>
      {isLong && (
        <Button
          label={t(unfolded ? 'readLess' : 'readAll')}
          variant="quiet"
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Stack>
  );
}
