import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aMappedHole, at, patch } from '../../../test/support/ground';
import { isRough } from './fix';
import { greenDistances } from './green';

const rounded = (distances) => Object.values(distances).map((metres) => metres && Math.round(metres));

test.each([
  ['the tee', at(0, 0), [385, 400, 415]],
  ['pin high to the right, across its width', at(50, 400), [40, 50, 60]],
  ['over the back, where front and back change places', at(0, 440), [25, 40, 55]],
  ['on the green, with the front behind', at(0, 390), [null, 10, 25]],
])('front, centre and back from %s', (_, golfer, expected) => {
  expect(rounded(greenDistances(golfer, aMappedHole()))).toEqual(expected);
});

test('a green with no outline uses its marked edges, and never invents them', () => {
  expect(rounded(greenDistances(at(0, 440), aMappedHole({ green: [] })))).toEqual([25, 40, 55]);
  expect(rounded(greenDistances(at(0, 0), aMappedHole({ green: [], greenBack: null })))).toEqual([385, 400, null]);
  const centreOnly = aMappedHole({ green: [], greenFront: null, greenBack: null });
  expect(rounded(greenDistances(at(0, 0), centreOnly))).toEqual([null, 400, null]);
  expect(greenDistances(at(0, 0), { ...centreOnly, greenCentre: null })).toBeNull();
});

test('a southern hole that crosses the date line measures like any other', () => {
  const tee = { lat: -16.8, lng: 179.999 };
  const hole = aMappedHole({ greenCentre: at(300, 0, tee), green: patch(285, -10, 315, 10, tee) });
  expect(rounded(greenDistances(tee, hole))).toEqual([285, 300, 315]);
});

test('from anywhere off the green, its edges are between half its width and half its diagonal from the centre', () => {
  const metres = fc.integer({ min: -600, max: 600 });
  fc.assert(
    fc.property(metres, metres, (east, north) => {
      fc.pre(Math.hypot(east, north) > 19);
      const { front, centre, back } = greenDistances(at(east, 400 + north), aMappedHole());
      return [centre - front, back - centre].every((depth) => depth > 9.9 && depth < 18.1);
    }),
    { seed: 1 },
  );
});

test('a fix is rough when it is worse than 15 m, or does not say', () => {
  expect([15, 15.1, null].map((accuracy) => isRough({ ...at(0, 0), accuracy }))).toEqual([false, true, true]);
});
