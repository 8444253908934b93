import { Refusal } from '@parlark/rules/refusal';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { go } from '../../navigation/go';
import { ApiError, OfflineError } from '../../services/api/errors';
import { SPACE, useColors } from '../../theme/theme';
import { messageOf } from './feedback';
import { StateMessage } from './StateMessage';

/** The part of a query's result that a screen needs. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function Spinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading" size="large" color={useColors().secondary} style={styles.spinner} />;
}

export function Failure({ error, refetch }: Omit<Loadable<unknown>, 'data'>): ReactNode {
  const isNotFound =
    error instanceof ApiError ? error.status === 404 : error instanceof Refusal && error.kind === 'not_found';
  // A screen's request is built from its link alone, so a 400 means that the link was truncated.
  const isInvalidLink = error instanceof ApiError && error.status === 400;
  if (isNotFound || isInvalidLink) {
    return (
      <StateMessage
        icon="link-variant-off"
        title="Nothing here"
        detail={isNotFound ? messageOf(error) : 'The link may be incomplete.'}
        action={{ label: 'Go back', onPress: go.back }}
      />
    );
  }
  const action = { label: 'Try again', onPress: () => void refetch() };
  return error instanceof OfflineError ? (
    <StateMessage
      icon="cloud-off-outline"
      title="You’re offline"
      detail="This needs a signal. It loads when you have one."
      action={action}
    />
  ) : (
    <StateMessage icon="alert-circle-outline" title="That didn’t load" detail={messageOf(error)} action={action} />
  );
}

/** Shows data once there is some, however old; until then the loading, offline or error state. */
export function Loaded<Data>({
  from,
  children,
}: {
  from: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (from.data !== undefined) return children(from.data);
  return from.error ? <Failure error={from.error} refetch={from.refetch} /> : <Spinner />;
}

const styles = StyleSheet.create({
  spinner: { padding: SPACE.xxl, flexGrow: 1 },
});
