// The figures shown on a hole, and where each would like to stand.
import { metresOn, type HazardAhead, type LayUp } from '@parlark/rules/distance/ahead';
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import type { XY } from '@parlark/rules/distance/plane';
import { boxAround, dotted, gap, isInBox, leastBy, overlaps, partWay, type Box } from '@parlark/rules/distance/shapes';
import { span } from '@parlark/rules/numbers';
import type { TrailMark } from '../shots/useShotTracking';
import { middleOf, toScreen, type Camera } from './camera';
import { controlAreas, type Viewport } from './framing';
import { HANDLE_SIZE } from './Handle';
import { placeLabels, type Label, type PlacedLabel } from './labels';
import type { Aim } from './useAim';

interface Wording {
  distance: (metres: number) => string;
  /** "~" while the fix is rough. */
  doubt: string;
  isFromTee: boolean;
  club: (metres: number) => string | null;
}

interface Scene {
  plan: HolePlan;
  camera: Camera;
  screen: Box;
  wording: Wording;
}

const HAZARD_NAMES = { bunker: 'Bunker', water: 'Water', stream: 'Stream' };
const ALONG_A_LEG = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];
const NUDGES = [0, ...span(1, 8).flatMap((step) => [step * 13, step * -13])];
const OUT_OF_RANGE_METRES = 290;
const CHIP_METRES = 30;
const CROWDED_POINTS = 14;
const ARC_HALF_WIDTH_METRES = 30;

/** A lay-up's arc round the green, from left to right. */
export function arcOf({ flag }: HolePlan, { spot }: LayUp): XY[] {
  const radius = gap(flag, spot);
  const middle = Math.atan2(spot.y - flag.y, spot.x - flag.x);
  return span(-6, 6).map((step) => {
    const angle = middle + ((step / 6) * ARC_HALF_WIDTH_METRES) / radius;
    return { x: flag.x + radius * Math.cos(angle), y: flag.y + radius * Math.sin(angle) };
  });
}

function inSight({ camera, screen }: Scene, spots: XY[]): XY[] {
  return spots.map((spot) => toScreen(camera, spot)).filter((spot) => isInBox(spot, screen));
}

function legPlaces(scene: Scene, from: XY, to: XY): Label['places'] {
  const seen = inSight(scene, dotted([from, to], 2));
  const [start, end] = [seen[0], seen.at(-1)];
  if (!start || !end) return () => [];
  const along = ALONG_A_LEG.map((share) => partWay(start, end, share));
  const beside = (shift: number): XY[] => along.map(({ x, y }) => ({ x: x + shift, y }));
  return (width) => [...along, ...beside(width / 2 + 28), ...beside(-width / 2 - 28), ...beside(width / 2 + 80)];
}

function aimLabels(scene: Scene, { from, target }: Aim): Label[] {
  const { plan, wording } = scene;
  const label = (key: string, text: string, leg: [XY, XY]): Label => {
    return { key, kind: 'aim', text, spoken: `${key}: ${text}`, places: legPlaces(scene, ...leg) };
  };
  const [shot, left] = [metresOn(plan, from, target), metresOn(plan, target, plan.flag)];
  // Beside the green it would only repeat the centre, over the ground that the golfer wants to see.
  if (left < 1 && shot < CHIP_METRES) return [];
  const advice = [wording.doubt + wording.distance(shot), wording.club(shot)].filter(Boolean).join(' · ');
  const toTarget = label('To the target', advice, [from, target]);
  const toGreen = label('Target to green', wording.distance(left), [target, plan.flag]);
  return [
    ...(left >= 1 && plan.hole.greenCentre ? [toTarget, toGreen] : [toTarget]),
    ...noteBeside(scene, from, 'origin', wording.isFromTee ? 'From the tee' : null),
  ];
}

/** Bunkers that are out of range and crowd each other share one label, until the golfer nears them or zooms in. */
function gathered(hazards: HazardAhead[], { scale }: Camera): HazardAhead[] {
  const roomOf = ({ edge }: HazardAhead): Box => boxAround(edge, CROWDED_POINTS / scale);
  const isFarSand = ({ type, reach }: HazardAhead): boolean => type === 'bunker' && reach > OUT_OF_RANGE_METRES;
  return hazards.reduce<HazardAhead[]>((groups, next) => {
    const group = groups.find((each) => isFarSand(each) && isFarSand(next) && overlaps(roomOf(each), roomOf(next)));
    if (!group) return [...groups, next];
    const joined = { ...group, edge: [...group.edge, ...next.edge], carry: Math.max(group.carry, next.carry) };
    return groups.map((each) => (each === group ? joined : each));
  }, []);
}

