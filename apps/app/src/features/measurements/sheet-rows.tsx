import { measurementRow } from '@trades/domain/measurements/measurement';
import { addRows, arrangeRows, moved } from '@trades/domain/measurements/rows';
import type { Group, MeasuredRow, Sheet } from '@trades/domain/measurements/sheet';
import {
  EmptyState,
  Facts,
  Inline,
  List,
  Menu,
  type MenuItem,
  makeStyles,
  space,
  Text,
  Touchable,
  useTheme,
} from '@trades/ui';
import { View } from 'react-native';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { EmptyList } from '../shell/empty-list';
import { UnsentMark } from '../shell/unsent-mark';
import { RowWorking } from './row-working';
import { SheetStatus } from './sheet-status';
import { texts } from './texts';
import { useWording } from './use-sheet';

export type Editing =
  { kind: 'room' } | { kind: 'group'; position: string } | { kind: 'row'; position: string; row?: MeasuredRow };

interface SheetRowsProps {
  sheet: Sheet;
  onEdit(editing: Editing): void;
}

/** A row, a group's heading if it has no `row`, or the sums if it has no `group` either. */
interface Line {
  id: string;
  group?: Group;
  row?: MeasuredRow;
}

export function SheetRows({ sheet, onEdit }: SheetRowsProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const { isOffice } = useTheme();
  const wording = useWording(sheet.vobRule);
  const isOpen = sheet.measurement.status !== 'final';
  const lines = sheet.groups.flatMap((group): Line[] => [
    ...(group.position ? [{ id: `group/${group.position}`, group }] : []),
    ...group.rows.map((row) => ({ id: row.id, group, row })),
  ]);

  function renderLine({ group, row }: Line) {
    if (!group) {
      return (
        <View style={[styles.sums, isOpen && styles.underQuantities]}>
          <Facts figures facts={sheet.sums.map(wording.sum)} />
        </View>
      );
    }
    const content = row ? (
      <RowWorking row={row} vobRule={sheet.vobRule} wide={isOffice} mark={<UnsentMark rowId={row.id} />} />
    ) : (
      <Text variant="heading">{group.position}</Text>
    );
    const main = [styles.main, isOpen && styles.besideMenu];
    return (
      <View style={[styles.line, !row && styles.heading]}>
        {row && isOpen ? (
          <Touchable style={main} onPress={() => onEdit({ kind: 'row', position: row.position, row })}>
            {content}
          </Touchable>
        ) : (
          <View style={main}>{content}</View>
        )}
        {isOpen && (
          <View style={styles.menu}>
            <LineMenu sheet={sheet} group={group} row={row} onEdit={onEdit} />
          </View>
        )}
      </View>
    );
  }

  return (
    <List
      rows={lines.length > 0 ? [...lines, { id: 'sums' }] : []}
      renderRow={renderLine}
      header={
        <Inline wrap style={styles.head}>
          <SheetStatus record={sheet.measurement} />
          <Text variant="small" color="secondary">
            {wording.rule}
          </Text>
        </Inline>
      }
      empty={
        <EmptyList>
          <EmptyState icon="measure" title={t('noRows')} text={t('noRowsText')} />
        </EmptyList>
      }
    />
  );
}

function LineMenu({ sheet, group, row, onEdit }: SheetRowsProps & { group: Group; row?: MeasuredRow }) {
  const t = useTexts(texts);
  const device = useDevice();
  const act = useAction();
  const { id } = sheet.measurement;
  const { position } = group;
  const name = row?.description ?? position;
  const rows = row ? [row] : group.rows;

  function move(step: -1 | 1): MenuItem | false {
    const siblings: unknown[] = row ? group.rows : sheet.groups.filter((each) => each.position);
    return (
      siblings.indexOf(row ?? group) + step in siblings && {
        label: t(step < 0 ? 'moveUp' : 'moveDown'),
        icon: step < 0 ? 'arrowUp' : 'arrowDown',
        onPress: () => act(() => device.run(arrangeRows, moved(sheet, row ?? group, step))),
      }
    );
  }

  async function remove() {
    for (const each of rows) await device.delete(measurementRow, each.id);
  }
  const removal = { done: t('wasDeleted', { name }), undo: () => device.run(addRows, { id, rows }) };

  return (
    <Menu
      label={t('actionsFor', { name })}
      items={[
        !row && { label: t('addRow'), icon: 'add', onPress: () => onEdit({ kind: 'row', position }) },
        !row && { label: t('rename'), icon: 'edit', onPress: () => onEdit({ kind: 'group', position }) },
        move(-1),
        move(1),
        { label: t('delete'), icon: 'delete', danger: true, onPress: () => act(remove, removal) },
      ]}
    />
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => {
  const afterMenu = isOffice ? size.gutter - size.inset : 0;
  return {
    head: { paddingHorizontal: size.gutter, paddingVertical: space(3), borderBottomWidth: 1, borderColor: color.line },
    line: { flexDirection: 'row', borderBottomWidth: 1, borderColor: color.line },
    heading: { backgroundColor: color.ground },
    main: {
      flex: 1,
      justifyContent: 'center',
      minHeight: size.control,
      paddingVertical: space(2),
      paddingHorizontal: size.gutter,
    },
    besideMenu: { paddingRight: isOffice ? size.inset : 0 },
    menu: { marginRight: afterMenu, paddingTop: isOffice ? space(0.5) : 0 },
    sums: { padding: size.gutter, ...(isOffice && { alignSelf: 'flex-end', width: space(90) }) },
    underQuantities: { paddingRight: size.control + (isOffice ? size.gutter : 0) },
  };
});
