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
  Friends: { path: 'my/friends', title: 'Friends', footer: 'lists' },
  Golfer: { path: 'golfer/:golferId', title: 'Golfer', footer: 'lists' },
  Blocked: { path: 'my/blocked', title: 'Blocked golfers', footer: 'me' },
  Leaderboard: { path: 'round/:roundId/leaderboard', title: 'Leaderboard' },
  SharedLeaderboard: { path: 'live/:token', title: 'Leaderboard', audience: 'anyone' },
  RoundGroup: { path: 'round/:roundId/group', title: 'Players' },
  Join: { path: 'join/:code?', title: 'Join a round', audience: 'anyone', footer: 'none' },
};
