import { accountRoutes } from './account';
import { adRoutes } from './ads';
import { authRoutes } from './auth';
import { chatRoutes } from './chat';
import { correctionRoutes } from './corrections';
import { courseRoutes } from './courses';
import { friendRoutes } from './friends';
import { gameRoutes } from './games';
import { greenRoutes } from './greens';
import { groupRoutes } from './groups';
import { handicapRoutes } from './handicap';
import { historyRoutes } from './history';
import { officialRoutes } from './official';
import { roundRoutes } from './rounds';
import { scorecardRoutes } from './scorecards';
import { shotRoutes } from './shots';
import { statRoutes } from './stats';
import { subscriptionRoutes } from './subscriptions';
import { systemRoutes } from './system';
import { watchRoutes } from './watch';
import type { InputOf, ReplyOf } from './route';

export const routes = {
  ...accountRoutes,
  ...adRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...correctionRoutes,
  ...courseRoutes,
  ...friendRoutes,
  ...gameRoutes,
  ...greenRoutes,
  ...groupRoutes,
  ...handicapRoutes,
  ...historyRoutes,
  ...officialRoutes,
  ...roundRoutes,
  ...scorecardRoutes,
  ...shotRoutes,
  ...statRoutes,
  ...subscriptionRoutes,
  ...systemRoutes,
  ...watchRoutes,
};

export type RouteName = keyof typeof routes;
export type RouteInput<Name extends RouteName> = InputOf<(typeof routes)[Name]>;
export type RouteReply<Name extends RouteName> = ReplyOf<(typeof routes)[Name]>;
