import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';
import { space, TONES, type Tone } from '../theme/tokens';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'draft',
  action: 'info',
  done: 'done',
  waiting: 'waiting',
  problem: 'alert',
};

export interface StatusProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Status({ label, tone, icon = TONE_ICONS[tone] }: StatusProps) {
  const styles = useStyles();
  const { ink, tint } = TONES[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: useTheme().color[tint] }]}>
        <Icon name={icon} color={ink} small />
        <Text variant="small" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Marks a row that the server does not have yet, or that it refused. */
export function SyncMark({ state, label }: { state: 'waiting' | 'problem'; label: string }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={state === 'waiting' ? 'unsent' : 'alert'} color={state} small />
    </View>
  );
}

const useStyles = makeStyles(({ isOffice, size }) => ({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space(1),
    paddingVertical: space(isOffice ? 0.5 : 1),
    paddingHorizontal: space(isOffice ? 1.5 : 2),
    borderRadius: size.radius,
  },
  label: { flexShrink: 1, fontWeight: '500' },
}));
