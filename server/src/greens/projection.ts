// What a GeoTIFF's keys say of its map projection and of the unit of its heights.
import { createRequire } from 'node:module';
import proj4, { type Converter } from 'proj4';
import { OperatorError } from '../operatorError';

export interface GeoKeys {
  GTRasterTypeGeoKey?: number;
  ProjectedCSTypeGeoKey?: number;
  GeographicTypeGeoKey?: number;
  VerticalCSTypeGeoKey?: number;
  VerticalUnitsGeoKey?: number;
}

export const HEIGHT_UNITS = { metres: 1, centimetres: 0.01, millimetres: 0.001, feet: 0.3048 };
export type HeightUnit = keyof typeof HEIGHT_UNITS;

const SYSTEMS = createRequire(import.meta.url)('epsg-index/all.json') as Record<
  number,
  { proj4: string | null; unit: string | null }
>;

/** The survey foot differs from the foot by two parts in a million, which no green can show. */
const UNIT_CODES: Record<number, HeightUnit> = { 9001: 'metres', 9002: 'feet', 9003: 'feet' };

/** GDAL stores a band's unit as free text. */
const UNIT_PATTERNS: [HeightUnit, RegExp][] = [
  ['metres', /^(m|met(re|er)s?)$/i],
  ['centimetres', /^(cm|centimet(re|er)s?)$/i],
  ['millimetres', /^(mm|millimet(re|er)s?)$/i],
  ['feet', /ft|foot|feet/i],
];

function groundCodeOf(keys: GeoKeys): number {
  return keys.ProjectedCSTypeGeoKey ?? keys.GeographicTypeGeoKey ?? 0;
}

/** Converts forward from longitude and latitude to the file's own coordinates. */
export function projectionOf(keys: GeoKeys): Converter {
  // Britain's definition names a correction grid that is not shipped; proj4 has that datum's usual shift built in.
  const definition = SYSTEMS[groundCodeOf(keys)]?.proj4?.replace(/\+nadgrids=OSTN\S+/, '+datum=OSGB36');
  // The advice is EPSG:3857 because it keeps cells square. EPSG:4326 stretches them past the cell size limit.
  if (!definition || !/towgs84|WGS84|GRS80|OSGB36|NAD83|@null/.test(definition) || /nadgrids=\w/.test(definition))
    throw new OperatorError(
      'its projection is missing or unknown. Convert it with gdalwarp -t_srs EPSG:3857 -r bilinear.',
    );
  return proj4('WGS84', definition);
}

function unitOfSystem(code = 0): HeightUnit | undefined {
  const unit = SYSTEMS[code]?.unit;
  if (!unit) return undefined;
  return unit.includes('foot') ? 'feet' : 'metres';
}

/** `assumed` is the operator's word, for a file that does not say. */
export function heightUnitOf(keys: GeoKeys, bandUnit: string, assumed?: HeightUnit): HeightUnit {
  const unit =
    UNIT_PATTERNS.find(([, pattern]) => pattern.test(bandUnit))?.[0] ??
    UNIT_CODES[keys.VerticalUnitsGeoKey ?? 0] ??
    unitOfSystem(keys.VerticalCSTypeGeoKey) ??
    assumed;
  if (unit) return unit;
  // Surveys on a grid in feet come with heights in either unit, and the wrong one would treble every slope.
  if (unitOfSystem(groundCodeOf(keys)) === 'feet')
    throw new OperatorError('it does not say what unit its heights are in. Add --heights feet or --heights metres.');
  return 'metres';
}
