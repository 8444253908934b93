import type { ScreenTable } from '../../navigation/screenTable';

export interface PlayerParams {
  Friends: undefined;
  Leaderboard: { roundId: string };
  RoundGroup: { roundId: string };
}

export const playerScreens: ScreenTable<PlayerParams> = {
  Friends: {
    path: 'my/friends',
    title: 'Friends',
    footer: 'lists',
    load: async () => (await import('./FriendsScreen')).FriendsScreen,
  },
  Leaderboard: {
    path: 'round/:roundId/leaderboard',
    title: 'Leaderboard',
    load: async () => (await import('./LeaderboardScreen')).LeaderboardScreen,
  },
  RoundGroup: {
    path: 'round/:roundId/group',
    title: 'Players',
    load: async () => (await import('./RoundGroupScreen')).RoundGroupScreen,
  },
};
