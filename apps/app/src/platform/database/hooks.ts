import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Entity, Row } from '@trades/kernel';
import type { Query } from '@trades/sync/device';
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
