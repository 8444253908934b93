import type { ScreenTable } from '../../navigation/screenTable';

export interface GamesParams {
  Games: undefined;
  RoundGames: { roundId: string };
  ChangeGames: { roundId: string };
}

export const gamesScreens: ScreenTable<GamesParams> = {
  Games: { path: 'my/games', title: 'Games', footer: 'home' },
  RoundGames: { path: 'round/:roundId/games', title: 'Games' },
  ChangeGames: { path: 'round/:roundId/games/change', title: 'Change games' },
};
