import type { ScreenTable } from '../../navigation/screenTable';

export interface GamesParams {
  Games: undefined;
  RoundGames: { roundId: string };
  ChangeGames: { roundId: string };
}

export const gamesScreens: ScreenTable<GamesParams> = {
  Games: {
    path: 'my/games',
    title: 'Games',
    footer: 'home',
    load: async () => (await import('./GamesScreen')).GamesScreen,
  },
  RoundGames: {
    path: 'round/:roundId/games',
    title: 'Games',
    load: async () => (await import('./RoundGamesScreen')).RoundGamesScreen,
  },
  ChangeGames: {
    path: 'round/:roundId/games/change',
    title: 'Change games',
    load: async () => (await import('./ChangeGamesScreen')).ChangeGamesScreen,
  },
};
