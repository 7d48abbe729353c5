import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

/** A search, filter, tab or order that lives in the URL. A value outside `allowed` counts as `initial`. */
export function useUrlState<Value extends string = string>(
  name: string,
  initial: NoInfer<Value>,
  allowed?: readonly Value[],
): [Value, (value: Value) => void] {
  const given = useLocalSearchParams()[name] as Value;
  const isValid = typeof given === 'string' && (allowed?.includes(given) ?? true);
  const set = useCallback(
    (value: Value) => router.setParams({ [name]: value === initial ? undefined : value }),
    [name, initial],
  );
  return [isValid ? given : initial, set];
}

export const clearUrlState = (...names: string[]): void =>
  router.setParams(Object.fromEntries(names.map((name) => [name, undefined])));

/** For a screen that serves both `path` and `path/<id>`. The list's `filters` stay in the URL throughout. */
export function useListRoute(path: string, filters: string[]) {
  const { id, ...params } = useLocalSearchParams<Record<string, string>>();
  const kept = Object.entries(params).filter(([name, value]) => value && filters.includes(name));
  const query = kept.length > 0 ? `?${new URLSearchParams(kept)}` : '';
  return {
    id,
    listHref: path + query,
    open(next: string): void {
      // Changing only the id leaves the list as it is, with its scroll position and focus.
      if (id) router.setParams({ id: next });
      else router.push(`${path}/${next}${query}`);
    },
  };
}
