import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { AccountStorage } from '../storage/accountStorage';

export interface Queries {
  client: QueryClient;
  /** Give this to a query to keep its last answer on the device, one key a query. */
  keep: ReturnType<typeof experimental_createQueryPersister<PersistedQuery>>['persisterFn'];
}

export function createQueryClient(): QueryClient {
  // Offline, a query must fail at once and say so, where the default is to wait.
  const failFast = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...failFast, refetchOnWindowFocus: false }, mutations: failFast },
  });
}

export function createQueries(storage: AccountStorage): Queries {
  const shelf = storage.shelf<PersistedQuery>('replies', ['state']);
  storage.whenFull(async () => shelf.remove(...(await shelf.ids())));

  const { persisterFn } = experimental_createQueryPersister<PersistedQuery>({
    storage: {
      getItem: (key) => shelf.get(key),
      setItem: (key, query) => shelf.put(key, query),
      removeItem: (key) => shelf.remove(key),
    },
    serialize: (query) => query,
    deserialize: (query) => query,
    maxAge: Infinity,
    refetchOnRestore: false,
  });

  // The persister's own refetch leaves its failure unhandled, which would be an uncaught error whenever there is no signal.
  const client = createQueryClient();
  const keep: Queries['keep'] = async (ask, context, query) => {
    let wasAsked = false;
    const askNoting: typeof ask = (asked) => {
      wasAsked = true;
      return ask(asked);
    };
    const answer = await persisterFn(askNoting, context, query);
    if (!wasAsked) setTimeout(() => void client.refetchQueries({ queryKey: query.queryKey, exact: true }));
    return answer;
  };
  return { client, keep };
}
