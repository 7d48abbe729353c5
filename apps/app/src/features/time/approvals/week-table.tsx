import { awaitsDecision } from '@trades/domain/time/decide';
import { totalMinutes } from '@trades/domain/time/shift';
import { Avatar, type Column, Inline, Status, space, Table, Text } from '@trades/ui';
import { StyleSheet } from 'react-native';
import { joined, useFormat, useTexts } from '../../../platform/language';
import { EntryStatus } from '../entry-status';
import { texts as timeTexts } from '../texts';
import { WarningMarks } from '../warnings/warning-marks';
import { useProjectTitles, useShiftWords } from '../words';
import { DecisionButtons } from './decision-buttons';
import type { Line, LinesProps } from './lines';
import { texts } from './texts';

interface WeekTableProps extends LinesProps {
  selectedIds: ReadonlySet<string>;
  onSelect(entryIds: Set<string>): void;
}

export function WeekTable({ lines, warnings, empty, selectedIds, onSelect, onOpen, onReject }: WeekTableProps) {
  const t = useTexts(texts);
  const words = useShiftWords();
  const isTicked = (line: Line) => line.entries.every(({ id }) => selectedIds.has(id));

  // A person's box stands for all of their entries.
  function toggle(toggled: Line[]) {
    const next = new Set(selectedIds);
    for (const line of toggled) for (const { id } of line.entries) next[isTicked(line) ? 'delete' : 'add'](id);
    onSelect(next);
  }

  return (
    <Table
      label={t('approvals')}
      rows={lines}
      columns={useColumns({ lines, warnings, onReject })}
      empty={empty}
      onOpen={(line) => (line.entry ? onOpen(line.id) : toggle([line]))}
      selection={{
        ids: lines.filter(isTicked).map(({ id }) => id),
        onChange: (ids) => toggle(lines.filter((line) => ids.includes(line.id) !== isTicked(line))),
        labelOf: ({ person, entry }) => joined(person.name, entry && words.dayAndShift(entry)),
      }}
    />
  );
}

function useColumns({
  lines,
  warnings,
  onReject,
}: Pick<LinesProps, 'lines' | 'warnings' | 'onReject'>): Column<Line>[] {
  const t = useTexts(texts);
  const word = useTexts(timeTexts);
  const format = useFormat();
  const words = useShiftWords();
  const shown = lines.flatMap(({ entry }) => entry ?? []);
  const titleOf = useProjectTitles(shown);

  function personStatus({ person, entries }: Line) {
    const count = entries.filter(awaitsDecision).length;
    if (!person.active) return <Status tone="waiting" icon="warning" label={t('deactivated')} />;
    return count > 0 && <Text color="secondary">{t('waitingCount', { count })}</Text>;
  }

  function details({ id, entry, entries }: Line) {
    if (!entry)
      return (
        <Text color="secondary" numberOfLines={1}>
          {words.travel(entries)}
        </Text>
      );
    return (
      <Inline grow justify="between">
        <Text numberOfLines={1} style={styles.name}>
          {titleOf(entry)}
          {entry.note !== '' && <Text color="secondary">{` · ${entry.note}`}</Text>}
        </Text>
        <WarningMarks brief warnings={warnings.get(id)} />
      </Inline>
    );
  }

  return [
    {
      key: 'person',
      title: t('person'),
      width: space(44),
      cell: ({ person, entry }) =>
        entry ? (
          <Text numberOfLines={1} style={styles.belowName}>
            {words.day(entry)}
          </Text>
        ) : (
          <Inline grow>
            <Avatar name={person.name} />
            <Text strong numberOfLines={1} style={styles.name}>
              {person.name}
            </Text>
          </Inline>
        ),
      total: word('total'),
    },
    { key: 'project', title: word('project'), cell: details, total: words.travel(shown) },
    {
      key: 'times',
      title: word('times'),
      width: space(30),
      hideBelow: 760,
      numeric: true,
      cell: ({ entry }) =>
        entry && (
          <Text figures align="right">
            {words.span(entry)}
          </Text>
        ),
    },
    {
      key: 'break',
      title: t('break'),
      width: space(20),
      numeric: true,
      hideBelow: 900,
      cell: ({ entry }) => entry && (entry.breakMinutes > 0 ? t('minutes', { minutes: entry.breakMinutes }) : '–'),
    },
    {
      key: 'hours',
      title: word('hours'),
      width: space(24),
      numeric: true,
      cell: ({ entry, minutes }) => (
        <Text figures strong={!entry}>
          {entry?.endedAt === null ? '–' : format.duration(minutes)}
        </Text>
      ),
      total: format.duration(totalMinutes(shown)),
    },
    {
      key: 'status',
      title: word('status'),
      width: space(35),
      cell: (line) => (line.entry ? <EntryStatus entry={line.entry} /> : personStatus(line)),
    },
    {
      key: 'actions',
      title: t('actions'),
      hideTitle: true,
      width: space(20),
      hideBelow: 900,
      cell: ({ entry }) => entry && <DecisionButtons entry={entry} onReject={onReject} />,
    },
  ];
}

const styles = StyleSheet.create({ name: { flexShrink: 1 }, belowName: { flexShrink: 1, marginLeft: space(8) } });
