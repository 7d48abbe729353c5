import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { ToastProvider } from '../overlays/toast';
import { ThemeProvider } from '../theme/theme';
import { type Host, HostContext } from './host';

export function UiProvider({ host, children }: { host: Host; children: ReactNode }) {
  return (
    <HostContext value={host}>
      <ThemeProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.window}>
          <ToastProvider>{children}</ToastProvider>
        </KeyboardAvoidingView>
      </ThemeProvider>
    </HostContext>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
