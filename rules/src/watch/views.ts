// Golfers, rounds and courses, cut down to what a watch shows.
import { DAY_MS } from '../calendar';
import { isStrangersTee } from '../course/detail';
import { nineNames, teeLabel } from '../course/labels';
import { trackOf } from '../course/shapes';
import type { CourseDetail, Hole } from '../course/types';
import type { Point } from '../distance/point';
import type { User } from '../golfer';
import { proCoversRound } from '../pro';
import { requireOwnCard } from '../round/access';
import { cardOf } from '../round/card';
import { likelyTee } from '../round/plan';
import { nineCount, routingOverNines, routingsOf } from '../round/routing';
import type { Player, Round, RoundRecord } from '../round/types';
import { CLUBS, clubsInBag } from '../shots/clubs';
import { playedShots } from '../shots/played';
import type { WatchCourse, WatchGolfer, WatchMap, WatchRound } from './types';

/** These keep the largest club's round inside the 64 kB that one message to an Apple Watch may hold. */
const MOST_GREEN_POINTS = 40;
const MOST_LINE_POINTS = 3;

/** A round left unfinished for longer than this is not put on the wrist unasked. */
const STALE_ROUND_MS = DAY_MS;

/** To about ten centimetres. */
function shortened({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

function thinned(points: readonly Point[], most: number): Point[] {
  const kept = new Set(Array.from({ length: most }, (_, at) => Math.round((at * (points.length - 1)) / (most - 1))));
  return points.filter((_, at) => kept.has(at)).map(shortened);
}

function mapOf(holes: readonly Hole[], groundHoles: readonly number[]): WatchMap {
  return {
    greens: holes
      .filter(({ number }) => groundHoles.includes(number))
      .map(({ number, green, greenFront, greenCentre, greenBack }) => ({
        number,
        green: thinned(green, MOST_GREEN_POINTS),
        greenFront: greenFront && shortened(greenFront),
        greenCentre: greenCentre && shortened(greenCentre),
        greenBack: greenBack && shortened(greenBack),
      })),
    lines: holes.map((hole) => thinned(trackOf(hole), MOST_LINE_POINTS)),
  };
}

export function golferForWatch({ id, units, isPro, proExpiresAt, bag }: User): WatchGolfer {
  return {
    id,
    units,
    proUntil: isPro && proExpiresAt !== null ? Date.parse(proExpiresAt) : 0,
    clubs: clubsInBag(bag).map(({ club }) => ({ id: club, name: CLUBS[club].name })),
  };
}

type RoundInPlay = Pick<Round, 'id' | 'startedAt' | 'source'> & Pick<Player, 'accepted'>;

/** The id of the latest round that the golfer is out playing. `heldId` is the one that the watch already shows. */
export function roundForWrist(inPlay: readonly RoundInPlay[], now: number, heldId?: string): string | undefined {
  return inPlay
    .filter(({ accepted, source }) => accepted && source === 'live')
    .filter(({ id, startedAt }) => id === heldId || now - Date.parse(startedAt) < STALE_ROUND_MS)
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt))[0]?.id;
}

export function roundForWatch(record: RoundRecord, course: CourseDetail | null, user: User, now: number): WatchRound {
  const { round } = record;
  const own = requireOwnCard(record.players, user.id);
  const rows = cardOf(record, own).holes.sort((a, b) => round.holes.indexOf(a.hole) - round.holes.indexOf(b.hole));
  return {
    id: round.id,
    courseName: round.courseName,
    startedAt: Date.parse(round.startedAt),
    canScore: proCoversRound(user, round.startedAt, now),
    holes: rows.map(({ hole, groundHole, par }) => ({ hole, ground: groundHole, par })),
    scores: record.scores
      .filter(({ playerId }) => playerId === own.id)
      .map(({ hole, pickedUp, putts, stamps }) => ({
        hole,
        strokes: rows.find((row) => row.hole === hole)?.gross ?? null,
        pickedUp,
        strokesAt: Math.max(stamps.strokes?.[0] ?? 0, stamps.pickedUp?.[0] ?? 0),
        putts,
        puttsAt: stamps.putts?.[0] ?? 0,
      })),
    shots: playedShots(own.shots).map(({ id, hole }) => ({ id, hole })),
    map: course && mapOf(course.holes, round.groundHoles),
  };
}

function routingsAt(detail: CourseDetail): WatchCourse['routings'] {
  if (nineCount(detail.holes.length) < 3) return routingsOf(detail.holes.length);
  const names = nineNames(detail);
  const pairs = names.flatMap((out, first) =>
    names.flatMap((home, second) =>
      first === second ? [] : { name: `${out}, ${home}`, ...routingOverNines(first, second) },
    ),
  );
  return [...pairs, ...names.map((name, nine) => ({ name, ...routingOverNines(nine, null) }))];
}

export function courseForWatch(detail: CourseDetail, { gender }: User, lastTeeId?: string | null): WatchCourse {
  const usual = detail.tees.find(({ id }) => id === lastTeeId) ?? likelyTee(detail.tees, gender);
  const routings = routingsAt(detail);
  const played = routings.flatMap(({ groundHoles }) => groundHoles);
  return {
    id: detail.course.id,
    name: detail.course.name,
    tees: detail.tees
      .filter((tee) => tee === usual || !isStrangersTee(tee))
      .sort((a, b) => Number(b === usual) - Number(a === usual))
      .map((tee) => ({ id: tee.id, name: teeLabel(tee), pars: tee.holes.map(({ par }) => par) })),
    routings,
    map: mapOf(detail.holes, played),
  };
}
