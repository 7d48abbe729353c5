import { View } from 'react-native';
import { Icon } from '../content/icon';
import type { IconName } from '../content/icons';
import { Text } from '../content/text';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Touchable } from './touchable';

export function Link({ label, href, icon }: { label: string; href: string; icon?: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.hug}>
      <Touchable href={href} style={styles.link} activeStyle={styles.active}>
        {icon && <Icon name={icon} color="action" small />}
        <Text color="action" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  hug: { flexDirection: 'row', flexShrink: 1, marginHorizontal: -space(1) },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space(1.5),
    minHeight: isOffice ? undefined : size.control,
    paddingHorizontal: space(1),
    borderRadius: size.radius,
    outlineOffset: 0,
  },
  active: { backgroundColor: color.actionTint },
  label: { flexShrink: 1, fontWeight: '500' },
}));
