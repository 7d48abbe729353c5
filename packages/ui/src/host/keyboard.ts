import type * as Web from './keyboard.web';

// Phones move focus by themselves.
export const SKIPPED_BY_TAB: typeof Web.SKIPPED_BY_TAB = {};
export const NEVER_FOCUSED: typeof Web.NEVER_FOCUSED = {};
export const moveFocusByArrows: typeof Web.moveFocusByArrows = () => {};
export const useFocusKey: typeof Web.useFocusKey = () => {};
export const asksForNewTab: typeof Web.asksForNewTab = () => false;
export const keepInView: typeof Web.keepInView = () => {};
export const selectText: typeof Web.selectText = () => {};
export const useDialogKeys: typeof Web.useDialogKeys = () => {};
export const takeFocus: typeof Web.takeFocus = () => {};
