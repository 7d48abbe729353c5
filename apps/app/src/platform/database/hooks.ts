import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Entity, Row } from '@trades/kernel';
import type { Query } from '@trades/sync/device';
import { useEffect, useState } from 'react';
import { useOpenDevice } from '../session/device-context';
import type { Store } from './store';

/** The matching rows of the device's database, kept current. Absent for the instant of the first read. */
export function useRows<E extends Entity>(entity: E, query: Query<E> = {}): Row<E>[] | undefined {
  const { store } = useOpenDevice();
  return useQuery({
    queryKey: ['local', entity.name, 'rows', query],
    queryFn: () => store.select(entity, query),
    placeholderData: keepPreviousData,
  }).data;
}

/** One result from several tables, which never shows half read. `key` names it and all that it depends on. */
export function useRead<Result>(
  entities: Entity[],
  key: unknown[],
  read: (store: Store) => Promise<Result>,
): Result | undefined {
  const { store } = useOpenDevice();
  return useQuery({ queryKey: ['local', entities.map(({ name }) => name), ...key], queryFn: () => read(store) }).data;
}

/** A long list, of which each page is read when it is wanted. A page's `next` is where the following one starts. */
export function usePages<Page extends { next?: number }>(
  entity: Entity,
  key: unknown[],
  read: (store: Store, start?: number) => Promise<Page>,
) {
  const { store } = useOpenDevice();
  const [wanted, setWanted] = useState(1);
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['local', entity.name, 'pages', ...key],
    queryFn: ({ pageParam }) => read(store, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ next }: Page) => next,
    // Whoever comes back starts at the first page again.
    gcTime: 0,
  });
  const count = data?.pages.length ?? 0;
  // Asked for until it is there, since a write cancels the read that is under way.
  const isDue = count < wanted && hasNextPage && !isFetching;
  useEffect(() => {
    if (isDue) void fetchNextPage();
  }, [isDue, fetchNextPage]);
  return { pages: data?.pages, readMore: () => setWanted(count + 1) };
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
