import { createContext, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { createSessions, type Sessions } from './sessions';
import { useRequired } from './use-required';

const SessionContext = createContext<Sessions | undefined>(undefined);

export function SessionProvider({ children }: { children: ReactNode }) {
  const [sessions] = useState(createSessions);
  useEffect(() => {
    void sessions.resume();
    return () => void sessions.suspend();
  }, [sessions]);
  return <SessionContext value={sessions}>{children}</SessionContext>;
}

export function useSession() {
  const { subscribe, getState, signIn, signOut } = useRequired(SessionContext);
  const state = useSyncExternalStore(subscribe, getState);
  return { ...state, signedIn: state.account !== undefined && !state.account.ended, signIn, signOut };
}
