import type { Snapshot } from '@trades/domain/invoicing/snapshot';
import { makeStyles, Screen, Scroller, space, useTheme } from '@trades/ui';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { listPath } from '../paths';
import { Paper } from './paper';

// Wording every line of a long document on each key would hold the typing up.
const REDRAW_AFTER_PAUSE_MS = 300;

interface PaperScreenProps {
  title: string;
  snapshot: Snapshot;
  shows: 'fields' | 'paper' | 'both';
  /** The paper's part of the width, while both stand side by side. */
  paperShare: number;
  actions: ReactNode;
  mainAction: ReactNode;
  children: ReactNode;
}

/** A document's screen. Its paper stands beside the fields in the office, and below them on a phone. */
export function PaperScreen({ snapshot, shows, paperShare, children, ...screen }: PaperScreenProps) {
  const styles = useStyles();
  const { isOffice } = useTheme();
  const [settled, setSettled] = useState(snapshot);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(snapshot), REDRAW_AFTER_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [snapshot]);
  const fields = shows !== 'paper' && children;
  const paper = shows !== 'fields' && <Paper snapshot={settled} />;
  return (
    <Screen
      {...screen}
      subtitle={snapshot.buyer.name}
      back={listPath(snapshot.kind)}
      layout={isOffice ? 'fill' : 'page'}
    >
      {isOffice ? (
        <View style={styles.panes}>
          {fields && (
            <View style={styles.pane}>
              <Scroller style={styles.fields}>{fields}</Scroller>
            </View>
          )}
          {paper && (
            <View style={[styles.desk, fields ? { width: `${paperShare * 100}%`, borderLeftWidth: 1 } : styles.pane]}>
              <Scroller style={styles.margin}>{paper}</Scroller>
            </View>
          )}
        </View>
      ) : (
        <>
          {fields}
          {paper}
        </>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ color, size }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  fields: { gap: space(6), maxWidth: space(300), padding: size.gutter, paddingBottom: space(10) },
  desk: { borderColor: color.line, backgroundColor: color.ground },
  margin: { padding: space(4) },
}));