function hazardLabel(scene: Scene, { id, type, edge, reach, carry }: HazardAhead): Label {
  const { distance, doubt } = scene.wording;
  const middle = middleOf(boxAround(edge));
  const isLeft = middle.x < (leastBy(scene.plan.route, (spot) => gap(spot, middle))?.x ?? 0);
  const subject = inSight(scene, edge);
  const box = boxAround(subject, 8);
  const column = (x: number, cost: number): { x: number; y: number; cost: number }[] =>
    NUDGES.map((nudge) => ({ x, y: middleOf(box).y + nudge, cost: cost + Math.abs(nudge) }));
  function places(width: number): XY[] {
    const columns = [0, 24, 48].flatMap((out) => [
      ...column(box.min.x - width / 2 - out, out + (isLeft ? 0 : 90)),
      ...column(box.max.x + width / 2 + out, out + (isLeft ? 90 : 0)),
    ]);
    return subject.length === 0 ? [] : columns.sort((a, b) => a.cost - b.cost);
  }
  return {
    key: `hazard ${id}`,
    kind: type === 'bunker' ? 'sand' : 'water',
    text: doubt + [...new Set([reach, carry].map(distance))].join(' / '),
    spoken: `${HAZARD_NAMES[type]}: ${doubt}${distance(reach)} to reach, ${doubt}${distance(carry)} to carry`,
    places,
    subject,
  };
}

function layUpLabel(scene: Scene, layUp: LayUp): Label {
  const seen = inSight(scene, arcOf(scene.plan, layUp));
  const [left, right] = [seen[0], seen.at(-1)];
  return {
    key: `lay-up ${layUp.leaves}`,
    kind: 'note',
    text: String(layUp.leaves),
    spoken: `Lay-up that leaves ${layUp.leaves}`,
    places: (width) =>
      left && right
        ? [
            { x: left.x - width / 2, y: left.y },
            { x: right.x + width / 2, y: right.y },
          ]
        : [],
  };
}

function noteBeside(scene: Scene, spot: XY, key: string, text: string | null): Label[] {
  const [at] = inSight(scene, [spot]);
  if (!at || !text) return [];
  const places = (width: number): XY[] => [1, -1].map((side) => ({ x: at.x + side * (width / 2 + 16), y: at.y }));
  return [{ key, kind: 'note', text, spoken: text, places }];
}

interface Shown {
  plan: HolePlan;
  aim: Aim | null;
  trail: TrailMark[];
}

export function labelHole(
  { plan, aim, trail }: Shown,
  camera: Camera,
  viewport: Viewport,
  wording: Wording,
): PlacedLabel[] {
  const screen = { min: { x: 0, y: 0 }, max: { x: viewport.width, y: viewport.floor } };
  const scene = { plan, camera, screen, wording };
  const { hazards = [], layUps = [] } = aim ?? {};
  const around = (spots: XY[], margin: number): Box => boxAround(inSight(scene, spots), margin);
  const flag = toScreen(camera, plan.flag);
  const keepClear = [
    ...controlAreas(viewport),
    around(plan.green, 0),
    boxAround([flag, { x: flag.x + 18, y: flag.y - 30 }], 2),
    ...(aim ? [around([aim.target], HANDLE_SIZE / 2), around([aim.from], 14)] : []),
    ...trail.map(({ point }) => around([plan.plane.toXY(point)], 12)),
    ...hazards.filter(({ type }) => type === 'bunker').map(({ edge }) => around(edge, 0)),
  ];
  const labels = [
    ...(aim ? aimLabels(scene, aim) : []),
    ...gathered(hazards, camera).map((hazard) => hazardLabel(scene, hazard)),
    ...layUps.map((layUp) => layUpLabel(scene, layUp)),
    ...trail.flatMap(({ id, point, caption }) => noteBeside(scene, plan.plane.toXY(point), id, caption)),
  ];
  return placeLabels(labels, keepClear, viewport);
}
