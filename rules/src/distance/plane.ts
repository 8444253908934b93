import { EARTH_RADIUS_METRES, toRadians, type Point } from './point';

export interface XY {
  x: number;
  y: number;
}

/** The ground near one point, laid flat and measured in metres. Over a golf hole it is true to a few centimetres. */
export interface Plane {
  /** Where y points, in degrees clockwise from north. */
  heading: number;
  toXY: (point: Point) => XY;
  toPoint: (spot: XY) => Point;
}

const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_METRES);

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** y runs toward `ahead`, or north without it, and x to the right of that. */
export function planeAt(origin: Point, ahead: Point = origin): Plane {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(toRadians(origin.lat));
  const eastOf = (point: Point): number => wrapLongitude(point.lng - origin.lng) * metresPerDegreeEast;
  const northOf = (point: Point): number => (point.lat - origin.lat) * METRES_PER_DEGREE;
  const bearing = Math.atan2(eastOf(ahead), northOf(ahead));
  const [sin, cos] = [Math.sin(bearing), Math.cos(bearing)];
  return {
    heading: (bearing / toRadians(1) + 360) % 360,
    toXY(point) {
      const [east, north] = [eastOf(point), northOf(point)];
      return { x: east * cos - north * sin, y: east * sin + north * cos };
    },
    toPoint: ({ x, y }) => ({
      lat: origin.lat + (y * cos - x * sin) / METRES_PER_DEGREE,
      lng: wrapLongitude(origin.lng + (x * cos + y * sin) / metresPerDegreeEast),
    }),
  };
}
