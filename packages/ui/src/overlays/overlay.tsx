import { type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../actions/button';
import { Text } from '../content/text';
import { useHost } from '../host/host';
import { NEVER_FOCUSED } from '../host/keyboard';
import { ScrollerContext } from '../page/scroller';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Layer } from './layer';
import { OverlayToast } from './toast';

const RISE = { toValue: 0, duration: 180, easing: Easing.out(Easing.cubic), useNativeDriver: Platform.OS !== 'web' };

interface OverlayProps {
  title: string;
  onClose(): void;
  /** The panel's size and place in the office. On a phone it is always a sheet. */
  officeStyle: StyleProp<ViewStyle>;
  /** In the office, leaves out the heading and the dimmed ground. */
  bare?: boolean;
  children: ReactNode;
}

export function Overlay({ title, onClose, officeStyle, bare, children }: OverlayProps) {
  const styles = useStyles();
  const { isOffice } = useTheme();
  const { word } = useHost();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(space(12)));
  const framed = !(bare && isOffice);
  const sheet = { marginTop: insets.top + space(6), paddingBottom: insets.bottom, transform: [{ translateY }] };

  useEffect(() => Animated.timing(translateY, RISE).start(), [translateY]);

  return (
    <Layer title={title} onClose={onClose}>
      <Pressable
        aria-hidden
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.outside, framed && styles.dimmed]}
        {...NEVER_FOCUSED}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, isOffice ? officeStyle : sheet]}>
          {framed && (
            <View style={styles.head}>
              <Text variant={isOffice ? 'title' : 'heading'} aria-level={2} numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <Button label={word('close')} icon="close" iconOnly onPress={onClose} />
            </View>
          )}
          <ScrollerContext value={undefined}>{children}</ScrollerContext>
        </Animated.View>
      </KeyboardAvoidingView>
      {framed && <OverlayToast />}
    </Layer>
  );
}

/** Lets a closing overlay hand the focus back, and iOS dismiss it, before `next` may open another. */
export function afterClosing(next: () => unknown): void {
  requestAnimationFrame(() => next());
}

const useStyles = makeStyles(({ color, size, shadow, isOffice }) => ({
  outside: { cursor: 'auto' },
  dimmed: { backgroundColor: color.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: isOffice ? 'center' : 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderColor: color.line,
    backgroundColor: color.surface,
    boxShadow: shadow,
    ...(isOffice
      ? { borderWidth: 1, borderRadius: size.radius }
      : { width: '100%', borderTopWidth: 1, borderTopLeftRadius: size.radius, borderTopRightRadius: size.radius }),
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space(isOffice ? 4 : 2),
    paddingBottom: space(isOffice ? 2 : 0),
    paddingLeft: size.gutter,
    paddingRight: space(isOffice ? 4 : 1),
  },
  title: { flex: 1 },
}));
