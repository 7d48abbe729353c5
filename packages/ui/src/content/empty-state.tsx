import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHost } from '../host/host';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Stack } from './layout';
import { Progress } from './progress';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  action?: ReactNode;
}

/** Nothing yet, with the create button as `action`; or, without one, nothing for this role. */
export function EmptyState({ icon, title, text, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack align="center" style={styles.box}>
      <View style={styles.disc}>
        <Icon name={icon} />
      </View>
      <Stack gap={1} style={styles.words}>
        <Text strong align="center">
          {title}
        </Text>
        {text ? (
          <Text color="secondary" align="center">
            {text}
          </Text>
        ) : null}
      </Stack>
      {action}
    </Stack>
  );
}

export function NoMatch({ action }: { action?: ReactNode }) {
  const { word } = useHost();
  return <EmptyState icon="search" title={word('noMatch')} text={word('noMatchHint')} action={action} />;
}

export function Downloading({ text, ...progress }: { done: number; total: number; text?: string }) {
  const title = useHost().word('downloading');
  return <EmptyState icon="download" title={title} text={text} action={<Progress label={title} {...progress} />} />;
}

const useStyles = makeStyles(({ color, size }) => ({
  box: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingVertical: space(12),
    paddingHorizontal: size.gutter,
  },
  disc: { padding: space(3), borderRadius: space(8), backgroundColor: color.hover },
  words: { alignSelf: 'stretch' },
}));
