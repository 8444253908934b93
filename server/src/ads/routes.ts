import type { adRoutes } from '@parlark/contract/ads';
import { localDate } from '@parlark/rules/calendar';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function adHandlers({ services }: Context): Handlers<typeof adRoutes> {
  return { 'GET /sponsors': () => ({ cards: services.sponsors.cardsOn(localDate(Date.now(), 'UTC')) }) };
}
