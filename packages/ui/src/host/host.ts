import { type ComponentType, createContext, use } from 'react';

export type Word =
  | 'back'
  | 'calendar'
  | 'cancel'
  | 'choose'
  | 'clear'
  | 'close'
  | 'dismiss'
  | 'downloading'
  | 'hide'
  | 'moreActions'
  | 'nextMonth'
  | 'noMatch'
  | 'noMatchHint'
  | 'previousMonth'
  | 'search'
  | 'selectAll'
  | 'show'
  | 'undo';

/** What the kit needs from the app, so that it knows neither the translations nor the router. */
export interface Host {
  language: string;
  word(word: Word): string;
  open(href: string): void;
  /** Goes to `parentHref` when there is nothing to go back to. */
  goBack(parentHref: string): void;
  /** Names the browser's tab. */
  WindowTitle: ComponentType<{ title: string }>;
}

export const HostContext = createContext<Host | undefined>(undefined);

export function useHost(): Host {
  const host = use(HostContext);
  if (!host) throw new Error('This part needs a UiProvider above it.');
  return host;
}
