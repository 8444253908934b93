import { DAY_MS } from './calendar';
import type { User } from './golfer';

/** Everything that Pro pays for. The server's checks and the upgrade page both read this table. */
export const PAID_FEATURES = {
  games: { title: 'Every side game', detail: 'Wolf, Vegas, Animals and Hot Potato, several at once, with presses' },
  greenMaps: { title: 'Green maps', detail: 'Slopes and breaks, on courses that have them' },
  shots: { title: 'Shot tracking', detail: 'Your real distance with every club' },
  deepStats: { title: 'Strokes gained', detail: 'Your strengths and weaknesses, ranked' },
  benchmarks: { title: 'Benchmarks', detail: 'Your stats beside any handicap' },
  scorecardPhoto: { title: 'Scorecard photo', detail: 'Photograph a paper card to post it' },
  watchPlay: { title: 'Play from the watch', detail: 'Score and mark shots with the phone left behind' },
} as const;

export type PaidFeature = keyof typeof PAID_FEATURES;

export const STORE_NAMES = ['apple', 'google'] as const;
export const SUBSCRIPTION_STATUSES = ['trial', 'active', 'cancelled', 'expired'] as const;

export type StoreName = (typeof STORE_NAMES)[number];
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const STORE_TITLES: Record<StoreName, string> = { apple: 'the App Store', google: 'Google Play' };

/** The yearly subscription's id in both stores. */
export const PRO_PRODUCT_ID = 'golf.parlark.pro.yearly';

export type ProStanding = Pick<User, 'isPro' | 'proExpiresAt'>;

export function hasPro({ isPro, proExpiresAt }: ProStanding, now: number): boolean {
  return isPro && proExpiresAt !== null && Date.parse(proExpiresAt) > now;
}

const LATE_ARRIVAL_MS = 7 * DAY_MS;

/** A round begun while subscribed keeps its paid parts for a week after expiry, so that offline play can arrive. */
export function proCoversRound(standing: ProStanding, startedAt: string, now: number): boolean {
  if (hasPro(standing, now)) return true;
  // `isPro` is already false once a subscription has lapsed. A refund leaves no expiry, and so no grace.
  const expiry = Date.parse(standing.proExpiresAt ?? '');
  return Date.parse(startedAt) < expiry && expiry <= now && now < expiry + LATE_ARRIVAL_MS;
}
