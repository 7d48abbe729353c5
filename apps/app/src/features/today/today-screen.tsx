import { assignment } from '@trades/domain/planning/assignment';
import { project } from '@trades/domain/projects/project';
import { isAdmin } from '@trades/kernel';
import { ListRow, Screen, Section, Text } from '@trades/ui';
import { useRows } from '../../platform/database/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { useActor } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { texts } from './texts';

export function TodayScreen() {
  const t = useTexts(texts);
  const actor = useActor();
  const date = useToday();
  const planned = useRows(assignment, { where: { date, userId: isAdmin(actor) ? undefined : actor.userId } }) ?? [];
  const sites = useRows(project, { where: { id: { in: planned.map(({ projectId }) => projectId) } } }) ?? [];
  return (
    <Screen title={t('today')} subtitle={useFormat().day(date)}>
      <Section title={t('plan')} flush={sites.length > 0}>
        {sites.map(({ id, title, siteAddress }) => (
          <ListRow key={id} title={title} subtitle={siteAddress} />
        ))}
        {sites.length === 0 && <Text color="secondary">{t('noPlan')}</Text>}
      </Section>
    </Screen>
  );
}
