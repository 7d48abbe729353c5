import { type ReportRecording, reportRecording } from '@trades/domain/reports/report';
import { Button, ConfirmDialog, Inline, Section, SyncMark, Text } from '@trades/ui';
import { useCallback, useState } from 'react';
import { Player } from '../../platform/audio/player';
import { useFile, useUpload } from '../../platform/files/hooks';
import { useAction } from '../../platform/forms';
import { useFormat, useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { texts } from './texts';

export function Recordings({ rows, editable }: { rows: ReportRecording[]; editable: boolean }) {
  const t = useTexts(texts);
  if (rows.length === 0) return null;
  return (
    <Section title={t('recordings')} hint={editable ? undefined : t('recordingsHint')}>
      {rows.map((row) => (
        <Recording key={row.id} row={row} editable={editable} />
      ))}
    </Section>
  );
}

function Recording({ row, editable }: { row: ReportRecording; editable: boolean }) {
  const t = useTexts(texts);
  const format = useFormat();
  const act = useAction();
  const device = useDevice();
  // Megabytes are downloaded only for somebody who wants to listen.
  const [{ wanted, playing }, setState] = useState({ wanted: false, playing: false });
  const setPlaying = useCallback((next: boolean) => setState({ wanted: true, playing: next }), []);
  const [deleting, setDeleting] = useState(false);
  const file = useFile(reportRecording, wanted ? row : null, 'audio');
  const upload = useUpload(reportRecording, row, 'audio');
  return (
    <Inline>
      <Player file={file} durationMs={row.durationMs} playing={playing} setPlaying={setPlaying} />
      {upload?.fraction !== undefined && (
        <Text variant="small" color="waiting" figures>
          {format.percent((100 * upload.fraction).toFixed())}
        </Text>
      )}
      {upload?.state === 'waiting' && <SyncMark state="waiting" label={t('notUploaded')} />}
      {upload?.state === 'rejected' && <SyncMark state="problem" label={t('uploadRefused')} />}
      {editable && <Button label={t('deleteRecording')} icon="delete" iconOnly onPress={() => setDeleting(true)} />}
      {deleting && (
        <ConfirmDialog
          title={t('deleteRecording')}
          text={t('deleteRecordingText')}
          confirmLabel={t('deleteRecording')}
          danger
          onConfirm={() => act(() => device.delete(reportRecording, row.id))}
          onClose={() => setDeleting(false)}
        />
      )}
    </Inline>
  );
}
