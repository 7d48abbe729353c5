import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';

export function Progress({ label, done, total }: { label: string; done: number; total: number }) {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, Math.round((done / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  track: {
    alignSelf: 'stretch',
    height: space(1),
    borderRadius: space(1),
    overflow: 'hidden',
    backgroundColor: color.line,
  },
  filled: { height: '100%', backgroundColor: color.action },
}));
