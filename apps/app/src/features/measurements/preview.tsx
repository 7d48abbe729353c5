import { makeStyles, Stack, space } from '@trades/ui';
import type { ComponentProps } from 'react';
import { RowWorking } from './row-working';

/** What a form would save. */
export function Preview({ rows, vobRule }: { rows: ComponentProps<typeof RowWorking>['row'][]; vobRule: boolean }) {
  return (
    <Stack gap={2} style={useStyles().box}>
      {rows.map((row) => (
        <RowWorking key={row.description} row={row} vobRule={vobRule} />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ color, size }) => ({
  box: { padding: space(3), borderRadius: size.radius, backgroundColor: color.ground },
}));
