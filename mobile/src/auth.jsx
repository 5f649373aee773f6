// The one sign-in provider: who is signed in, her store and sync, and a read cache that is hers alone.
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createReadCache, followStore } from './data/readCache.js';
import { useDevice } from './deviceParts.js';
import { createSession } from './sync/session.js';

const SessionContext = createContext(null);

export const useSession = () => use(SessionContext);

export function SessionProvider({ children }) {
  const device = useDevice();
  const [session] = useState(() => createSession(device));
  const [cache] = useState(() => createReadCache(device.crashes));
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const { store, sync } = state;

  useEffect(() => {
    session.start();
    return () => void session.close();
  }, [session]);

  useEffect(() => (store ? followStore(cache, store) : undefined), [cache, store]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (next) => {
      if (next === 'active') sync?.run('foreground');
    });
    return () => subscription.remove();
  }, [sync]);

  return (
    <SessionContext
      value={{ ...state, start: session.start, signIn: session.signIn, signOut: session.signOut }}
    >
      <QueryClientProvider client={cache}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
