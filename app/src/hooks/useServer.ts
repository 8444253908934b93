import type { RouteInput, RouteName, RouteReply } from '@parlark/contract/routes';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/appContexts';

interface ServerOptions {
  enabled?: boolean;
  /** Keeps the last answer on the device, to show offline and while the server is slow. */
  keep?: boolean;
  /** Shows the answer to the previous input until the new one arrives, as a search should. */
  holdPrevious?: boolean;
}

/** Reads a route of the contract. Its query key is `[route, input]`. */
export function useServer<Name extends RouteName & `GET ${string}`>(
  route: Name,
  input: RouteInput<Name>,
  { enabled, keep, holdPrevious }: ServerOptions = {},
): UseQueryResult<RouteReply<Name>> {
  const { api, queries } = useAccount();
  return useQuery<unknown>({
    queryKey: [route, input],
    queryFn: () => api(route, input),
    enabled,
    persister: keep ? queries.keep : undefined,
    placeholderData: holdPrevious ? keepPreviousData : undefined,
  }) as UseQueryResult<RouteReply<Name>>;
}
