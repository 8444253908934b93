import { accountScreens, type AccountParams } from '../screens/account/screens';
import { chatScreens, type ChatParams } from '../screens/chat/screens';
import { courseScreens, type CourseParams } from '../screens/course/screens';
import { gamesScreens, type GamesParams } from '../screens/games/screens';
import { handicapScreens, type HandicapParams } from '../screens/handicap/screens';
import { holeScreens, type HoleParams } from '../screens/hole/screens';
import { homeScreens, type HomeParams } from '../screens/home/screens';
import { photoScreens, type PhotoParams } from '../screens/photo/screens';
import { playerScreens, type PlayerParams } from '../screens/player/screens';
import { roundScreens, type RoundParams } from '../screens/round/screens';
import { statsScreens, type StatsParams } from '../screens/stats/screens';
import { watchScreens, type WatchParams } from '../screens/watch/screens';
import type { ScreenTable } from './screenTable';

export type ScreenParams = HomeParams &
  RoundParams &
  HoleParams &
  AccountParams &
  CourseParams &
  PlayerParams &
  ChatParams &
  GamesParams &
  HandicapParams &
  StatsParams &
  PhotoParams &
  WatchParams;

export type ScreenName = keyof ScreenParams;

/** The first screen for an audience is where that audience starts. */
export const screens: ScreenTable<ScreenParams> = {
  ...homeScreens,
  ...roundScreens,
  ...holeScreens,
  ...accountScreens,
  ...courseScreens,
  ...playerScreens,
  ...chatScreens,
  ...gamesScreens,
  ...handicapScreens,
  ...statsScreens,
  ...photoScreens,
  ...watchScreens,
};
