import { resolve } from 'node:path';
import { count, countDistinct, ne } from 'drizzle-orm';
import { importCourses } from '../courses/import/importCourses';
import { formatReport } from '../courses/import/report';
import { courses } from '../courses/tables';
import { OperatorError } from '../operatorError';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run courses:import -- FILE_OR_FOLDER…';

await runCommand(USAGE, async (db, args) => {
  if (args.length === 0) throw new OperatorError(USAGE);
  // npm runs a script from the project's root, and notes where it was called from.
  const paths = args.map((path) => resolve(process.env.INIT_CWD ?? '', path));
  const { report } = await importCourses(db, paths, console.error);
  const [totals] = await db
    .select({ courses: count(), countries: countDistinct(courses.country) })
    .from(courses)
    .where(ne(courses.standing, 'removed'));
  console.log(formatReport(report));
  console.log(`Courses in the catalogue: ${totals?.courses.toLocaleString('en')}. Countries: ${totals?.countries}.`);
});
