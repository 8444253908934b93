import { DefaultTheme, NavigationContainer, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { reportFailure } from '../components/common/feedback';
import { Footer } from '../components/footer/Footer';
import { useServices } from '../contexts/appContexts';
import { useColors } from '../theme/theme';
import { navigationRef } from './go';
import { RouteScreen, usePreloadedScreens } from './RouteScreen';
import { screens } from './screens';
import type { WaitingLink } from './waitingLink';

const Stack = createStackNavigator();

const ALL_SCREENS = Object.entries(screens).map(([name, spec]) => ({ name, ...spec }));

const SCREENS_FOR = {
  golfer: ALL_SCREENS.filter(({ audience }) => audience === undefined || audience === 'anyone'),
  newcomer: ALL_SCREENS.filter(({ audience, name }) => audience === 'newcomer' || name === 'OfficialLink'),
  visitor: ALL_SCREENS.filter(({ audience }) => audience === 'signedOut' || audience === 'anyone'),
};

type Audience = keyof typeof SCREENS_FOR;
type Linking = LinkingOptions<Record<string, object | undefined>>;

function pathsFor(audience: Audience): Linking['config'] {
  const offered = SCREENS_FOR[audience];
  return {
    initialRouteName: offered[0]?.name,
    screens: Object.fromEntries(offered.map(({ name, path }) => [name, path])),
  };
}

function leadsPastHome(path: string): boolean {
  return (getStateFromPath(path, pathsFor('golfer'))?.routes.length ?? 0) > 1;
}

function openPath(path: string | undefined): void {
  const state = path && getStateFromPath(path, pathsFor('golfer'));
  if (state) navigationRef.resetRoot(state);
}

export function Navigator({ audience, waitingLink }: { audience: Audience; waitingLink: WaitingLink }): ReactNode {
  const offered = SCREENS_FOR[audience];
  const { serverUrl } = useServices();
  const { background } = useColors();
  const [currentName, setCurrentName] = useState<string>();
  const noteCurrent = (): void => setCurrentName(navigationRef.getCurrentRoute()?.name);
  const footer = offered.find(({ name }) => name === currentName)?.footer;
  usePreloadedScreens();

  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);
  const linking = useMemo<Linking>(
    () => ({ prefixes: ['parlark://', serverUrl], config: pathsFor(audience) }),
    [audience, serverUrl],
  );

  // After a sign-in or sign-out the app starts afresh, and not from the link that launched it.
  const [initialState] = useState(() =>
    waitingLink.hasLaunched() ? { routes: offered.slice(0, 1).map(({ name }) => ({ name })) } : undefined,
  );
  useEffect(() => (audience === 'golfer' ? undefined : waitingLink.collect(leadsPastHome)), [audience, waitingLink]);

  function begin(): void {
    noteCurrent();
    if (audience === 'golfer') waitingLink.take().then(openPath, reportFailure);
  }

  const stack = useMemo(
    () => (
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.fill,
          animation: Platform.OS === 'web' ? 'none' : 'fade',
        }}
      >
        {offered.map(({ name, title }) => (
          <Stack.Screen key={name} name={name} component={RouteScreen} options={{ title }} />
        ))}
      </Stack.Navigator>
    ),
    [offered],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      onReady={begin}
      onStateChange={noteCurrent}
    >
      <View role="main" style={styles.fill}>
        {stack}
      </View>
      {audience === 'golfer' && footer !== 'none' && <Footer current={footer} />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // Without it a screen grows past the window in a browser, and the wheel scrolls nothing.
  fill: { flex: 1 },
});
