// Overpass JSON, whether it was asked for with `out geom`, `out center`, or `out body` and its nodes.
import { z } from 'zod';
import { BrokenFile } from '../report';
import { sourceOf, type ElementSource, type OsmElement } from './elements';
import { asTags, latitude, longitude, parseAs } from './jsonShapes';

const position = z.object({ lat: latitude, lon: longitude });
const geometry = z.array(position.nullable()).optional();

const answer = z.object({
  remark: z.string().optional(),
  elements: z.array(
    position.partial().extend({
      type: z.string(),
      id: z.number(),
      tags: z.record(z.string(), z.unknown()).nullish(),
      nodes: z.array(z.number()).optional(),
      geometry,
      center: position.optional(),
      bounds: z.object({ minlat: latitude, minlon: longitude, maxlat: latitude, maxlon: longitude }).optional(),
      members: z
        .array(z.object({ type: z.string(), ref: z.number(), role: z.string().default(''), geometry }))
        .optional(),
    }),
  ),
});

type OverpassAnswer = z.output<typeof answer>;
export type OverpassElement = OverpassAnswer['elements'][number];

export function isOverpassAnswer(json: unknown): boolean {
  return typeof json === 'object' && json !== null && 'elements' in json;
}

export function parseOverpass(json: unknown): ElementSource {
  return convertAnswer(parseAs('Overpass JSON', answer, json));
}

export function convertAnswer({ remark, elements: given }: OverpassAnswer): ElementSource {
  if (remark?.includes('error')) throw new BrokenFile(`Overpass did not finish its answer: ${remark}`);
  const elements: OsmElement[] = [];
  const nodeIds = new Map<string, number>();
  let lastMadeId = 0;

  /** Geometry given in place becomes nodes, one for each position, so that ways which meet share one. */
  function nodesAlong(line: NonNullable<z.output<typeof geometry>>): number[] {
    return line.flatMap((spot) => {
      // A position clipped off by a bounding box gets an id with no node, so that the way is known to be incomplete.
      if (!spot) return --lastMadeId;
      const key = `${spot.lat},${spot.lon}`;
      if (!nodeIds.has(key)) {
        nodeIds.set(key, --lastMadeId);
        elements.push({ type: 'node', id: lastMadeId, ...spot });
      }
      return nodeIds.get(key) ?? [];
    });
  }

  function wayAlong(line: Parameters<typeof nodesAlong>[0]): number {
    const refs = nodesAlong(line);
    elements.push({ type: 'way', id: --lastMadeId, refs });
    return lastMadeId;
  }

  for (const { type, id, lat, lon, nodes = [], geometry, center, bounds, members = [], ...element } of given) {
    const tags = element.tags ? asTags(element.tags) : undefined;
    const middle =
      center ?? (bounds && { lat: (bounds.minlat + bounds.maxlat) / 2, lon: (bounds.minlon + bounds.maxlon) / 2 });
    // With no outline, a course still has a position. Anything else would only be a made-up shape.
    const spot = middle && tags?.leisure === 'golf_course' ? [middle] : undefined;

    if (type === 'node' && lat !== undefined && lon !== undefined) elements.push({ type, id, lat, lon, tags });
    if (type === 'way') {
      const line = geometry ?? spot;
      elements.push({ type, id, tags, refs: line ? nodesAlong(line) : nodes });
    }
    if (type === 'relation') {
      const drawn =
        spot && !members.some((member) => member.geometry)
          ? [{ type: 'way', ref: 0, role: '', geometry: spot }]
          : members;
      const parts = drawn.map(({ geometry, ...member }) =>
        geometry ? { ...member, ref: wayAlong(geometry) } : member,
      );
      elements.push({ type, id, tags, members: parts });
    }
  }
  return sourceOf(elements);
}
