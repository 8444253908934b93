import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { Failure, Spinner } from '../components/common/Loaded';

export interface LazyScreen {
  Component: (props: { route: { params?: object } }) => ReactNode;
  preload: () => Promise<unknown>;
}

/** Unlike `React.lazy`, it draws a preloaded screen in the same frame, and can try again after a failed fetch. */
export function lazyScreen(load: () => Promise<ComponentType<object>>): LazyScreen {
  let loaded: { Screen: ComponentType<object> } | undefined;
  const preload = async (): Promise<typeof loaded> => (loaded ??= { Screen: await load() });

  function Component({ route }: { route: { params?: object } }): ReactNode {
    const [ready, setReady] = useState(loaded);
    const [error, setError] = useState<unknown>(null);
    useEffect(() => {
      if (!ready && !error) preload().then(setReady, setError);
    }, [ready, error]);

    if (!ready) return error ? <Failure error={error} refetch={() => setError(null)} /> : <Spinner />;
    return (
      <ErrorBoundary>
        <ready.Screen {...route.params} />
      </ErrorBoundary>
    );
  }
  return { Component, preload };
}
