import { ActivityIndicator } from 'react-native';
import { Icon } from '../content/icon';
import type { IconName } from '../content/icons';
import { Text } from '../content/text';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Touchable, type TouchableProps } from './touchable';
import { usePressOnce } from './use-press-once';

const INKS = { primary: 'surface', secondary: 'text', quiet: 'action', danger: 'problem' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'activeStyle'> {
  label: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** Keeps the label for screen readers only. */
  iconOnly?: boolean;
  onPress?(): unknown;
}

export function Button({
  label,
  icon,
  iconOnly,
  variant = iconOnly ? 'quiet' : 'secondary',
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const { color, size } = useTheme();
  const { press, slow } = usePressOnce(onPress);
  const ink = iconOnly && variant === 'quiet' ? 'secondary' : INKS[variant];
  return (
    <Touchable
      aria-label={iconOnly ? label : undefined}
      aria-busy={slow}
      onPress={press}
      style={[styles.button, styles[variant], iconOnly && styles.square, style]}
      activeStyle={variant === 'primary' || variant === 'danger' ? styles[`${variant}Active`] : undefined}
      {...rest}
    >
      {slow ? (
        <ActivityIndicator aria-hidden size={size.icon} color={color[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      {!iconOnly && (
        <Text color={ink} align="center" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(isOffice ? 1.5 : 2),
    maxWidth: '100%',
    minHeight: size.control,
    paddingVertical: space(1),
    paddingHorizontal: space(isOffice ? 3 : 4),
    borderRadius: size.radius,
  },
  square: { width: size.control, paddingHorizontal: 0 },
  label: { flexShrink: 1, fontWeight: isOffice ? '500' : '600', userSelect: 'none' },
  primary: { backgroundColor: color.action, outlineOffset: 2 },
  primaryActive: { backgroundColor: color.actionHover },
  secondary: { borderWidth: 1, borderColor: color.line, backgroundColor: color.surface },
  quiet: { paddingHorizontal: space(2) },
  danger: { borderWidth: 1, borderColor: color.problem, backgroundColor: color.surface },
  dangerActive: { backgroundColor: color.problemTint },
}));
