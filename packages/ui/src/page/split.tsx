import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';
import { Surround } from './surround';

/** Two screens. In the office the list narrows to stand beside an open detail; a phone shows one of them. */
export function Split({ list, detail }: { list: ReactNode; detail?: ReactNode }) {
  const styles = useStyles();
  const { isOffice } = useTheme();
  return (
    <View style={styles.split}>
      {(isOffice || !detail) && <View style={detail ? styles.narrowed : styles.pane}>{list}</View>}
      {detail ? (
        <View style={styles.pane}>
          <Surround besideList={isOffice}>{detail}</Surround>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  split: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  narrowed: { width: '38%', maxWidth: 520, borderRightWidth: 1, borderColor: color.line },
}));
