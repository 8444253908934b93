import type { ScreenTable } from '../../navigation/screenTable';

export interface StatsParams {
  Stats: undefined;
  StatTable: { group: string };
  Career: undefined;
  Benchmarks: undefined;
  StrokesGained: undefined;
  Clubs: undefined;
  Club: { club: string };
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
  StatTable: {
    path: 'my/stats/table/:group',
    title: 'All stats',
    footer: 'progress',
    load: async () => (await import('./StatTableScreen')).StatTableScreen,
  },
  Career: {
    path: 'my/stats/career',
    title: 'Career',
    footer: 'progress',
    load: async () => (await import('./CareerScreen')).CareerScreen,
  },
  Benchmarks: {
    path: 'my/stats/benchmarks',
    title: 'Benchmarks',
    footer: 'progress',
    load: async () => (await import('./BenchmarksScreen')).BenchmarksScreen,
  },
  StrokesGained: {
    path: 'my/stats/strokes-gained',
    title: 'Strokes gained',
    footer: 'progress',
    load: async () => (await import('./StrokesGainedScreen')).StrokesGainedScreen,
  },
  Clubs: {
    path: 'my/clubs',
    title: 'Club distances',
    footer: 'progress',
    load: async () => (await import('./ClubsScreen')).ClubsScreen,
  },
  Club: {
    path: 'my/clubs/:club',
    title: 'Club',
    footer: 'progress',
    load: async () => (await import('./ClubScreen')).ClubScreen,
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
