import { type Measurable, measure } from '@trades/domain/measurements/quantity';
import { Inline, makeStyles, Stack, space, Text } from '@trades/ui';
import type { ReactNode } from 'react';
import { useWording } from './use-sheet';

interface RowWorkingProps {
  row: Measurable & { description: string };
  vobRule: boolean;
  mark?: ReactNode;
  /** Puts the working beside the description. */
  wide?: boolean;
}

/** A row's quantity, with how it came about. */
export function RowWorking({ row, vobRule, mark, wide }: RowWorkingProps) {
  const styles = useStyles();
  const wording = useWording(vobRule);
  const lines = wording.working(row).join('\n');
  const working = lines !== '' && (
    <Text variant={wide ? 'body' : 'small'} color="secondary">
      {lines}
    </Text>
  );
  return (
    <Stack gap={0.5}>
      <Inline align="start" gap={wide ? 4 : 2}>
        <Stack grow>
          <Text>{row.description}</Text>
        </Stack>
        {wide && <Stack style={styles.working}>{working}</Stack>}
        <Inline justify="end" style={wide && styles.quantity}>
          {mark}
          <Text strong figures>
            {wording.amount(measure(row, vobRule).quantity, row.unit)}
          </Text>
        </Inline>
      </Inline>
      {!wide && working}
    </Stack>
  );
}

const useStyles = makeStyles(() => ({ working: { flex: 2 }, quantity: { width: space(32) } }));
