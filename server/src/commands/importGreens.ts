import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { countOf } from '@parlark/rules/format';
import { importGreens } from '../greens/importGreens';
import { OperatorError } from '../operatorError';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run greens:import -- [--heights metres|feet] FILE.tif…';

await runCommand(USAGE, async (db, args) => {
  const { positionals: files, values } = parseArgs({ args, options: { heights: { type: 'string' } }, strict: false });
  const { heights, ...unknown } = values;
  const isUnit = heights === undefined || heights === 'metres' || heights === 'feet';
  if (files.length === 0 || !isUnit || Object.keys(unknown).length > 0) throw new OperatorError(USAGE);

  // npm runs the script from the project root; INIT_CWD is the caller's directory.
  const paths = files.map((file) => resolve(process.env.INIT_CWD ?? '', file));
  const reports = await importGreens(db, paths, heights);
  if (reports.length === 0)
    throw new OperatorError('No green in the catalogue lies on this ground. Import the course first, with its greens.');
  for (const { name, mapped, partlyCovered } of reports) {
    const left = partlyCovered.length > 0 ? ` Only partly covered, so left out: hole ${partlyCovered.join(', ')}.` : '';
    console.log(`${name}: ${countOf(mapped.length, 'green')} mapped.${left}`);
  }
});
