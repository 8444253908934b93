import type { routes } from '@parlark/contract/routes';
import { accountBackground } from './account/background';
import { accountHandlers } from './account/routes';
import { adHandlers } from './ads/routes';
import { authHandlers } from './auth/routes';
import { chatHandlers } from './chat/routes';
import type { Background, Context } from './context';
import { correctionHandlers } from './corrections/routes';
import { courseHandlers } from './courses/routes';
import { friendHandlers } from './friends/routes';
import { gameHandlers } from './games/routes';
import { greenHandlers } from './greens/routes';
import { groupHandlers } from './groups/routes';
import { handicapHandlers } from './handicap/routes';
import { historyHandlers } from './history/routes';
import type { Handlers } from './http/handlers';
import { officialBackground } from './official/background';
import { officialHandlers } from './official/routes';
import { realtimeBackground } from './realtime/background';
import { roundHandlers } from './rounds/routes';
import { scorecardHandlers } from './scorecards/routes';
import { shotHandlers } from './shots/routes';
import { statHandlers } from './stats/routes';
import { subscriptionBackground } from './subscriptions/background';
import { subscriptionHandlers } from './subscriptions/routes';
import { systemHandlers } from './system/routes';
import { watchHandlers } from './watch/routes';

export function createHandlers(context: Context): Handlers<typeof routes> {
  return {
    ...accountHandlers(context),
    ...adHandlers(context),
    ...authHandlers(context),
    ...chatHandlers(context),
    ...correctionHandlers(context),
    ...courseHandlers(context),
    ...friendHandlers(context),
    ...gameHandlers(context),
    ...greenHandlers(context),
    ...groupHandlers(context),
    ...handicapHandlers(context),
    ...historyHandlers(context),
    ...officialHandlers(context),
    ...roundHandlers(context),
    ...scorecardHandlers(context),
    ...shotHandlers(context),
    ...statHandlers(context),
    ...subscriptionHandlers(context),
    ...systemHandlers(context),
    ...watchHandlers(context),
  };
}

export function createBackgrounds(context: Context): Background[] {
  return [
    accountBackground(context),
    officialBackground(context),
    realtimeBackground(context),
    subscriptionBackground(context),
  ];
}
