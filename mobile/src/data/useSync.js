// The sync engine and the connection, as screens see them.
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSession } from '../auth.jsx';
import { useDevice } from '../deviceParts.js';

/** One field of the engine's state, so that a screen is not drawn again for the others. */
export function useSyncState(field) {
  const { sync } = useSession();
  return useSyncExternalStore(sync.subscribe, () => sync.getState()[field]);
}

export function useSyncNow() {
  const { sync } = useSession();
  const { mutate, isPending } = useMutation({ mutationFn: () => sync.run('manual') });
  return { syncNow: () => mutate(), syncing: isPending };
}

export function useOnline() {
  const { network } = useDevice();
  const [online, setOnline] = useState(true);
  useEffect(() => network.subscribe(setOnline), [network]);
  return online;
}
