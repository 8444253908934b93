// A round that is being set up. It holds only what the golfer has chosen, and the rest follows from the course.
import { localDate } from '../calendar';
import { isStrangersTee } from '../course/detail';
import type { CourseDetail, Tee, TeeFigures } from '../course/types';
import { repeatGames } from '../games/setup';
import type { Game } from '../games/types';
import type { Gender } from '../golfer';
import { ownFirst } from '../names';
import { ratingFor, startingOn, teeForCard, teeHole } from './layout';
import { routingOn, type Routing } from './routing';
import { inCardOrder } from './rows';
import type { NewRound } from './start';
import type { Player, RoundRecord } from './types';

export type PlannedPlayer = Pick<Player, 'id' | 'userId' | 'name' | 'teeId' | 'handicapIndex'>;

export interface Plan {
  courseId: string | null;
  routing: Routing | null;
  firstHole: number | null;
  /** The golfer first. */
  players: PlannedPlayer[];
  games: Game[];
}

/** The same course, holes, group and games again, set up by `userId`. */
export function planRepeating(record: RoundRecord, userId: string): Plan {
  const { round, players } = record;
  // A deleted account leaves a card with no golfer, who will not be playing again.
  const stillHere = players.filter((card) => card.userId !== null || card.status !== 'deleted');
  const group = stillHere.map(({ id, userId, name, teeId, handicapIndex }) => ({
    id,
    userId,
    name,
    teeId,
    handicapIndex,
  }));
  return {
    courseId: round.courseId,
    routing: { holes: inCardOrder(round.holes), groundHoles: round.groundHoles },
    firstHole: null,
    players: ownFirst(group, userId),
    games: repeatGames(record),
  };
}

/** A player at today's handicap, where `golfers` knows it, and not the one from the round that is being repeated. */
export function atTodaysHandicap(
  player: PlannedPlayer,
  golfers: readonly { id: string; estimate: number | null }[],
): PlannedPlayer {
  return { ...player, handicapIndex: golfers.find(({ id }) => id === player.userId)?.estimate ?? player.handicapIndex };
}

/** The tee a golfer most likely plays: the middle one of those that are rated, and rated for them. */
export function likelyTee(tees: readonly Tee[], gender: Gender | null): Tee | undefined {
  const wishes: ((tee: Tee) => boolean)[] = [
    (tee) => !isStrangersTee(tee),
    (tee) => tee.gender === null || tee.gender === gender,
    (tee) => tee.rating !== null,
    (tee) => tee.par !== null,
  ];
  const fitting = wishes.reduce((left, wish) => (left.some(wish) ? left.filter(wish) : left), tees);
  return fitting[Math.floor(fitting.length / 2)];
}

/** What a card's tee lacks for these rows, in the words of a paper card. */
export function missingFigures(tee: TeeFigures, rows: readonly number[]): string[] {
  const holes = rows.map((row) => teeHole(tee, row));
  return [
    ...(ratingFor(tee, rows) === null && tee.rating === null ? ['rating', 'slope'] : []),
    ...(holes.some(({ par }) => par === null) ? ['pars'] : []),
    ...(holes.some(({ strokeIndex }) => strokeIndex === null) ? ['stroke indexes'] : []),
  ];
}

interface Occasion {
  roundId: string;
  gender: Gender | null;
  now: number;
}

/** The request that starts a planned round, complete enough to be played offline. Null on a course with no tee. */
export function requestFor(
  plan: Plan,
  { course, tees }: CourseDetail,
  { roundId, gender, now }: Occasion,
): NewRound | null {
  const chosenBy = (player?: PlannedPlayer): Tee | undefined => tees.find(({ id }) => id === player?.teeId);
  const ownTee = chosenBy(plan.players[0]) ?? likelyTee(tees, gender);
  if (!ownTee) return null;
  const { holes, groundHoles } = routingOn(ownTee.holes.length, plan.routing);
  return {
    id: roundId,
    courseId: course.id,
    courseName: course.name,
    teeId: ownTee.id,
    date: localDate(now, course.timeZone),
    startedAt: new Date(now).toISOString(),
    source: 'live',
    holes: startingOn(holes, plan.firstHole ?? 0),
    groundHoles,
    players: plan.players.map((player) => {
      const tee = chosenBy(player) ?? ownTee;
      return { ...player, teeId: tee.id, tee: teeForCard(tee, groundHoles) };
    }),
    games: plan.games,
  };
}
