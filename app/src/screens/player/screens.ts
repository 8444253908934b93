import type { ScreenTable } from '../../navigation/screenTable';

export interface PlayerParams {
  Friends: undefined;
  Golfer: { golferId: string };
  Blocked: undefined;
  Leaderboard: { roundId: string };
  SharedLeaderboard: { token: string };
  RoundGroup: { roundId: string };
  Join: { code?: string } | undefined;
}

export const playerScreens: ScreenTable<PlayerParams> = {
  Friends: {
    path: 'my/friends',
    title: 'Friends',
    footer: 'lists',
    load: async () => (await import('../socialScreens')).FriendsScreen,
  },
  Golfer: {
    path: 'golfer/:golferId',
    title: 'Golfer',
    footer: 'lists',
    load: async () => (await import('../socialScreens')).GolferScreen,
  },
  Blocked: {
    path: 'my/blocked',
    title: 'Blocked golfers',
    footer: 'me',
    load: async () => (await import('../socialScreens')).BlockedScreen,
  },
  Leaderboard: {
    path: 'round/:roundId/leaderboard',
    title: 'Leaderboard',
    load: async () => (await import('../socialScreens')).LeaderboardScreen,
  },
  SharedLeaderboard: {
    path: 'live/:token',
    title: 'Leaderboard',
    audience: 'anyone',
    load: async () => (await import('../socialScreens')).SharedLeaderboardScreen,
  },
  RoundGroup: {
    path: 'round/:roundId/group',
    title: 'Players',
    load: async () => (await import('../socialScreens')).RoundGroupScreen,
  },
  Join: {
    path: 'join/:code?',
    title: 'Join a round',
    audience: 'anyone',
    footer: 'none',
    load: async () => (await import('../socialScreens')).JoinScreen,
  },
};
