import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/** A browser's history grows all day, and each hidden screen would keep its queries running and its dialogs open. */
export function WhileShown({ children }: { children: ReactNode }) {
  return useIsFocused() ? children : null;
}
