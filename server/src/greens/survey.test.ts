import { planeAt } from '@parlark/rules/distance/plane';
import { describePutt } from '@parlark/rules/greens/describe';
import { covers, fallAt, readPutt } from '@parlark/rules/greens/slope';
import { expect, test } from 'vitest';
import { at, patch } from '../../../test/support/ground';
import { siteAround, surveyGreen } from './survey';

const site = siteAround(patch(-12, -12, 12, 12), at(0, 0));
const fromCentre = (spot) => planeAt(at(0, 0)).toXY(planeAt(site.origin).toPoint(spot));
const survey = (heightAt) => surveyGreen(site, site.spots.map(fromCentre).map(heightAt));
const fall = (map, east, north) => fallAt(map, planeAt(map.origin).toXY(at(east, north)));
const near = (x, y) => ({ x: expect.closeTo(x, 0.6), y: expect.closeTo(y, 0.6) });
const radiiOf = (traces) => traces.flat().map(([x, y]) => Math.hypot(...Object.values(fromCentre({ x, y }))));

const tilted = ({ x, y }) => 100 + 0.02 * x + 0.015 * y;
/** Its slope is 0.4% for each metre from the middle. */
const bowl = ({ x, y }) => 100 + 0.002 * (x * x + y * y);

test('a tilted plane has the same slope everywhere, up to its edge', () => {
  const map = survey(tilted);
  for (const [east, north] of [
    [0, 0],
    [-12, 12],
    [7.3, -12],
  ])
    expect(fall(map, east, north)).toEqual(near(-2, -1.5));
  expect(map.slopeBands.map((band) => band.length)).toEqual([1, 1, 0, 0, 0, 0]);
});

test('a bowl falls toward its middle, and its bands and contours are circles', () => {
  const map = survey(bowl);
  expect([fall(map, 0, 0), fall(map, 5, 0), fall(map, -6, 8)]).toEqual([near(0, 0), near(-2, 0), near(2.4, -3.2)]);
  expect(Math.min(...radiiOf(map.slopeBands[1]))).toBeCloseTo(5, 0);
  for (const radius of radiiOf(map.contours.slice(0, 1))) expect(radius).toBeCloseTo(Math.sqrt(0.1 / 0.002), 0.5);
});

test('a putt gives its length, rise and side slope as the golfer faces the pin', () => {
  const map = survey(tilted);
  const read = (ball, pin, units) =>
    describePutt(readPutt(map, ball, pin), units).map((part) => Object.values(part).join(' '));
  expect(read(at(0, -10), at(0, 0), 'metres')).toEqual(['10.0 m To the pin', '15 cm Uphill', '2.0% Right to left']);
  expect(read(at(0, 10), at(0, 0), 'yards')).toEqual(['33 ft To the pin', '6 in Downhill', '2.0% Left to right']);
  expect(read(at(3, 3), at(3, 3), 'yards')).toEqual(['0 ft To the pin', '0 in Level', '0.0% No side slope']);
  expect([covers(map, at(0, 30)), readPutt(map, at(0, 30), at(0, 0))]).toEqual([false, null]);
});

test('the noise of a survey does not read as slope', () => {
  const map = survey((_, cell) => 100 + 0.02 * Math.sin(cell * cell));
  expect(map.slopeBands.slice(1).flat()).toEqual([]);
});

test('a green with a gap in its survey gets no map', () => {
  expect(survey((spot) => (Math.hypot(spot.x - 5, spot.y) < 1 ? null : tilted(spot)))).toBeNull();
});
