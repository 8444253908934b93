import { expect, test } from 'vitest';
import { aMappedHole, at, patch } from '../../../test/support/ground';
import { isOffCourse, otherTeeUnderfoot } from './whereabouts';

const holes = [
  aMappedHole(),
  aMappedHole({
    number: 2,
    line: [at(15, 410), at(2500, 410)],
    teeBoxes: [patch(12, 405, 40, 415)],
    green: [],
    greenCentre: at(2500, 410),
  }),
];
const twiceRound = { holes: [1, 2, 3, 4], groundHoles: [1, 2, 1, 2] };

test('off course is more than a kilometre from the nearest hole, not from the clubhouse', () => {
  const golfers = [at(3490, 410), at(3510, 410), at(-990, 200), at(-1010, 200), { lat: -52, lng: 179 }];
  expect(golfers.map((golfer) => isOffCourse(golfer, holes))).toEqual([false, true, false, true, true]);
  expect(isOffCourse(at(0, 0), [aMappedHole({ line: [], greenCentre: null })])).toBe(false);
});

test('standing on another tee offers its row, on the lap that comes next', () => {
  expect(otherTeeUnderfoot(at(30, 410), holes, twiceRound, 1)).toBe(2);
  expect(otherTeeUnderfoot(at(0, 20), holes, twiceRound, 2)).toBe(3);
  expect(otherTeeUnderfoot(at(30, 410), holes, twiceRound, 3)).toBe(4);
});

test('nothing is offered on the open hole’s own tee, fairway or green, or for a hole outside the round', () => {
  for (const golfer of [at(0, 20), at(0, 200), at(9, 410)])
    expect(otherTeeUnderfoot(golfer, holes, twiceRound, 1)).toBeNull();
  expect(otherTeeUnderfoot(at(30, 410), holes, { ...twiceRound, holes: [1] }, 1)).toBeNull();
});
