import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';
import type { Ink, Theme } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof Theme['type'];
  color?: Ink;
  strong?: boolean;
  /** Digits of one width, so that amounts line up and a clock does not jitter. */
  figures?: boolean;
  align?: 'center' | 'right';
}

const HEADING_LEVELS: Partial<Record<keyof Theme['type'], number>> = { title: 1, heading: 2 };

export function Text({ variant = 'body', color = 'text', strong, figures, align, style, ...rest }: TextProps) {
  const styles = useStyles();
  const ink = { color: useTheme().color[color] };
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level}
      style={[styles[variant], ink, strong && styles.strong, figures && styles.figures, align && styles[align], style]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ type }) => ({
  display: { ...type.display, fontWeight: '600', letterSpacing: -0.8, fontVariant: ['tabular-nums'] },
  title: { ...type.title, fontWeight: '600', letterSpacing: -0.4 },
  heading: { ...type.heading, fontWeight: '600' },
  body: { ...type.body },
  small: { ...type.small },
  strong: { fontWeight: '600' },
  figures: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));
