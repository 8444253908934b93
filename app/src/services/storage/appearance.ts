// The theme belongs to the device, not the account, so that it holds on the sign-in screen too.
import { Appearance, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from './keyValueStore';
import { openShelf, type Shelf } from './shelf';

type ThemeChoice = 'system' | 'light' | 'dark';

export const chosenTheme = createStore<ThemeChoice>(() => 'system');

const shelfIn = (store: KeyValueStore): Shelf<{ theme: ThemeChoice }> => openShelf(store, 'appearance', ['theme']);

function show(theme: ThemeChoice): void {
  chosenTheme.setState(theme);
  // A phone draws its own keyboard and pickers, and has to be told.
  if (Platform.OS !== 'web') Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}

export async function loadAppearance(store: KeyValueStore): Promise<void> {
  const stored = await shelfIn(store).get('this');
  if (stored) show(stored.theme);
}

export function chooseTheme(store: KeyValueStore, theme: ThemeChoice): Promise<void> {
  show(theme);
  return shelfIn(store).put('this', { theme });
}
