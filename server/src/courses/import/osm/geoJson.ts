import type { Point } from '@parlark/rules/distance/point';
import { z } from 'zod';
import { NotCourseData } from '../report';
import { classify, type Form, type MapFeature, type Tags } from './features';
import { asTags, latitude, longitude, parseAs } from './jsonShapes';

export interface GeoFeature {
  id: string | undefined;
  tags: Tags;
  form: Form;
  parts: Point[][];
}

const position = z.tuple([longitude, latitude], z.unknown()).transform(([lng, lat]): Point => ({ lat, lng }));
const line = z.array(position);
const lines = z.array(line);

const geometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('MultiPoint'), coordinates: line }),
  z.object({ type: z.literal('LineString'), coordinates: line }),
  z.object({ type: z.literal('MultiLineString'), coordinates: lines }),
  z.object({ type: z.literal('Polygon'), coordinates: lines }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(lines) }),
  z.object({ type: z.literal('GeometryCollection') }),
]);

const collection = z.object({
  features: z.array(
    z.object({
      id: z.union([z.string(), z.number()]).nullish(),
      geometry: geometry.nullish(),
      properties: z.record(z.string(), z.unknown()).nullish(),
    }),
  ),
});

function isLoop([first, ...rest]: readonly Point[]): boolean {
  return rest.length > 2 && first?.lat === rest.at(-1)?.lat && first?.lng === rest.at(-1)?.lng;
}

function shapeOf(given: z.output<typeof geometry> | null | undefined): Pick<GeoFeature, 'form' | 'parts'> {
  switch (given?.type) {
    case 'Point':
      return { form: 'point', parts: [[given.coordinates]] };
    case 'MultiPoint':
      return { form: 'point', parts: given.coordinates.map((point) => [point]) };
    case 'LineString':
      return { form: isLoop(given.coordinates) ? 'area' : 'line', parts: [given.coordinates] };
    case 'MultiLineString':
      return { form: given.coordinates.every(isLoop) ? 'area' : 'line', parts: given.coordinates };
    case 'Polygon':
      return { form: 'area', parts: given.coordinates.slice(0, 1) };
    case 'MultiPolygon':
      return { form: 'area', parts: given.coordinates.flatMap((rings) => rings.slice(0, 1)) };
    default:
      return { form: 'point', parts: [] };
  }
}

const HSTORE_PAIR = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)",?\s*/gy;

/** GDAL and QGIS pack most tags, `golf` among them, into an `other_tags` property as "key"=>"value" pairs. */
function parseOtherTags(otherTags: unknown): Tags {
  if (typeof otherTags !== 'string') return {};
  const pairs = [...otherTags.matchAll(HSTORE_PAIR)];
  return Object.fromEntries(pairs.map(([, key = '', value = '']) => [key, value.replace(/\\(.)/g, '$1')]));
}

export function parseGeoJson(json: unknown): GeoFeature[] {
  if (typeof json !== 'object' || json === null || !('features' in json)) {
    throw new NotCourseData('It has neither the "features" of GeoJSON nor the "elements" of Overpass JSON.');
  }
  return parseAs('GeoJSON', collection, json).features.map(({ id, geometry, properties }) => {
    // Some converters keep the tags one level down.
    const nested = typeof properties?.tags === 'object' ? properties.tags : null;
    const tags = asTags({ ...properties, ...nested, ...parseOtherTags(properties?.other_tags) });
    const osmId = tags.osm_type && tags.osm_id ? `${tags.osm_type}/${tags.osm_id}` : tags['@id'];
    const { form, parts } = shapeOf(geometry);
    return { id: osmId ?? id?.toString(), tags, form, parts: parts.filter(({ length }) => length > 0) };
  });
}

/** Without them, a file is a plain list of courses. */
export function hasOsmTags(features: readonly GeoFeature[]): boolean {
  return features.some(({ tags }) => tags.golf ?? tags.leisure ?? tags.highway ?? tags.natural ?? tags.amenity);
}

/** A closed way that a tool wrote both as a line and as a polygon counts once. */
export function mapFeaturesOf(features: readonly GeoFeature[]): MapFeature[] {
  const distinct = new Map<string, MapFeature>();
  for (const { id, tags, form, parts } of features) {
    const found = classify(tags, form);
    if (!found) continue;
    const corners = [...new Set(parts.flat().map(({ lat, lng }) => `${lat},${lng}`))].sort();
    const key = [found.kind, tags.ref, tags.name, corners.length, corners[0], corners.at(-1)].join();
    distinct.set(key, { id, tags, ...found, parts: () => parts });
  }
  return [...distinct.values()];
}
