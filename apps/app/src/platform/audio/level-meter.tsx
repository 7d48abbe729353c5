import { Inline, makeStyles, space } from '@trades/ui';
import { View } from 'react-native';
import { useTexts } from '../language';
import { texts } from './texts';

const HEIGHT = space(16);

/** The last few seconds, each level from 0 to 1. */
export function LevelMeter({ levels }: { levels: number[] }) {
  const t = useTexts(texts);
  const styles = useStyles();
  return (
    <Inline
      accessible
      role="meter"
      aria-label={t('level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * (levels.at(-1) ?? 0))}
      gap={1}
      justify="center"
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View key={index} style={[styles.bar, level > 0 && styles.heard, { height: level * HEIGHT }]} />
      ))}
    </Inline>
  );
}

const useStyles = makeStyles(({ color }) => ({
  meter: { height: HEIGHT },
  bar: { width: space(1), minHeight: space(1), borderRadius: space(1), backgroundColor: color.edge },
  heard: { backgroundColor: color.action },
}));
