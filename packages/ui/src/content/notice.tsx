import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useScroller } from '../page/scroller';
import { makeStyles, useTheme } from '../theme/theme';
import { space, TONES, type Tone } from '../theme/tokens';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Inline, Stack } from './layout';
import { Text } from './text';

const ICONS: Partial<Record<Tone, IconName>> = { done: 'done', waiting: 'warning', problem: 'alert' };

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text: string;
  action?: ReactNode;
  /** Scrolls into view when it appears. */
  reveal?: boolean;
}

export function Notice({ tone = 'action', icon = ICONS[tone] ?? 'info', title, text, action, reveal }: NoticeProps) {
  const styles = useStyles();
  const { ink, tint } = TONES[tone];
  const scroller = useScroller();
  const box = useRef<View>(null);

  useEffect(() => {
    if (reveal && box.current) scroller?.reveal(box.current);
  }, [reveal, scroller]);

  return (
    <View
      ref={box}
      role={tone === 'problem' ? 'alert' : 'status'}
      style={[styles.box, { backgroundColor: useTheme().color[tint] }]}
    >
      <Inline align="start" style={styles.message}>
        <View style={styles.icon}>
          <Icon name={icon} color={ink} />
        </View>
        <Stack gap={0} grow>
          {title ? (
            <Text color={ink} strong>
              {title}
            </Text>
          ) : null}
          <Text color={ink}>{text}</Text>
        </Stack>
      </Inline>
      {action}
    </View>
  );
}

const useStyles = makeStyles(({ size, type }) => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space(2),
    padding: space(3),
    borderRadius: size.radius,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  icon: { minHeight: type.body.lineHeight, justifyContent: 'center' },
}));
