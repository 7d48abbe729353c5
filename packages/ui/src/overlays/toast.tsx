import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../actions/button';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { useHost } from '../host/host';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';

const BRIEF_MS = 4000;
const LONG_MS = 10_000;

interface Toast {
  text: string;
  tone?: 'done' | 'problem';
  onUndo?(): unknown;
}

interface Shown {
  toast?: Toast;
  /** The open overlays. The last one shows the toast, since it covers everything else. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const ShowContext = createContext<(toast: Toast | undefined) => void>(() => {});
const ShownContext = createContext<Shown>({ overlayIds: [], setOverlayIds() {} });

/** A new toast replaces the last. */
export const useToast = (): ((toast: Toast) => void) => use(ShowContext);

export function ToastProvider({ children }: { children: ReactNode }) {
  const { isOffice, size } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, show] = useState<Toast>();
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const shown = useMemo(() => ({ toast, overlayIds, setOverlayIds }), [toast, overlayIds]);
  const aboveTabsAndMainAction = size.bar + size.control + space(9);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => show(undefined), toast.onUndo || toast.tone === 'problem' ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowContext value={show}>
      <ShownContext value={shown}>{children}</ShownContext>
      <Outlet
        toast={overlayIds.length === 0 ? toast : undefined}
        place={{ bottom: insets.bottom + (isOffice ? size.gutter : aboveTabsAndMainAction) }}
      />
    </ShowContext>
  );
}

export function OverlayToast() {
  const { toast, overlayIds, setOverlayIds } = use(ShownContext);
  const id = useId();
  const top = useSafeAreaInsets().top + space(4);

  useEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((each) => each !== id));
  }, [id, setOverlayIds]);

  return <Outlet toast={overlayIds.at(-1) === id ? toast : undefined} place={{ top }} />;
}

function Outlet({ toast, place }: { toast?: Toast; place: ViewStyle }) {
  const styles = useStyles();
  const { word } = useHost();
  const show = use(ShowContext);
  const failed = toast?.tone === 'problem';

  function undo() {
    show(undefined);
    return toast?.onUndo?.();
  }

  return (
    <View aria-live="polite" style={[styles.outlet, place]}>
      {toast && (
        <View role={failed ? 'alert' : 'status'} style={styles.toast}>
          <Icon name={failed ? 'alert' : 'done'} color={failed ? 'problem' : 'done'} />
          <Text style={styles.text}>{toast.text}</Text>
          {toast.onUndo && <Button label={word('undo')} variant="quiet" onPress={undo} />}
          <Button label={word('dismiss')} icon="close" iconOnly onPress={() => show(undefined)} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color, size, shadow, isOffice }) => ({
  outlet: {
    position: 'absolute',
    left: size.gutter,
    right: size.gutter,
    alignItems: isOffice ? 'center' : 'stretch',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: isOffice ? 560 : undefined,
    padding: space(isOffice ? 1 : 0),
    paddingLeft: space(3),
    borderWidth: 1,
    borderColor: color.line,
    borderRadius: size.radius,
    backgroundColor: color.surface,
    boxShadow: shadow,
  },
  text: { flexGrow: 1, flexShrink: 1, marginVertical: space(isOffice ? 1 : 2), marginHorizontal: space(2) },
}));
