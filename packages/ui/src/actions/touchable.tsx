import type { KeyboardEvent, Ref } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type StyleProp,
  type View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useHost } from '../host/host';
import { asksForNewTab, SKIPPED_BY_TAB } from '../host/keyboard';
import { makeStyles } from '../theme/theme';

export interface TouchableProps extends ViewProps {
  ref?: Ref<View>;
  onPress?(): void;
  /** Makes it a link: a path of the app, or an address such as `tel:`. */
  href?: string;
  disabled?: boolean;
  /** For one of a group that the arrow keys move through. */
  skipTab?: boolean;
  /** How it looks while hovered or pressed. */
  activeStyle?: StyleProp<ViewStyle>;
}

/** The base of all that can be pressed. */
export function Touchable({
  onPress,
  href,
  skipTab,
  style,
  activeStyle,
  role = href ? 'link' : 'button',
  ...rest
}: TouchableProps) {
  const styles = useStyles();
  const { open } = useHost();

  function press(event: GestureResponderEvent) {
    if (href) {
      if (asksForNewTab(event)) return;
      event.preventDefault();
      open(href);
    }
    onPress?.();
  }

  // react-native-web lets Space press only buttons.
  function pressBySpace(event: KeyboardEvent) {
    if (event.key !== ' ' || event.target !== event.currentTarget || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      href={href}
      onPress={press}
      onKeyDown={['button', 'link', 'row'].includes(role) ? undefined : pressBySpace}
      style={({ hovered, pressed }) => [
        styles.base,
        style,
        (hovered || pressed) && (activeStyle ?? styles.active),
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...(skipTab && SKIPPED_BY_TAB)}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ color }) => ({
  // Inside, so that a scrolling parent does not cut the focus ring off.
  base: { outlineOffset: -2 },
  active: { backgroundColor: color.hover },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.5 },
}));
