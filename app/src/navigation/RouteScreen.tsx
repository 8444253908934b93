import { useEffect, useLayoutEffect, useState, type ComponentType, type ReactNode } from 'react';
import { blockDoubleTap } from '../components/common/DoubleTapGuard';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { Failure, Spinner } from '../components/common/Loaded';
import { SignInScreen } from '../screens/account/SignInScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import type { ScreenName, ScreenParams } from './screens';

/** A screen gets its params as props. */
type Components = {
  [Name in ScreenName]: ComponentType<ScreenParams[Name] extends undefined ? object : NonNullable<ScreenParams[Name]>>;
};

const FIRST_SCREENS = { Home: HomeScreen, SignIn: SignInScreen };
const PRELOAD_AFTER_MS = 500;

let arrived: Partial<Components> = FIRST_SCREENS;

async function fetchScreens(): Promise<Components> {
  const all = { ...FIRST_SCREENS, ...(await import('../screens/laterScreens')) };
  arrived = all;
  return all;
}

/** Once the first screen is up, fetches the rest, so that they open at once and with no signal. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    // If they fail to arrive now they are fetched again, with the error shown, when one is opened.
    const timer = setTimeout(() => void Promise.allSettled([fetchScreens()]), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** Unlike `React.lazy`, it draws a preloaded screen in the same frame, and can try again after a failed fetch. */
export function RouteScreen({ route }: { route: { name: string; params?: object } }): ReactNode {
  const [components, setComponents] = useState(arrived);
  const [error, setError] = useState<unknown>(null);
  const Screen = components[route.name as ScreenName] as ComponentType<object> | undefined;
  useEffect(() => {
    if (!Screen && !error) fetchScreens().then(setComponents, setError);
  }, [Screen, error]);
  useLayoutEffect(() => blockDoubleTap(), []);

  if (!Screen) return error ? <Failure error={error} refetch={() => setError(null)} /> : <Spinner />;
  return (
    <ErrorBoundary>
      <Screen {...route.params} />
    </ErrorBoundary>
  );
}
