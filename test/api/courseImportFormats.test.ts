import { metresBetween } from '@parlark/rules/distance/point';
import { span } from '@parlark/rules/numbers';
import { courses } from '@parlark/server/courses/tables';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { aClub, geoJson, greenOf, importFiles } from '../support/courseFiles';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(async () => void (await server.db.delete(courses)));

describe('a map as other tools export it', () => {
  const features = aClub(
    'Test Links',
    span(1, 9).map((number) => ({ ref: `${number}`, par: '4' })),
  );
  const listPositions = ({ type, coordinates }) => (type === 'Polygon' ? coordinates[0] : coordinates);
  const ways = features.map(({ properties, geometry }, index) => ({
    type: 'way',
    id: index + 1,
    tags: properties,
    geometry: listPositions(geometry).map(([lon, lat]) => ({ lat, lon })),
  }));

  function toXml({ id, tags, geometry }) {
    const nodes = geometry.map(({ lat, lon }) => `<nd lat="${lat}" lon="${lon}"/>`);
    const tagElements = Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`);
    return `<way id="${id}">${[...nodes, ...tagElements].join('')}</way>`;
  }

  function packTags(feature) {
    const pairs = Object.entries(feature.properties).map(([key, value]) => `"${key}"=>"${value}"`);
    return { ...feature, properties: { other_tags: pairs.join() } };
  }

  function toMultiLine(feature) {
    return { ...feature, geometry: { type: 'MultiLineString', coordinates: [listPositions(feature.geometry)] } };
  }

  test.each([
    ['Overpass XML with inline geometry', { 'map.osm': `<osm>${ways.map(toXml).join('')}</osm>` }],
    ['every element twice', { 'map.json': JSON.stringify({ elements: [...ways, ...ways] }) }],
    ['tags in other_tags', { 'map.geojson': geoJson(features.map(packTags)) }],
    ['closed MultiLineStrings', { 'map.geojson': geoJson(features.map(toMultiLine)) }],
  ])('reads the same with %s', async (_, files) => {
    const { courses, report } = await importFiles(server.db, files);
    expect(courses).toMatchObject([{ course: { name: 'Test Links' }, tees: [{ par: 36 }] }]);
    expect(report.holes).toBe(9);
    expect(metresBetween(courses[0].holes[8].greenCentre, greenOf(8))).toBeLessThan(0.3);
  });

  test('a hole whose tee a bounding box clipped off gets no line', async () => {
    const clipped = ways.map((way) => (way.tags.ref === '1' ? { ...way, geometry: [null, ...way.geometry] } : way));
    const { courses } = await importFiles(server.db, { 'map.json': JSON.stringify({ elements: clipped }) });
    expect(courses[0].holes.slice(0, 2).map(({ line }) => line.length)).toEqual([0, 2]);
  });
});
