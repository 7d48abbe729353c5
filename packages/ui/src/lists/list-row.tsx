import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../actions/touchable';
import { Icon } from '../content/icon';
import { Stack } from '../content/layout';
import { Text } from '../content/text';
import { useScroller } from '../page/scroller';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An icon or an avatar. */
  leading?: ReactNode;
  /** A figure at the end. */
  value?: string;
  /** A status or a mark at the end. */
  trailing?: ReactNode;
  /** Controls of their own, such as a checkbox or a menu, on either side of what is pressed. */
  before?: ReactNode;
  after?: ReactNode;
  href?: string;
  onPress?(): void;
  current?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  trailing,
  before,
  after,
  href,
  onPress,
  current,
}: ListRowProps) {
  const styles = useStyles();
  // A scrolling body has margins of its own.
  const edges = useScroller() ? styles.inBody : styles.edgeToEdge;
  const main = [styles.main, edges, Boolean(before) && styles.afterControl, Boolean(after) && styles.beforeControl];
  const content = (
    <>
      {leading}
      <Stack gap={0} grow>
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {value || trailing ? (
        <View style={styles.end}>
          {value ? <Text figures>{value}</Text> : null}
          {trailing}
        </View>
      ) : null}
      {href && !after ? <Icon name="chevronRight" small /> : null}
    </>
  );
  const control = edges === styles.inBody ? styles.controlInBody : styles.control;
  return (
    <View style={[styles.row, current && styles.current]}>
      {before ? <View style={[control, styles.before]}>{before}</View> : null}
      {href || onPress ? (
        <Touchable
          href={href}
          onPress={onPress}
          aria-current={current}
          style={main}
          activeStyle={current ? styles.current : undefined}
        >
          {content}
        </Touchable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {after ? <View style={[control, styles.after]}>{after}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: color.line },
  current: { backgroundColor: color.actionTint },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: size.row,
    paddingVertical: space(2),
  },
  edgeToEdge: { paddingHorizontal: size.gutter },
  inBody: { marginHorizontal: -space(2), paddingHorizontal: space(2), borderRadius: size.radius },
  afterControl: { marginLeft: 0, paddingLeft: space(1) },
  beforeControl: { marginRight: 0, paddingRight: space(2) },
  control: { flexDirection: 'row', alignItems: 'center', gap: space(1), marginHorizontal: size.gutter - size.inset },
  controlInBody: { flexDirection: 'row', alignItems: 'center', gap: space(1), marginLeft: -size.inset },
  before: { marginRight: 0 },
  after: { marginLeft: 0 },
  title: { fontWeight: '500' },
  end: {
    maxWidth: '50%',
    ...(isOffice
      ? { flexDirection: 'row-reverse', alignItems: 'center', gap: space(3) }
      : { alignItems: 'flex-end', gap: space(0.5) }),
  },
}));
