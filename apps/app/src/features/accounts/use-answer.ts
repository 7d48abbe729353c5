import { QueryClient, useQuery } from '@tanstack/react-query';
import type { BodyOf, Endpoint } from '@trades/domain/endpoint';
import { useState } from 'react';
import { publicCaller } from '../../platform/server/send';

/** Asks a public endpoint. Before signing in there is no shared cache, so each screen has its own. */
export function useAnswer<E extends Endpoint>(
  server: string,
  endpoint: E,
  ...body: BodyOf<E> extends undefined ? [] : [BodyOf<E>]
) {
  const [cache] = useState(() => new QueryClient());
  const queryFn = () => publicCaller(server)(endpoint, ...body);
  return useQuery(
    { queryKey: [server, endpoint.path, body], queryFn, networkMode: 'always', retry: false, gcTime: 0 },
    cache,
  );
}
