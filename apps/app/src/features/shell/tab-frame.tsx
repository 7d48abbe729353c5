import { Icon, makeStyles, Surround, space, Text, Touchable, useTheme } from '@trades/ui';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';
import { useTexts } from '../../platform/language';
import { WhileShown } from '../../platform/navigation/while-shown';
import { UnreadMessages } from '../chat/unread';
import { UnreadNotifications } from '../notifications/unread-notifications';
import { EVERYDAY, MORE } from './places';
import { texts } from './texts';

/** The four screens at the foot of the stack. */
export function TabFrame() {
  const { isOffice } = useTheme();
  return (
    <Surround clearOfBottom={!isOffice}>
      <Tabs
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <WhileShown>{children}</WhileShown>}
        tabBar={(props) => !isOffice && <TabBar {...props} />}
      />
    </Surround>
  );
}

function onKeyboardChange(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => {
    for (const subscription of subscriptions) subscription.remove();
  };
}

function TabBar({ state, insets }: BottomTabBarProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const currentHref = `/${state.routes[state.index]?.name.replace('index', '')}`;
  if (useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible())) return null;
  return (
    <View role="navigation" aria-label={t('navigation')} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {[...EVERYDAY, MORE].map(({ name, icon, href }) => {
        const current = href === currentHref;
        const ink = current ? 'action' : 'secondary';
        return (
          <Touchable
            key={name}
            href={href}
            aria-current={current && 'page'}
            accessibilityState={{ selected: current }}
            style={styles.tab}
          >
            <View style={[styles.pill, current && styles.current]}>
              <Icon name={icon} color={ink} />
              <View style={styles.badge}>
                {name === 'projects' && <UnreadMessages />}
                {name === 'more' && <UnreadNotifications />}
              </View>
            </View>
            <Text variant="small" color={ink} strong={current} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(name)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ color, size }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: color.line, backgroundColor: color.surface },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: size.bar },
  pill: { paddingVertical: space(1), paddingHorizontal: space(4), borderRadius: size.radius },
  badge: { position: 'absolute', top: -space(0.5), left: space(9) },
  current: { backgroundColor: color.actionTint },
}));
