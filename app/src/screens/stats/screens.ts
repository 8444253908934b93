import type { ScreenTable } from '../../navigation/screenTable';

export interface StatsParams {
  Stats: undefined;
  Trophies: undefined;
  Bag: undefined;
}

export const statsScreens: ScreenTable<StatsParams> = {
  Stats: {
    path: 'my/stats',
    title: 'Stats',
    footer: 'progress',
    load: async () => (await import('./StatsScreen')).StatsScreen,
  },
  Trophies: {
    path: 'my/trophies',
    title: 'Trophies',
    footer: 'progress',
    load: async () => (await import('./TrophiesScreen')).TrophiesScreen,
  },
  Bag: {
    path: 'my/bag',
    title: 'Your bag',
    footer: 'progress',
    load: async () => (await import('./BagScreen')).BagScreen,
  },
};
