// Lists of courses: a name and a position each, as CSV or GeoJSON.
import { plainWords } from '@parlark/rules/course/words';
import type { Point } from '@parlark/rules/distance/point';
import type { CourseEntry, Listing } from '../../sources';
import { middleOf } from '../layout/extent';
import { holeCountIn } from '../layout/tagValues';
import { isNotACourse, realName, tidy } from '../names';
import type { GeoFeature } from '../osm/geoJson';
import { BrokenFile, type Tally } from '../report';
import { Row, columnFinder, readTable } from './table';

const NAME = ['name', 'course name', 'course', 'club name', 'club'];
const LATITUDE = ['latitude', 'lat'];
const LONGITUDE = ['longitude', 'lng', 'lon', 'long'];

export const LIST_COLUMNS = [NAME, LATITUDE, LONGITUDE];

function positionIn(row: Row): Point | undefined {
  const [lat, lng] = [row.number(...LATITUDE), row.number(...LONGITUDE)];
  if (lat === undefined || lng === undefined || (lat === 0 && lng === 0)) return undefined;
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  throw new BrokenFile(`${row.place}: ${lat}, ${lng} is not a latitude and longitude in degrees.`);
}

/** Beside a state, a region is something smaller: the town, unless it only repeats the state. */
function placeIn(row: Row): Pick<Listing, 'city' | 'region' | 'country'> {
  const [state, region] = [row.text('state', 'province', 'county'), row.text('region')];
  const city = row.text('city', 'town', 'addr:city') ?? (state && region !== state ? region : undefined);
  const country = row.text('country code', 'iso country', 'country', 'addr:country');
  return { city: tidy(city), region: tidy(state ?? region), country: tidy(country) };
}

export function listingIn(row: Row, kind: Listing['kind'], tally: Tally, position = positionIn(row)): Listing | void {
  const name = realName(row.text(...NAME));
  if (!name) return tally('nameless');
  if (isNotACourse(name)) return tally('notACourse');
  if (row.text('status')?.toLowerCase() === 'closed') return tally('closed');
  if (!position) return tally('noPosition');

  const osmId = [row.text('osm id'), row.text('id')].find((id) => /^(node|way|relation)\/\d+$/.test(id ?? ''));
  const otherNames = ['name local', 'name en', 'club name'].flatMap((column) => tidy(row.text(column)) ?? []);
  return {
    kind,
    // Row numbers start again in every file, so a small number is no id.
    ref: tidy(row.text('id')?.replace(/^\d{1,6}$/, '')) ?? plainWords(name).join(' '),
    osmId,
    name,
    otherNames: otherNames.length > 0 ? otherNames : undefined,
    ...placeIn(row),
    ...position,
    holes: holeCountIn(row.text('holes', 'holes count')),
  };
}

export function* readCourseList(text: string, tally: Tally): Iterable<CourseEntry> {
  for (const row of readTable(text, LIST_COLUMNS)) {
    const listing = listingIn(row, 'list', tally);
    if (listing) yield { listing };
  }
}

export function* readGeoJsonList(features: readonly GeoFeature[], tally: Tally): Iterable<CourseEntry> {
  for (const [at, { id, tags, parts }] of features.entries()) {
    const cells = { ...tags, id: id ?? tags.id };
    const row = new Row(`Feature ${at + 1}`, columnFinder(Object.keys(cells)), Object.values(cells));
    const listing = listingIn(row, 'list', tally, parts.length > 0 ? middleOf(parts.flat()) : undefined);
    if (listing) yield { listing };
  }
}
