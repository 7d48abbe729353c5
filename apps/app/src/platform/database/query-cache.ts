import { QueryClient } from '@tanstack/react-query';
import type { Store } from './store';

/** A cache of local queries, each of which is read again when one of its tables changes. */
export function observeQueries(store: Store): QueryClient {
  const queries = { networkMode: 'always', staleTime: Number.POSITIVE_INFINITY, throwOnError: true } as const;
  const client = new QueryClient();
  client.setQueryDefaults(['local'], queries);
  store.observe(async (entityNames) => {
    const changed = {
      queryKey: ['local'],
      predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
        [queryKey[1]].flat().some((name) => entityNames.has(name as string)),
    };
    // Invalidating alone would let a first read that began before the write stand.
    await client.cancelQueries(changed);
    await client.invalidateQueries(changed);
  });
  return client;
}
