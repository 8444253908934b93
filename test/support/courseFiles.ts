// Small course maps as an OpenStreetMap mapper would draw them. Holes run north, side by side, 100 m apart.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importCourses } from '@parlark/server/courses/import/importCourses';
import { findCourse } from '@parlark/server/courses/queries';
import { at, patch } from './ground';

const positions = (points) => points.map(({ lat, lng }) => [lng, lat]);

const feature = (properties, type, coordinates) => ({ type: 'Feature', properties, geometry: { type, coordinates } });

export const anArea = (tags, points) => feature(tags, 'Polygon', [positions([...points, points[0]])]);
export const aLine = (tags, points) => feature(tags, 'LineString', positions(points));
export const aPoint = (tags, point) => feature(tags, 'Point', positions([point])[0]);

export const teeOf = (place, origin) => at(place * 100, 0, origin);
export const greenOf = (place, origin) => at(place * 100, 300 + place, origin);

export function aGreen(place, tags = {}, origin = undefined) {
  return anArea(
    { golf: 'green', ...tags },
    patch(place * 100 - 12, 285 + place, place * 100 + 12, 315 + place, origin),
  );
}

/** `holes` are each line's tags. */
export function aClub(name, holes, origin) {
  return [
    anArea(
      { leisure: 'golf_course', name, 'addr:city': 'Testham', 'addr:country': 'GB' },
      patch(-60, -60, 3700, 420, origin),
    ),
    ...holes.flatMap((tags, place) => [
      aLine({ golf: 'hole', ...tags }, [teeOf(place, origin), greenOf(place, origin)]),
      aGreen(place, {}, origin),
    ]),
  ];
}

export const geoJson = (features) => JSON.stringify({ type: 'FeatureCollection', features });

/** Imports a folder of these files, and returns the report and each course that they are about. */
export async function importFiles(db, files) {
  const folder = await mkdtemp(path.join(tmpdir(), 'parlark-'));
  try {
    for (const [name, content] of Object.entries(files)) await writeFile(path.join(folder, name), content);
    const { report, courseIds } = await importCourses(db, [folder]);
    return { report, courses: await Promise.all(courseIds.map((id) => findCourse(db, id, null))) };
  } finally {
    await rm(folder, { recursive: true });
  }
}
