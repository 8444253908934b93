import { randomUUID } from 'node:crypto';
import { newGame } from '@parlark/rules/games/setup';
import type { GameTerms } from '@parlark/rules/games/types';
import type { User } from '@parlark/rules/golfer';
import { span, toTenths } from '@parlark/rules/numbers';
import { likelyTee, requestFor, type PlannedPlayer } from '@parlark/rules/round/plan';
import type { RoundRecord } from '@parlark/rules/round/types';
import { randomLcg } from 'd3-random';
import type { DemoCourses } from './demoCourses';
import { playOut, type Random } from './simulatedGolf';
import { withTrackedShots } from './trackedShots';

interface SeasonGolfer {
  user: Pick<User, 'id' | 'displayName' | 'gender' | 'isPro'>;
  /** They start the season three strokes worse. */
  handicap: number;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const USUAL_SEASON = { rounds: 28, trackedRounds: 16, daysApart: 9 };
const ROTA = ['heronPoint', 'oldQuarry', 'heronPoint', 'larkMeadow', 'heronPoint', 'oldQuarry', 'heronPoint'] as const;
const GUESTS = Object.entries({ Ann: 14.2, Bo: 19.6, Cy: 22.1 });

function gamesFor({ user }: SeasonGolfer): GameTerms[] {
  return (user.isPro ? (['skins', 'match'] as const) : (['stableford'] as const)).map((type) =>
    newGame(type, randomUUID()),
  );
}

/** A golfer's rounds up to a few days ago, newest first: alone, with regular guests, and now and then with the friend. */
export function seasonOf(
  golfer: SeasonGolfer,
  friend: SeasonGolfer,
  courses: DemoCourses,
  random: Random,
  { rounds, trackedRounds, daysApart } = USUAL_SEASON,
): RoundRecord[] {
  const latest = Date.now() - (golfer.user.isPro ? 2 : 6) * DAY_MS;
  return span(0, rounds - 1).flatMap((age) => {
    const course = courses[ROTA[age % ROTA.length] ?? 'heronPoint'];
    const entryFor = ({ user, handicap }: SeasonGolfer): PlannedPlayer => ({
      id: randomUUID(),
      userId: user.id,
      name: user.displayName,
      teeId: likelyTee(course.tees, user.gender)?.id ?? null,
      handicapIndex: toTenths(handicap + (3 * age) / rounds) / 10,
    });
    const guests = GUESTS.map(([name, handicapIndex]) => ({
      id: randomUUID(),
      userId: null,
      name,
      teeId: null,
      handicapIndex,
    }));
    const company = [guests, [entryFor(friend)], guests.slice(1, 2), guests, []][age % 5] ?? [];
    const players = [entryFor(golfer), ...company];
    const games = company.length > 0 && age < rounds / 2 ? gamesFor(golfer) : [];
    const plan = { courseId: course.course.id, routing: null, firstHole: null, players, games };
    const now = latest - age * daysApart * DAY_MS;
    const request = requestFor(plan, course, { roundId: randomUUID(), gender: golfer.user.gender, now });
    if (!request) return [];
    const played = playOut({ ...request, startedAt: new Date(now).toISOString() }, golfer.user.id, random);
    const isTracked = golfer.user.isPro && age < trackedRounds;
    return isTracked ? withTrackedShots(played, golfer.user.id, course, randomLcg(age / rounds)) : played;
  });
}
