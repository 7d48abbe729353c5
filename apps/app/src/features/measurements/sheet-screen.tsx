import { type Measurement, measurement } from '@trades/domain/measurements/measurement';
import { Button, Inline, makeStyles, Screen } from '@trades/ui';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRow } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import { MissingRecordScreen } from '../shell/dead-ends';
import { sheetsPath } from './paths';
import { RenameGroupDialog } from './rename-dialogs';
import { RoomDialog } from './room-dialog';
import { RowDialog } from './row-dialog';
import { SheetActions } from './sheet-actions';
import { type Editing, SheetRows } from './sheet-rows';
import { texts } from './texts';
import { useSheet } from './use-sheet';

export function SheetScreen() {
  const t = useTexts(texts);
  const record = useRow(measurement, useLocalSearchParams<{ id: string }>().id);
  if (record === undefined) return null;
  if (!record)
    return <MissingRecordScreen kind={t('sheet')} title={t('missing')} text={t('missingText')} back="/projects" />;
  return <SheetPage key={record.id} record={record} />;
}

function SheetPage({ record }: { record: Measurement }) {
  const t = useTexts(texts);
  const { button } = useStyles();
  const sheet = useSheet(record);
  const [editing, edit] = useState<Editing>();
  if (!sheet) return null;

  const dialog = { sheet, onClose: () => edit(undefined) };
  const addButtons = (
    <Inline wrap>
      <Button
        label={t('addRow')}
        icon="add"
        style={button}
        onPress={() => edit({ kind: 'row', position: sheet.groups.at(-1)?.position ?? '' })}
      />
      <Button
        label={t('addRoom')}
        icon="measure"
        variant="primary"
        style={button}
        onPress={() => edit({ kind: 'room' })}
      />
    </Inline>
  );
  return (
    <Screen
      title={record.title || t('sheet')}
      subtitle={`${sheet.project.title} · ${sheet.customer.name}`}
      back={sheetsPath(record.projectId)}
      actions={<SheetActions sheet={sheet} />}
      mainAction={record.status !== 'final' && addButtons}
      layout="fill"
    >
      <SheetRows sheet={sheet} onEdit={edit} />
      {editing?.kind === 'room' && <RoomDialog {...dialog} />}
      {editing?.kind === 'row' && <RowDialog {...dialog} row={editing.row} position={editing.position} />}
      {editing?.kind === 'group' && <RenameGroupDialog {...dialog} position={editing.position} />}
    </Screen>
  );
}

const useStyles = makeStyles(() => ({ button: { flexGrow: 1 } }));
