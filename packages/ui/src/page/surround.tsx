import { createContext, type ReactNode, use } from 'react';

interface Surroundings {
  /** Shown in the head of each screen on a phone. */
  status?: ReactNode;
  /** Something above or below the screen already keeps it clear of the status bar or the home bar. */
  clearOfTop?: boolean;
  clearOfBottom?: boolean;
  /** The screen stands beside its list, so it is closed rather than left. */
  besideList?: boolean;
}

const SurroundContext = createContext<Surroundings>({});

export const useSurroundings = () => use(SurroundContext);

/** Tells the screens inside it what stands around them. */
export function Surround({ children, ...own }: Surroundings & { children: ReactNode }) {
  return <SurroundContext value={{ ...useSurroundings(), ...own }}>{children}</SurroundContext>;
}
