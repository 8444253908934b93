import type { careerStat, trophy } from '@parlark/contract/stats';
import type { PlayedRound } from '@parlark/rules/round/played';
import { STATS, STAT_GROUPS } from '@parlark/rules/stats/definitions';
import { careerOf } from '@parlark/rules/stats/holes';
import { RECENT_PERIODS, type Period } from '@parlark/rules/stats/period';
import { measure } from '@parlark/rules/stats/report';
import { TROPHIES } from '@parlark/rules/trophies/catalogue';
import { trophyRoom } from '@parlark/rules/trophies/standing';
import type { z } from 'zod';
import type { Database } from '../database/connect';
import { findPlayedRounds, type PlayedRoundOptions } from '../rounds/playedRounds';

type NamedTrophy = z.infer<typeof trophy>;

/** Room for rounds under way or left blank, which are no part of a career. */
const SPARE_ROUNDS = 5;

export async function findCareer(db: Database, userId: string, options?: PlayedRoundOptions): Promise<PlayedRound[]> {
  return careerOf(await findPlayedRounds(db, userId, options));
}

/** Enough of a career to hold a period and the one before it. */
export async function findCareerAround(
  db: Database,
  userId: string,
  period: Period,
  { withShots = false } = {},
): Promise<PlayedRound[]> {
  if (typeof period === 'number') return findCareer(db, userId, { yearRange: [period - 1, period], withShots });
  const needed = 2 * RECENT_PERIODS[period];
  const recent = await findCareer(db, userId, { limit: needed + SPARE_ROUNDS, withShots });
  return recent.length >= needed ? recent : findCareer(db, userId, { withShots });
}

export function namedTrophies(career: PlayedRound[]): NamedTrophy[] {
  return trophyRoom(career).map((standing) => ({ ...standing, title: TROPHIES[standing.code].title }));
}

/** Every stat over a whole career, with the words that explain it, for a golfer's export. */
export async function exportStats(
  db: Database,
  userId: string,
): Promise<{ stats: z.infer<typeof careerStat>[]; trophies: NamedTrophy[] }> {
  const career = await findCareer(db, userId);
  const stats = Object.values(STAT_GROUPS).flatMap(({ title: group, ids }) =>
    ids.map((id) => ({ id, group, label: STATS[id].label, meaning: STATS[id].meaning, ...measure(STATS[id], career) })),
  );
  return { stats, trophies: namedTrophies(career) };
}
