import { dueUploads, needsAttention } from '@trades/sync/device';
import { makeStyles, Status, type StatusProps, Touchable } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { useSyncState } from '../../platform/session/device-context';
import { texts } from './texts';

function useSyncStatus(): StatusProps {
  const t = useTexts(texts);
  const state = useSyncState();
  const { connection } = state;
  const outbox = [...state.outbox, ...dueUploads(state)];
  const offline = connection !== undefined && connection !== 'online';
  const problems = outbox.filter((item) => needsAttention(item, connection)).length;
  if (problems > 0) return { tone: 'problem', label: t('needsAttention', { count: problems }) };
  if (outbox.length === 0) return { tone: 'neutral', icon: offline ? 'offline' : 'sent', label: t('allSent') };
  return { tone: 'waiting', icon: offline ? 'offline' : 'unsent', label: t('waiting', { count: outbox.length }) };
}

export function SyncChip() {
  const styles = useStyles();
  return (
    <Touchable href="/sync" style={styles.chip} activeStyle={styles.active}>
      <Status {...useSyncStatus()} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ size }) => ({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: size.control,
    borderRadius: size.radius,
    outlineOffset: 0,
  },
  active: { opacity: 0.85 },
}));
