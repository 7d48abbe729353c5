import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Stack } from './layout';
import { Text } from './text';

interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: Exclude<ReactNode, number>;
  strong?: boolean;
}

/** With `figures`, the values stand right-aligned, as the sums of a document do. */
export function Facts({ facts, figures }: { facts: Fact[]; figures?: boolean }) {
  const styles = useStyles();
  const { isOffice } = useTheme();
  const beside = isOffice || figures;
  return (
    <Stack gap={beside ? 2 : 3}>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, strong }) => (
          <View key={label} style={beside && styles.beside}>
            <Text
              variant={beside ? 'body' : 'small'}
              color={strong ? 'text' : 'secondary'}
              strong={strong}
              style={figures ? styles.rest : isOffice && styles.label}
            >
              {label}
            </Text>
            <View style={isOffice && !figures && styles.rest}>
              {typeof value === 'string' ? (
                <Text selectable strong={strong} figures={figures}>
                  {value}
                </Text>
              ) : (
                value
              )}
            </View>
          </View>
        ))}
    </Stack>
  );
}

const useStyles = makeStyles(() => ({
  beside: { flexDirection: 'row', gap: space(4) },
  label: { width: space(36) },
  rest: { flex: 1 },
}));
