import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { chosenTheme } from '../services/storage/appearance';

export function useScheme(): 'light' | 'dark' {
  const [chosen, system] = [useStore(chosenTheme), useColorScheme()];
  return (chosen === 'system' ? system : chosen) === 'dark' ? 'dark' : 'light';
}
