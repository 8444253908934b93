import type { careerStat, trophy } from '@parlark/contract/stats';
import type { PlayedRound } from '@parlark/rules/round/played';
import { STATS, STAT_GROUPS } from '@parlark/rules/stats/definitions';
import { careerOf } from '@parlark/rules/stats/holes';
import { measure } from '@parlark/rules/stats/report';
import { TROPHIES } from '@parlark/rules/trophies/catalogue';
import { trophyRoom } from '@parlark/rules/trophies/standing';
import type { z } from 'zod';
import type { Database } from '../database/connect';
import { findPlayedRounds } from '../rounds/playedRounds';

type NamedTrophy = z.infer<typeof trophy>;

export async function findCareer(db: Database, userId: string): Promise<PlayedRound[]> {
  return careerOf(await findPlayedRounds(db, userId));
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
