import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import type { Ink } from '../theme/tokens';
import { ICONS, type IconName } from './icons';

/** Hidden from screen readers: the word beside it, or its button's label, carries the meaning. */
export function Icon({ name, color = 'secondary', small }: { name: IconName; color?: Ink; small?: boolean }) {
  const theme = useTheme();
  const Drawing = ICONS[name];
  return (
    <View aria-hidden>
      <Drawing color={theme.color[color]} size={small ? theme.size.smallIcon : theme.size.icon} />
    </View>
  );
}
