import { StackActions, createNavigationContainerRef } from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './screens';

export const navigationRef = createNavigationContainerRef<Record<string, object | undefined>>();

type Move = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends ScreenParams[Name] ? [params?: ScreenParams[Name]] : [params: ScreenParams[Name]]
) => void;

function fromHome(name: string, params?: object): void {
  navigationRef.dispatch(StackActions.popTo('Home'));
  // A screen with unsaved work stays, and asks first.
  if (name !== 'Home' && navigationRef.getCurrentRoute()?.name === 'Home') navigationRef.navigate(name, params);
}

/** Moves between screens, from anywhere in the app. */
export const go: Record<'to' | 'replace' | 'backTo' | 'fromHome', Move> & { back: () => void } = {
  to: (name, ...[params]) => navigationRef.navigate(name as string, params),
  /** Takes the place of the current screen. */
  replace: (name, ...[params]) => navigationRef.dispatch(StackActions.replace(name, params)),
  /** Returns to that screen if it is behind this one, and otherwise takes this one's place. */
  backTo: (name, ...[params]) => navigationRef.dispatch(StackActions.popTo(name, params)),
  /** Leaves only Home behind the screen. */
  fromHome: (name, ...[params]) => fromHome(name, params),
  back() {
    const first = navigationRef.getRootState()?.routeNames[0];
    if (navigationRef.canGoBack()) navigationRef.goBack();
    else if (first) navigationRef.resetRoot({ routes: [{ name: first }] });
  },
};
