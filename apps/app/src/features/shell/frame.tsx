import { isAdmin } from '@trades/kernel';
import { makeStyles, Surround, useTheme } from '@trades/ui';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormatProvider } from '../../platform/language/format';
import { WhileShown } from '../../platform/navigation/while-shown';
import { useActor, useCompany } from '../../platform/session/device-context';
import { OfficeOnlyScreen } from './dead-ends';
import { isForOffice } from './places';
import { Sidebar } from './sidebar';
import { SyncChip } from './sync-chip';

/** What stands around every signed-in screen. `clock` is above the screen on a phone, and in the office's sidebar. */
export function Frame({ clock }: { clock?: ReactNode }) {
  const styles = useStyles();
  const { isOffice } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <FormatProvider place={useCompany()}>
      <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {isOffice && <Sidebar clock={clock} />}
        <View role="main" style={styles.main}>
          {!isOffice && clock}
          <Surround clearOfTop status={<SyncChip />}>
            <Stack
              screenOptions={{ headerShown: false, animation: isOffice ? 'none' : 'default' }}
              screenLayout={({ route, children }) => <Guarded routeName={route.name}>{children}</Guarded>}
            />
          </Surround>
        </View>
      </View>
    </FormatProvider>
  );
}

/** A courtesy only: it is the server that keeps the office's data from a worker's device. */
function Guarded({ routeName, children }: { routeName: string; children: ReactNode }) {
  const allowed = isAdmin(useActor()) || !isForOffice(routeName);
  // A navigator that is taken down forgets which of its screens was open.
  if (routeName === '(tabs)') return children;
  return <WhileShown>{allowed ? children : <OfficeOnlyScreen />}</WhileShown>;
}

const useStyles = makeStyles(({ color }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: color.surface },
  main: { flex: 1 },
}));
