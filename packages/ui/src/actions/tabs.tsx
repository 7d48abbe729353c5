import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/text';
import { moveFocusByArrows, takeFocus } from '../host/keyboard';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Touchable } from './touchable';

const PHONE_ROW_MAX = 4;

interface TabsProps<Value> {
  label: string;
  tabs: readonly { value: Value; label: string; count?: number; badge?: ReactNode }[];
  value: Value;
  onChange(value: Value): void;
  /** The selected tab takes the focus. For tabs that are mounted anew when their panel changes. */
  focused?: boolean;
}

export function Tabs<Value extends string>({ label, tabs, value, onChange, focused }: TabsProps<Value>) {
  const styles = useStyles();
  // An underline between two rows would belong to neither, so more tabs than fit a phone's row become keys.
  const asKeys = !useTheme().isOffice && tabs.length > PHONE_ROW_MAX;
  return (
    <View role="tablist" aria-label={label} onKeyDown={moveFocusByArrows} style={[styles.tabs, asKeys && styles.keys]}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            ref={selected && focused ? takeFocus : undefined}
            role="tab"
            aria-selected={selected}
            skipTab={!selected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, asKeys && styles.key, selected && (asKeys ? styles.selectedKey : styles.selected)]}
          >
            <Text variant={asKeys ? 'small' : 'body'} color={selected ? 'action' : 'secondary'} style={styles.label}>
              {tab.label}
            </Text>
            {tab.count ? (
              <Text variant="small" color="secondary" figures>
                {tab.count}
              </Text>
            ) : null}
            {tab.badge}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', width: '100%', borderBottomWidth: 1, borderColor: color.line },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: isOffice ? 0 : 1,
    gap: space(1.5),
    minHeight: isOffice ? size.row : size.control,
    marginBottom: -1,
    paddingHorizontal: space(3),
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: color.action },
  keys: {
    padding: space(1),
    borderBottomWidth: 0,
    borderRadius: size.radius + space(1),
    backgroundColor: color.ground,
  },
  key: {
    marginBottom: 0,
    paddingHorizontal: space(1),
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: size.radius,
    minWidth: '18%',
  },
  selectedKey: { borderColor: color.action, backgroundColor: color.surface },
  label: { fontWeight: '500' },
}));
