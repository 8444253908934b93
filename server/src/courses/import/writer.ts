// Merges entries into the catalogue and writes them, a batch at a time.
import { indexTerms } from '@parlark/rules/course/search';
import { eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { refreshSummaries } from '../queries';
import { believed, type CourseEntry, type Listing } from '../sources';
import { courseSources, courses } from '../tables';
import { learnWords } from '../vocabulary';
import { createCatalogue, isSameSource, type KnownCourse } from './catalogue';
import { locate } from './places';
import type { Tally } from './report';

interface CourseWriter {
  /** Returns the id of the course that the entry is of. */
  add(entry: CourseEntry, file: string): Promise<string>;
  flush(): Promise<void>;
  /** Comes once, after the last entry. */
  finish(): Promise<void>;
}

type Content = Omit<CourseEntry, 'listing'>;

const BATCH_SIZE = 1000;
/** How many plain listings one map counts as. */
const MAP_WEIGHT = 50;

async function courseRow({ id, listings }: KnownCourse, findsTown: boolean): Promise<typeof courses.$inferInsert> {
  const placed = listings.filter(({ mapped }) => mapped);
  const [lat = 0, lng = 0] = (['lat', 'lng'] as const).map(
    (axis) => believed(placed, axis) ?? believed(listings, axis),
  );
  const place = await locate(
    { lat, lng, city: believed(listings, 'city'), country: believed(listings, 'country') },
    findsTown,
  );
  const name = believed(listings, 'name') ?? (place.city ? `Unnamed course near ${place.city}` : 'Unnamed course');
  const region = believed(listings, 'region') ?? null;
  const terms = indexTerms(name, [
    ...listings.flatMap((listing) => [listing.name, ...(listing.otherNames ?? [])]),
    place.city,
    region,
  ]);
  return { id, name, region, lat, lng, ...place, terms, holes: believed(listings, 'holes'), standing: 'confirmed' };
}

const incoming = (column: string): SQL => sql`excluded.${sql.identifier(column)}`;

async function writeBatch(
  db: Database,
  batch: ReadonlyMap<KnownCourse, Content>,
  awaitingTown: ReadonlySet<KnownCourse>,
): Promise<void> {
  const rows = await Promise.all([...batch.keys()].map((course) => courseRow(course, !awaitingTown.has(course))));
  const replaced = ['name', 'city', 'region', 'country', 'lat', 'lng', 'terms'].map(
    (name) => [name, incoming(name)] as const,
  );
  await db
    .insert(courses)
    .values(rows)
    .onConflictDoUpdate({
      target: courses.id,
      set: { ...Object.fromEntries(replaced), timeZone: incoming('time_zone') },
    });
  await db
    .insert(courseSources)
    .values([...batch].map(([{ id, listings }, content]) => ({ courseId: id, listings, ...content })))
    .onConflictDoUpdate({
      target: courseSources.courseId,
      set: {
        listings: incoming('listings'),
        layout: sql`coalesce(excluded.layout, ${courseSources.layout})`,
        card: sql`coalesce(excluded.card, ${courseSources.card})`,
      },
    });
  await learnWords(
    db,
    rows.flatMap(({ terms }) => terms),
  );
}

/** An extract that cuts through a course, or holds only outlines, must not wipe out a whole map. */
function wouldLoseHoles({ mapped = 0, kind }: Listing, { listings }: KnownCourse): boolean {
  return kind === 'map' && listings.some((other) => (other.mapped ?? 0) > mapped * 2);
}

export async function openWriter(db: Database, tally: Tally): Promise<CourseWriter> {
  const catalogue = createCatalogue(
    await db
      .select({ id: courses.id, listings: courseSources.listings })
      .from(courses)
      .innerJoin(courseSources, eq(courseSources.courseId, courses.id))
      .where(ne(courses.standing, 'removed')),
  );
  const batch = new Map<KnownCourse, Content>();
  const outdated = new Set<string>();
  // The table of towns takes 90 MB, so it is not loaded while a country's map is in memory.
  const awaitingTown = new Set<KnownCourse>();
  let weight = 0;

  async function flush(): Promise<void> {
    if (batch.size > 0) await writeBatch(db, batch, awaitingTown);
    await refreshSummaries(db, [...outdated]);
    batch.clear();
    outdated.clear();
    weight = 0;
  }

  async function add({ listing, ...content }: CourseEntry, file: string): Promise<string> {
    const course = catalogue.courseFor(listing, file);
    const isNew = course.listings.length === 0;
    tally(isNew ? 'added' : 'known');
    const earlier =
      course.listings.find((other) => isSameSource(listing, other)) ??
      course.listings.find(({ mapped }) => mapped && listing.mapped);
    if (wouldLoseHoles(listing, course)) {
      if (content.layout) tally('partialMap');
      const { lat, lng } = earlier ?? listing;
      listing = { ...listing, lat, lng, holes: earlier?.holes, mapped: earlier?.mapped };
      content = {};
    }
    const hasContent = Boolean(content.layout ?? content.card);
    if (!hasContent && JSON.stringify(listing) === JSON.stringify(earlier)) return course.id;

    course.listings = earlier
      ? course.listings.with(course.listings.indexOf(earlier), listing)
      : [...course.listings, listing];
    batch.set(course, { ...batch.get(course), ...content });
    if (hasContent || !isNew) outdated.add(course.id);
    if (listing.kind === 'map' && !believed(course.listings, 'city')) awaitingTown.add(course);
    weight += content.layout ? MAP_WEIGHT : 1;
    if (weight >= BATCH_SIZE) await flush();
    return course.id;
  }

  async function finish(): Promise<void> {
    for (const course of awaitingTown) {
      awaitingTown.delete(course);
      batch.set(course, { ...batch.get(course) });
      if (batch.size >= BATCH_SIZE) await flush();
    }
    await flush();
  }

  return { add, flush, finish };
}
