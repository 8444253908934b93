import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Footer } from '../components/Footer/Footer';
import { useServices } from '../contexts/appContexts';
import { useColors } from '../theme/theme';
import { navigationRef } from './go';
import { lazyScreen } from './lazyScreen';
import { screens } from './screens';
import type { ScreenSpec } from './screenTable';

const Stack = createStackNavigator();

const ALL_SCREENS = Object.entries(screens as Record<keyof typeof screens, ScreenSpec<object>>).map(([name, spec]) => {
  return { name, ...spec, ...lazyScreen(spec.load) };
});

const SCREENS_FOR = {
  golfer: ALL_SCREENS.filter(({ audience }) => audience !== 'signedOut'),
  visitor: ALL_SCREENS.filter(({ audience }) => audience !== undefined),
};

const PRELOAD_AFTER_MS = 1000;

/** Once the first screen is up, fetches the rest, so that they open at once and with no signal. */
function usePreloadedScreens(): void {
  useEffect(() => {
    // A screen that fails to arrive now is fetched again, with its error shown, when it is opened.
    const timer = setTimeout(
      () => void Promise.allSettled(ALL_SCREENS.map(({ preload }) => preload())),
      PRELOAD_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}

export function Navigator({ audience }: { audience: keyof typeof SCREENS_FOR }): ReactNode {
  const offered = SCREENS_FOR[audience];
  const { serverUrl } = useServices();
  const { background } = useColors();
  const [currentName, setCurrentName] = useState<string>();
  const noteCurrent = (): void => setCurrentName(navigationRef.getCurrentRoute()?.name);
  const footer = offered.find(({ name }) => name === currentName)?.footer;
  usePreloadedScreens();

  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);
  const linking = useMemo<LinkingOptions<Record<string, object | undefined>>>(() => {
    const paths = Object.fromEntries(offered.map(({ name, path }) => [name, path]));
    return { prefixes: ['parlark://', serverUrl], config: { initialRouteName: offered[0]?.name, screens: paths } };
  }, [offered, serverUrl]);

  const stack = useMemo(
    () => (
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.fill,
          animation: Platform.OS === 'web' ? 'none' : 'fade',
        }}
      >
        {offered.map(({ name, title, Component }) => (
          <Stack.Screen key={name} name={name} component={Component} options={{ title }} />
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
      onReady={noteCurrent}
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
