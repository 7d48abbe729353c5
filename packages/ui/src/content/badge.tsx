import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Text } from './text';

const SHOWN_MAX = 99;

/** How many things are new. `label` says it in words, for screen readers. */
export function Badge({ count, label }: { count: number; label: string }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={label} style={styles.pill}>
      <Text variant="small" color="surface" align="center" strong figures maxFontSizeMultiplier={1.3}>
        {count > SHOWN_MAX ? `${SHOWN_MAX}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ color, type, isOffice }) => ({
  pill: {
    minWidth: type.small.lineHeight,
    paddingHorizontal: space(isOffice ? 1 : 1.5),
    borderRadius: type.small.lineHeight,
    backgroundColor: color.action,
  },
}));
