import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Inline, Stack } from '../content/layout';
import { Text } from '../content/text';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  /** For rows or a table, which start right at the hairline. */
  flush?: boolean;
  children: ReactNode;
}

export function Section({ title, hint, action, flush, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Stack gap={flush ? 0 : 4}>
      <Inline wrap justify="between" style={styles.head}>
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          {hint ? (
            <Text variant="small" color="secondary">
              {hint}
            </Text>
          ) : null}
        </View>
        {action ? <Inline style={styles.action}>{action}</Inline> : null}
      </Inline>
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ color }) => ({
  head: { paddingBottom: space(2), borderBottomWidth: 1, borderColor: color.line },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: space(36), gap: space(0.5) },
  // So that sections side by side have their hairlines level, with or without a button.
  action: { marginVertical: -space(1.5) },
}));
