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
  Stats: { path: 'my/stats', title: 'Stats', footer: 'progress' },
  StatTable: { path: 'my/stats/table/:group', title: 'All stats', footer: 'progress' },
  Career: { path: 'my/stats/career', title: 'Career', footer: 'progress' },
  Benchmarks: { path: 'my/stats/benchmarks', title: 'Benchmarks', footer: 'progress' },
  StrokesGained: { path: 'my/stats/strokes-gained', title: 'Strokes gained', footer: 'progress' },
  Clubs: { path: 'my/clubs', title: 'Club distances', footer: 'progress' },
  Club: { path: 'my/clubs/:club', title: 'Club', footer: 'progress' },
  Trophies: { path: 'my/trophies', title: 'Trophies', footer: 'progress' },
  Bag: { path: 'my/bag', title: 'Your bag', footer: 'progress' },
};
