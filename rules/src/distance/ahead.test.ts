import { expect, test } from 'vitest';
import { aMappedHole, at, patch } from '../../../test/support/ground';
import { hasReached, hazardsAhead, isOnHole, layUpsAhead, metresOn, suggestedTarget } from './ahead';
import { planHole } from './holePlan';
import { metresBetween } from './point';

const hazard = (type, points) => ({ type, name: type, points });

function figuresFrom(north, hazards, target = { x: 0, y: 400 }) {
  const ahead = hazardsAhead(planHole(aMappedHole({ hazards })), { x: 0, y: north }, target);
  return ahead.map(({ type, reach, carry }) => `${type} ${Math.round(reach)}/${Math.round(carry)}`);
}

test('a hole is laid out with its tee at the bottom, whichever way it runs', () => {
  const { tee, flag, plane } = planHole(aMappedHole({ line: [at(300, 700), at(0, 400)] }));
  expect([tee.x, tee.y, flag.x, flag.y, plane.heading].map((value) => Math.round(value) + 0)).toEqual([
    0, 0, 0, 424, 225,
  ]);
});

test('hazards give their reach and carry, nearest first, until they are behind the golfer', () => {
  const hazards = [hazard('water', patch(-5, 340, 5, 370)), hazard('bunker', patch(-3, 220, 3, 235))];
  expect(figuresFrom(0, hazards)).toEqual(['bunker 220/235', 'water 340/370']);
  expect(figuresFrom(250, hazards)).toEqual(['water 90/120']);
});

test('water that runs across the hole at an angle is measured on the line that the golfer aims along', () => {
  const creek = [hazard('water', [at(-100, 50), at(100, 250), at(100, 270), at(-100, 70)])];
  expect(figuresFrom(0, creek)).toEqual(['water 150/170']);
  expect(figuresFrom(0, creek, { x: -70, y: 240 })).toEqual(['water 121/137']);
});

test('a horseshoe of water with room to land inside it is two carries', () => {
  const outer = [at(-30, 100), at(40, 100), at(40, 300), at(-30, 300)];
  const inner = [at(-30, 280), at(20, 280), at(20, 120), at(-30, 120)];
  expect(figuresFrom(0, [hazard('water', [...outer, ...inner])])).toEqual(['water 100/120', 'water 280/300']);
});

test('only the part of a great lake that lies beside the hole is measured', () => {
  expect(figuresFrom(0, [hazard('water', patch(20, 200, 2000, 240))])).toEqual(['water 201/244']);
});

test('a stream that crosses twice is two hazards, and none where it runs through a pond', () => {
  const stream = hazard('stream', [at(-90, 150), at(90, 150), at(90, 330), at(-90, 330)]);
  expect(figuresFrom(0, [stream])).toEqual(['stream 150/150', 'stream 330/330']);
  expect(figuresFrom(0, [stream, hazard('water', patch(-50, 140, 50, 160))])).toEqual([
    'water 140/160',
    'stream 330/330',
  ]);
});

test('lay-ups are in the golfer’s units, and only well ahead of them', () => {
  const plan = planHole(aMappedHole());
  const from = (y, units) => layUpsAhead(plan, { x: 0, y }, units).map(({ leaves, spot }) => [leaves, 400 - spot.y]);
  expect(from(0, 'yards')).toEqual([100, 150, 200].map((yards) => [yards, expect.closeTo(yards * 0.9144, 0)]));
  expect(from(230, 'metres')).toEqual([[100, expect.closeTo(100, 0)]]);
});

test('the target starts down the line of a dogleg, leaves a full wedge, and is the flag once in range', () => {
  const dogleg = planHole(aMappedHole({ line: [at(-205, 150), at(0, 150), at(0, 400)] }));
  expect(metresBetween(dogleg.plane.toPoint(suggestedTarget(dogleg, dogleg.tee)), at(0, 150))).toBeLessThan(3);

  const plan = planHole(aMappedHole());
  expect(metresOn(plan, suggestedTarget(plan, { x: 0, y: 170 }), plan.flag)).toBeCloseTo(90, 0);
  expect(suggestedTarget(plan, { x: 0, y: 250 })).toBe(plan.flag);
});

test('a chosen target stays until the golfer has walked up to it', () => {
  const plan = planHole(aMappedHole());
  const reached = (y, target) => hasReached(plan, { x: 0, y }, { x: 0, y: target }, plan.tee);
  expect([reached(2, 20), reached(100, 220), reached(200, 220)]).toEqual([false, false, true]);
});

test('a wild drive is still on the hole, and the far side of the course is not', () => {
  const plan = planHole(aMappedHole());
  expect([70, 300].map((x) => isOnHole(plan, { x, y: 200 }))).toEqual([true, false]);
});
