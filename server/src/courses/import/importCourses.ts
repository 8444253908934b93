import { resolve } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { OperatorError } from '../../operatorError';
import type { CourseEntry } from '../sources';
import { courseWords, courses } from '../tables';
import { courseFilesAt, formatOf, readText } from './files';
import { mappedCourses } from './layout/mappedCourses';
import { readCourseList, readGeoJsonList } from './lists/courseList';
import { cardFolderOf, readCardFolder } from './lists/yardageHub';
import { featuresOf } from './osm/elements';
import { hasOsmTags, mapFeaturesOf, parseGeoJson } from './osm/geoJson';
import { isOverpassAnswer, parseOverpass } from './osm/overpass';
import { pbfElements } from './osm/pbf';
import { parseOsmXml } from './osm/xml';
import { BrokenFile, NotCourseData, reading, type ImportReport, type Tally } from './report';
import { openWriter } from './writer';

type Progress = (message: string) => void;

const IMPORT_LOCK = 7_218_002;

async function readJson(path: string, tally: Tally): Promise<Iterable<CourseEntry>> {
  const json = reading('JSON', (): unknown => JSON.parse(readText(path)));
  if (isOverpassAnswer(json)) return mappedCourses(await featuresOf(parseOverpass(json)), tally);
  const features = parseGeoJson(json);
  return hasOsmTags(features) ? mappedCourses(mapFeaturesOf(features), tally) : readGeoJsonList(features, tally);
}

async function readEntries(path: string, tally: Tally, onProgress: Progress): Promise<Iterable<CourseEntry>> {
  switch (formatOf(path)) {
    case 'pbf':
      return mappedCourses(await featuresOf(pbfElements(path, onProgress)), tally);
    case 'xml':
      return mappedCourses(await featuresOf(parseOsmXml(readText(path))), tally);
    case 'json':
      return readJson(path, tally);
    case 'csv':
      return readCourseList(readText(path), tally);
    case undefined:
      return readCardFolder(path, tally);
  }
}

/** Imports files and folders in one transaction, so a broken file changes nothing. */
export async function importCourses(
  db: Database,
  paths: readonly string[],
  onProgress: Progress = () => {},
): Promise<{ report: ImportReport; courseIds: string[] }> {
  const sources = [...new Set(paths.flatMap(courseFilesAt).map((file) => cardFolderOf(file) ?? file))];
  const report: ImportReport = {};
  const tally: Tally = (line, count = 1) => void (report[line] = (report[line] ?? 0) + count);
  const courseIds = new Set<string>();

  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${IMPORT_LOCK})`);
    const writer = await openWriter(tx, tally);
    for (const [at, path] of sources.entries()) {
      const onStep: Progress = (step) => onProgress(`[${at + 1}/${sources.length}] ${path}: ${step}`);
      let count = 0;
      try {
        for (const entry of await readEntries(path, tally, onStep)) {
          courseIds.add(await writer.add(entry, path));
          if (++count % (entry.listing.kind === 'map' ? 250 : 5000) === 0) onStep(`${count} so far`);
        }
      } catch (error) {
        // A folder of course files often holds a manifest or the like.
        if (
          error instanceof NotCourseData &&
          !paths.some((given) => resolve(given) === resolve(path)) &&
          !/\.geojson/i.test(path)
        ) {
          tally('otherFile');
          onStep('left out, as it is neither GeoJSON nor Overpass JSON');
          continue;
        }
        const isUnreadable = error instanceof BrokenFile || (error instanceof Error && 'path' in error);
        throw isUnreadable ? new OperatorError(`${path}: ${error.message}\nNothing was imported.`) : error;
      }
      await writer.flush();
      onStep(`${count} found`);
    }
    await writer.finish();
    await tx.execute(sql`analyze ${courses}, ${courseWords}`);
  });
  return { report, courseIds: [...courseIds] };
}
