import type { RouteName } from '@parlark/contract/routes';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { reportFailure } from '../components/common/feedback';

interface ActionOptions {
  /** Routes whose answers the action outdates. */
  refreshes?: RouteName[];
  /** Replaces the usual report, for a form that shows errors beside its fields. */
  onError?: (error: Error) => void;
}

/** Something a golfer sets off that may take a while or fail. */
export function useAction<Result, Input = void>(
  action: (input: Input) => Promise<Result>,
  { refreshes = [], onError = reportFailure }: ActionOptions = {},
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: action,
    onSuccess: () => Promise.all(refreshes.map((route) => client.invalidateQueries({ queryKey: [route] }))),
    onError: (error) => onError(error),
  });
}
