// Builders for mapped holes, laid out in metres east and north of one spot.
import { EARTH_RADIUS_METRES, toRadians } from '@parlark/rules/distance/point';

const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_METRES);
const ORIGIN = { lat: 52, lng: -1 };

export function at(east, north, origin = ORIGIN) {
  const lng = origin.lng + east / METRES_PER_DEGREE / Math.cos(toRadians(origin.lat));
  return { lat: origin.lat + north / METRES_PER_DEGREE, lng: lng > 180 ? lng - 360 : lng };
}

export function patch(west, south, east, north, origin) {
  return [at(west, south, origin), at(east, south, origin), at(east, north, origin), at(west, north, origin)];
}

/** A straight par 4 of 400 m, played due north to a green 20 m wide and 30 m deep. */
export function aMappedHole(fields = {}) {
  return {
    number: 1,
    par: 4,
    strokeIndex: 1,
    yardagePerTee: {},
    greenFront: at(0, 385),
    greenCentre: at(0, 400),
    greenBack: at(0, 415),
    green: patch(-10, 385, 10, 415),
    line: [at(0, 0), at(0, 400)],
    teeBoxes: [patch(-4, -5, 4, 30)],
    fairways: [],
    hazards: [],
    trees: [],
    ...fields,
  };
}
