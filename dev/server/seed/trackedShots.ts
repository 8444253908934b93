// Shots for a round that is already scored: each is swung again and again until it finishes where the card says it did.
import { randomUUID } from 'node:crypto';
import type { CourseDetail } from '@parlark/rules/course/types';
import { planeAt } from '@parlark/rules/distance/plane';
import { metresBetween, toRadians, type Point } from '@parlark/rules/distance/point';
import { FOOT_METRES, toMetres } from '@parlark/rules/distance/units';
import { requireOwnCard } from '@parlark/rules/round/access';
import { cardOf, type CardHole } from '@parlark/rules/round/card';
import type { RoundRecord } from '@parlark/rules/round/types';
import { likelyClub } from '@parlark/rules/shots/advice';
import type { BagClub, ClubId } from '@parlark/rules/shots/clubs';
import { groundReader } from '@parlark/rules/shots/ground';
import { teeOf } from '@parlark/rules/shots/marking';
import { applyShotEdits } from '@parlark/rules/shots/merge';
import { isAroundGreen } from '@parlark/rules/shots/played';
import type { Ground, ShotChanges } from '@parlark/rules/shots/types';
import { randomNormal } from 'd3-random';
import type { Random } from './simulatedGolf';

// prettier-ignore
const YARDS = {
  driver: 238, '3w': 214, '5w': 199, '4h': 185, '5i': 172, '6i': 162, '7i': 151, '8i': 140, '9i': 128,
  pw: 116, gw: 102, sw: 86, lw: 66,
};

const BAG = Object.entries(YARDS).map(([club, yards]): BagClub => ({
  club: club as ClubId,
  metres: toMetres(yards, 'yards'),
}));

const MOST_SWINGS = 150;

interface Ball {
  start: Point;
  ground: Ground;
}

type ReadGround = (point: Point) => Ground | null;

const reachOf = (club: ClubId | null): number => BAG.find((entry) => entry.club === club)?.metres ?? 0;

function swing({ start, ground }: Ball, club: ClubId | null, pin: Point, wildness: number, random: Random): Point {
  const [full, bell] = [reachOf(club), randomNormal.source(random)()];
  const isPartial = ground.toPinMetres < full - 8;
  const strike = random() < 0.05 * wildness ? 0.5 + random() * 0.3 : 0.99 + bell() * (isPartial ? 0.13 : 0.045);
  const length = (isPartial ? ground.toPinMetres : full) * strike;
  const angle = toRadians(1 + bell() * (isPartial ? 6 : 4) * Math.sqrt(wildness));
  return planeAt(start, ground.toPinMetres < full + 20 ? pin : ground.aim).toPoint({
    x: length * Math.sin(angle),
    y: length * Math.cos(angle),
  });
}

/** How likely a first putt of this length is to take so many. */
function chanceOfPutts(putts: number, metres: number): number {
  const holed = 1 / (1 + (metres / 2.2) ** 1.6);
  return [holed, 1 - holed][putts - 1] ?? metres / 15;
}

function fitsCard(hole: CardHole, from: Ball, to: Ball, shotsLeft: number, random: Random): boolean {
  const { lie, toPinMetres } = to.ground;
  if (shotsLeft === 0) return lie === 'green' && random() < chanceOfPutts(hole.putts ?? 2, toPinMetres);
  if (lie === 'green' || (lie === 'sand') !== (shotsLeft === 1 && Boolean(hole.sand))) return false;
  if (toPinMetres > shotsLeft * toMetres(YARDS['3w'], 'yards')) return false;
  if (from.ground.lie !== 'tee' || hole.par === 3) return true;
  const side = planeAt(from.start, from.ground.aim).toXY(to.start).x < 0 ? 'left' : 'right';
  return hole.fairway === (lie === 'fairway' ? 'hit' : side);
}

/** Empty when no swing would fit the card, as if the golfer had forgotten to track the hole. */
function shotsOn(hole: CardHole, tee: Ball, pin: Point, read: ReadGround, random: Random): ShotChanges[] {
  const shots: ShotChanges[] = [];
  let ball = tee;
  for (let left = (hole.strokes ?? 0) - (hole.putts ?? 0) - (hole.penalties ?? 0); left > 0; left--) {
    const club = likelyClub(BAG, ball.ground.lie, ball.ground, hole);
    let next: Ball | undefined;
    for (let swings = 0; !next && swings < MOST_SWINGS; swings++) {
      const start = swing(ball, club, pin, left === 1 ? 1 : 1 + swings / 25, random);
      const ground = read(start);
      if (ground && fitsCard(hole, ball, { start, ground }, left - 1, random)) next = { start, ground };
    }
    if (!next) return [];
    const wanted = Math.min(ball.ground.toPinMetres, reachOf(club));
    const isMishit = !isAroundGreen(ball.ground) && metresBetween(ball.start, next.start) < wanted * 0.75;
    shots.push({ ...ball, club, isMishit, penalties: ball === tee ? (hole.penalties ?? 0) : 0 });
    ball = next;
  }
  return [
    ...shots,
    { ...ball, club: 'putter', puttMetres: Math.ceil(ball.ground.toPinMetres / FOOT_METRES + 0.01) * FOOT_METRES },
  ];
}

export function withTrackedShots(
  record: RoundRecord,
  userId: string,
  course: CourseDetail,
  random: Random,
): RoundRecord {
  const read = groundReader(course);
  const at = record.round.startedAt;
  const shots = cardOf(record, requireOwnCard(record.players, userId)).holes.flatMap((hole) => {
    const layout = course.holes.find(({ number }) => number === hole.groundHole);
    const start = teeOf({ layout, metres: hole.metres });
    const ground = start && read(hole.groundHole, start);
    if (!start || !ground || !layout?.greenCentre || !hole.putts) return [];
    const tee: Ball = { start, ground: { ...ground, lie: 'tee' } };
    const played = shotsOn(hole, tee, layout.greenCentre, (point) => read(hole.groundHole, point), random);
    return played.map((shot) => ({ ...shot, id: randomUUID(), hole: hole.hole, editedAt: at }));
  });
  return applyShotEdits(record, { deviceId: 'seed', shots }, { userId, at });
}
