import { keepPreviousData, QueryClient, useQuery } from '@tanstack/react-query';
import type { Entity, Row } from '@trades/kernel';
import type { Query } from '@trades/sync/device';
import { useOpenDevice } from '../session/device-context';
import type { Store } from './store';

/** A cache of local queries, each of which is read again when its table changes. */
export function observeQueries(store: Store): QueryClient {
  const queries = { networkMode: 'always', staleTime: Number.POSITIVE_INFINITY, throwOnError: true } as const;
  const client = new QueryClient();
  client.setQueryDefaults(['local'], queries);
  store.observe(async (entityNames) => {
    const changed = {
      queryKey: ['local'],
      predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => entityNames.has(queryKey[1] as string),
    };
    // Invalidating alone would let a first read that began before the write stand.
    await client.cancelQueries(changed);
    await client.invalidateQueries(changed);
  });
  return client;
}

/** The matching rows of the device's database, kept current. Absent for the instant of the first read. */
export function useRows<E extends Entity>(entity: E, query: Query<E> = {}): Row<E>[] | undefined {
  const { store } = useOpenDevice();
  return useQuery({
    queryKey: ['local', entity.name, 'rows', query],
    queryFn: () => store.select(entity, query),
    placeholderData: keepPreviousData,
  }).data;
}

/** `null` if there is no such row, and absent for the instant of the first read. */
export function useRow<E extends Entity>(entity: E, id: string | null | undefined): Row<E> | null | undefined {
  const { store } = useOpenDevice();
  return useQuery({
    queryKey: ['local', entity.name, 'row', id],
    queryFn: async () => (await store.select(entity as Entity, { where: { id: id ?? '' } }))[0] ?? null,
  }).data as Row<E> | null | undefined;
}

export function useCount<E extends Entity>(entity: E, where?: Query<E>['where']): number | undefined {
  const { store } = useOpenDevice();
  return useQuery({ queryKey: ['local', entity.name, 'count', where], queryFn: () => store.count(entity, where) }).data;
}
