import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';

const PLACES = { start: 'flex-start', center: 'center', end: 'flex-end', between: 'space-between' } as const;

interface FlowProps extends ViewProps {
  /** In steps of 4. */
  gap?: number;
  align?: 'start' | 'center' | 'end';
  justify?: keyof typeof PLACES;
  /** Takes the room that its neighbours leave, and lets long text wrap. */
  grow?: boolean;
}

export function Stack({ gap = 4, align, justify, grow, style, ...rest }: FlowProps) {
  const styles = useStyles();
  const flow = { gap: space(gap), alignItems: align && PLACES[align], justifyContent: justify && PLACES[justify] };
  return <View style={[flow, grow && styles.grow, style]} {...rest} />;
}

export function Inline({ wrap, style, ...rest }: FlowProps & { wrap?: boolean }) {
  const styles = useStyles();
  return <Stack gap={2} align="center" style={[styles.inline, wrap && styles.wrap, style]} {...rest} />;
}

interface ColumnsProps {
  /** Each child's share of the width. */
  shares?: number[];
  gap?: number;
  /** Stays side by side on a phone too. */
  always?: boolean;
  children: ReactNode;
}

/** Side by side in the office, and stacked on a phone. */
export function Columns({ shares, gap = 4, always, children }: ColumnsProps) {
  const styles = useStyles();
  const beside = useTheme().isOffice || always;
  return (
    <Stack gap={gap} style={beside && styles.inline}>
      {Children.map(children, (child, index) =>
        child ? <View style={beside && { flex: shares?.[index] ?? 1 }}>{child}</View> : null,
      )}
    </Stack>
  );
}

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = makeStyles(({ color }) => ({
  grow: { flex: 1 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: color.line },
}));
