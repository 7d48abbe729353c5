import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../actions/button';
import { Text } from '../content/text';
import { useHost } from '../host/host';
import { useDialogKeys } from '../host/keyboard';
import { ScrollerContext } from '../page/scroller';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Layer, type LayerProps } from './layer';
import { OverlayToast } from './toast';

interface FullScreenProps extends LayerProps {
  subtitle?: string;
  /** In the head, before Close. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** What each key does outside a text box. */
  keys?: Record<string, () => void>;
}

/** Covers the window for as long as it is rendered. Its children share the room between head and footer. */
export function FullScreen({ title, subtitle, actions, footer, keys = {}, onClose, children }: FullScreenProps) {
  const styles = useStyles();
  const { word } = useHost();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const head = useRef<View>(null);
  useDialogKeys(head, keys);
  return (
    <Layer title={title} onClose={onClose}>
      <GestureHandlerRootView
        style={[styles.screen, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
      >
        <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.grow}>
          <ScrollerContext value={undefined}>
            <View ref={head} style={styles.head}>
              <View style={styles.grow}>
                <Text variant="heading" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="small" color="secondary" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {actions}
              <Button label={word('close')} icon="close" iconOnly onPress={onClose} />
            </View>
            <View style={styles.grow}>{children}</View>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </ScrollerContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      <OverlayToast />
    </Layer>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  screen: { flex: 1, backgroundColor: color.ground },
  grow: { flex: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(isOffice ? 2 : 0),
    minHeight: size.bar,
    paddingVertical: space(1),
    paddingLeft: size.gutter,
    paddingRight: space(isOffice ? 4 : 1),
  },
  footer: { gap: space(2), paddingVertical: space(3), paddingHorizontal: size.gutter },
}));
