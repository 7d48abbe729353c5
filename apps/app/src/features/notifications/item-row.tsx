import { absence } from '@trades/domain/absences/absence';
import { dateIn } from '@trades/domain/calendar/zone';
import { HEADLINES, type Occasion } from '@trades/domain/notifications/message';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { Icon, Inline, ListRow, makeStyles, space, Text } from '@trades/ui';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useRow } from '../../platform/database/hooks';
import { joined, useFormat, useLanguage, useTexts } from '../../platform/language';
import { useCompany } from '../../platform/session/device-context';
import { datesOf, destinationOf } from './destination';
import { texts } from './texts';
import type { Item } from './use-inbox';

const ICONS: Record<Occasion, ComponentProps<typeof Icon>> = {
  assignment: { name: 'calendar' },
  task: { name: 'task' },
  hoursApproved: { name: 'done', color: 'done' },
  hoursRejected: { name: 'rejected', color: 'problem' },
  correctionAccepted: { name: 'done', color: 'done' },
  correctionDeclined: { name: 'rejected', color: 'problem' },
  absenceApproved: { name: 'done', color: 'done' },
  absenceRejected: { name: 'rejected', color: 'problem' },
  message: { name: 'chat' },
  clock: { name: 'warning', color: 'waiting' },
};

export function ItemRow({ item, today, onOpen }: { item: Item; today: string; onOpen(): void }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const format = useFormat();
  const { language } = useLanguage();
  const day = dateIn(item.madeAt, useCompany().timeZone);
  const subtitle = joined(useDetail(item), useRow(project, item.projectId)?.title);
  return (
    <ListRow
      leading={<Icon {...ICONS[item.kind]} />}
      title={item.kind === 'message' ? t('messages', item) : HEADLINES[item.kind][language]}
      subtitle={subtitle}
      trailing={
        <Inline>
          <Text variant="small" color={item.read ? 'secondary' : 'action'} figures>
            {day === today ? format.time(item.madeAt) : format.day(day)}
          </Text>
          {!item.read && <View accessible role="img" aria-label={t('new')} style={styles.dot} />}
        </Inline>
      }
      href={destinationOf(item)}
      onPress={onOpen}
    />
  );
}

function useDetail(item: Item): string | undefined {
  const t = useTexts(texts);
  const format = useFormat();
  const onlyId = 'subjects' in item && item.subjects.length === 1 ? item.subjects[0]?.id : null;
  const onlyTask = useRow(task, item.kind === 'task' ? onlyId : null);
  const onlyAbsence = useRow(absence, item.kind.startsWith('absence') ? onlyId : null);
  if (item.kind === 'message') return undefined;
  if (item.kind === 'clock') return t('since', { start: format.dateTime(item.since) });
  const count = item.subjects.length;
  if (item.kind === 'task') return onlyTask?.title ?? t('tasks', { count });

  const dates = onlyAbsence ? [onlyAbsence.from, onlyAbsence.to] : datesOf(item);
  const range = [...new Set([...dates.slice(0, 1), ...dates.slice(-1)])].map(format.day).join(' – ');
  return joined(count > 1 && t(item.kind === 'assignment' ? 'days' : 'entries', { count }), range);
}

const useStyles = makeStyles(({ color }) => ({
  dot: { width: space(2.5), height: space(2.5), borderRadius: space(2.5), backgroundColor: color.action },
}));
