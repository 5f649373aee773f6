// The way out of a screen that has just written something.
import { useQueryClient } from '@tanstack/react-query';
import { useNavigation, useRoute } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { goBack } from '../links.js';
import { handOver } from './readCache.js';

/**
 * Gives `leave()`, which calls `go` once the screen below has read her change, so that it never comes back with
 * the old figure. `depth` is how many screens down `go` may lead.
 */
export function useLeave(go = goBack, depth = 1) {
  const cache = useQueryClient();
  const navigation = useNavigation();
  const { key } = useRoute();

  function close() {
    if (navigation.isFocused()) go();
    // She has gone back, or on to another screen. A finished form takes no typing, so it must not wait below that.
    else navigation.dispatch({ ...StackActions.pop(), source: key, target: navigation.getState().key });
  }

  return () => {
    const below = navigation.getState().routes.slice(-1 - depth, -1);
    handOver(cache, { from: key, to: below.map((route) => route.key) }, close);
  };
}
