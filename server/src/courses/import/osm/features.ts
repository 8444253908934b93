import type { Point } from '@parlark/rules/distance/point';

export type Tags = Readonly<Record<string, string | undefined>>;

export type Form = 'point' | 'line' | 'area';

export type FeatureKind =
  'course' | 'hole' | 'green' | 'tee' | 'fairway' | 'rough' | 'bunker' | 'water' | 'stream' | 'path' | 'wood' | 'trees';

/** Something on the map that a course is made of, whichever format it came in. */
export interface MapFeature {
  /** Such as `way/123`, where the file says. */
  readonly id: string | undefined;
  readonly kind: FeatureKind;
  readonly form: Form;
  readonly tags: Tags;
  /** Its lines or outer outlines, made on demand: a country's worth would not fit in memory as objects. */
  parts(): Point[][];
}

type KindByForm = Partial<Record<Form, FeatureKind>>;

const WATER: KindByForm = { area: 'water', line: 'stream' };

const KINDS = new Map<string, KindByForm>(
  Object.entries({
    'golf=hole': { line: 'hole' },
    'golf=green': { area: 'green' },
    'golf=tee': { area: 'tee' },
    'golf=fairway': { area: 'fairway' },
    'golf=rough': { area: 'rough' },
    'golf=bunker': { area: 'bunker' },
    'golf=water_hazard': WATER,
    'golf=lateral_water_hazard': WATER,
    'golf=cartpath': { line: 'path' },
    'golf=path': { line: 'path' },
    // These are often tagged leisure=golf_course as well, and are not courses.
    'golf=driving_range': {},
    'golf=practice': {},
    'golf=clubhouse': {},
    'golf=pin': {},
    'golf=out_of_bounds': {},
    'natural=water': { area: 'water' },
    'natural=wood': { area: 'wood' },
    'natural=tree': { point: 'trees' },
    'natural=tree_row': { line: 'trees' },
    'landuse=forest': { area: 'wood' },
    'waterway=stream': { line: 'stream' },
    'waterway=river': { line: 'stream' },
    'waterway=canal': { line: 'stream' },
    'waterway=ditch': { line: 'stream' },
    'waterway=drain': { line: 'stream' },
    'leisure=golf_course': { area: 'course', point: 'course', line: 'course' },
  } satisfies Record<string, KindByForm>),
);

const DECIDING_KEYS = ['golf', 'leisure', 'natural', 'landuse', 'waterway'];

function kindsOf(tags: Tags): KindByForm | undefined {
  if (tags.tunnel && tags.tunnel !== 'no') return undefined;
  for (const key of DECIDING_KEYS) {
    const kinds = tags[key] && KINDS.get(`${key}=${tags[key]}`);
    if (kinds) return kinds;
  }
  return undefined;
}

/** A closed way is an area unless its tags make it a line, as a path that loops does. */
export function classify(tags: Tags, drawnAs: Form): Pick<MapFeature, 'kind' | 'form'> | undefined {
  const kinds = kindsOf(tags);
  const form = drawnAs === 'area' && !kinds?.area && kinds?.line !== 'hole' ? 'line' : drawnAs;
  const kind = kinds?.[form];
  return kind && { kind, form };
}

const NO_TAGS: Tags = {};

/** Only courses, holes and greens have tags that are read later. */
export function tagsWorthKeeping(kind: FeatureKind, tags: Tags): Tags {
  const isLabelled = (kind === 'green' || kind === 'water' || kind === 'stream') && (tags.name ?? tags.ref);
  return kind === 'course' || kind === 'hole' || isLabelled ? tags : NO_TAGS;
}
