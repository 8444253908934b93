import type { ScreenTable } from '../../navigation/screenTable';

export interface HomeParams {
  Home: undefined;
  Unsent: undefined;
}

export const homeScreens: ScreenTable<HomeParams> = {
  Home: { path: '', title: 'Parlark', footer: 'home' },
  Unsent: { path: 'my/unsent', title: 'Unsent changes', footer: 'home' },
};
