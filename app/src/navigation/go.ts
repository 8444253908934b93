import { CommonActions, StackActions, createNavigationContainerRef } from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './screens';

export const navigationRef = createNavigationContainerRef<Record<string, object | undefined>>();

type Move = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends ScreenParams[Name] ? [params?: ScreenParams[Name]] : [params: ScreenParams[Name]]
) => void;

/** One action, so that a screen with unsaved work can hold all of it back, and dispatch all of it once confirmed. */
function fromHome(name: string, params?: object): void {
  navigationRef.dispatch((state) => {
    const home = state.routes.find((route) => route.name === 'Home') ?? { name: 'Home' };
    const routes = name === 'Home' ? [home] : [home, { name, params }];
    // The rest of `state` is kept, because a browser's history is only extended under the same navigator key.
    return CommonActions.reset({ ...state, index: routes.length - 1, routes });
  });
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
