import { router } from 'expo-router';

/** The router and the address bar each restore the other's fragment, so both must forget it. */
export function dropFragment(): void {
  history.replaceState(history.state, '', location.pathname + location.search);
  router.setParams({ '#': undefined });
}
