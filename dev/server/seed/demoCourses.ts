import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CourseDetail } from '@parlark/rules/course/types';
import { inUnits } from '@parlark/rules/distance/units';
import { importCourses } from '@parlark/server/courses/import/importCourses';
import { requireCourse } from '@parlark/server/courses/queries';
import type { Database } from '@parlark/server/database/connect';
import { courseGeoJson, lengthOf } from './courseGround';
import { COURSE_PLANS, type CoursePlan } from './coursePlans';

export type DemoCourses = Record<keyof typeof COURSE_PLANS, CourseDetail>;

const PLANS: CoursePlan[] = Object.values(COURSE_PLANS);

/** Every row starts with its course's id, for which the name serves. */
function table(headings: string, rowsOf: (plan: CoursePlan) => unknown[][]): string {
  return [headings, ...PLANS.flatMap((plan) => rowsOf(plan).map((row) => [plan.name, ...row].join()))].join('\n');
}

function courseFiles(): Record<string, string> {
  return {
    'courses.csv': table('id,name,city,state,country,lat,lon', ({ name, city, clubhouse }) => [
      [name, city, 'IL', 'US', clubhouse.lat, clubhouse.lng],
    ]),
    'holes.csv': table('course_id,number,par,handicap,women_handicap', ({ lines, strokeIndexes: { men, women } }) =>
      lines.map((line, at) => [at + 1, line.length + 1, men[at], women[at]]),
    ),
    'tees.csv': table('course_id,tee_key', ({ tees }) => tees.map(({ name }) => [name])),
    'tee_holes.csv': table('course_id,tee_key,hole_number,yards', ({ tees, lines }) =>
      tees.flatMap(({ name, share }) =>
        lines.map((line, at) => [name, at + 1, inUnits(lengthOf(line) * share, 'yards')]),
      ),
    ),
    'tee_ratings.csv': table('course_id,tee_key,gender,rating,slope', ({ tees }) =>
      tees.flatMap(({ name, men, women }) => [
        ...(men ? [[name, 'M', ...men]] : []),
        ...(women ? [[name, 'F', ...women]] : []),
      ]),
    ),
    ...Object.fromEntries(PLANS.map((plan) => [`map of ${plan.name}.geojson`, JSON.stringify(courseGeoJson(plan))])),
  };
}

/** Loads the invented courses as an operator would load real ones. Running it again changes nothing. */
export async function seedCourses(db: Database): Promise<DemoCourses> {
  const folder = await mkdtemp(join(tmpdir(), 'parlark-demo-'));
  try {
    for (const [name, text] of Object.entries(courseFiles())) await writeFile(join(folder, name), text);
    const { courseIds } = await importCourses(db, [folder]);
    const details = await Promise.all(courseIds.map((id) => requireCourse(db, id, null)));
    const named = Object.entries(COURSE_PLANS).map(([key, { name }]) => [
      key,
      details.find(({ course }) => course.name === name),
    ]);
    return Object.fromEntries(named) as DemoCourses;
  } finally {
    await rm(folder, { recursive: true });
  }
}
