import { id } from '@parlark/contract/common';
import { countOf } from '@parlark/rules/format';
import { approve, revert } from '../corrections/decisions';
import { findEntry, listEntries, showEntry, summarise } from '../corrections/review';
import { OperatorError } from '../operatorError';
import { runCommand } from './runCommand';

const USAGE = `Usage: npm run courses:review -- COMMAND
  waiting [COURSE_ID]   golfers' entries that are not confirmed (the default)
  decided [COURSE_ID]   those approved, agreed by three golfers, or reverted
  show ID…              an entry in full, beside what the course has now
  approve ID…           make it hold for everyone
  revert ID…            undo it for everyone, its own golfer included`;

await runCommand(USAGE, async (db, [command = 'waiting', ...ids]) => {
  if ((command === 'waiting' || command === 'decided') && id.optional().safeParse(ids[0]).success) {
    return console.log(
      await listEntries(db, command === 'waiting' ? [command] : ['approved', 'agreed', 'reverted'], ids[0]),
    );
  }
  if (!['show', 'approve', 'revert'].includes(command) || ids.length === 0) throw new OperatorError(USAGE);

  // Every id is looked up first, so that a mistyped one changes nothing.
  for (const entry of await Promise.all(ids.map((given) => findEntry(db, given)))) {
    if (command === 'show') {
      console.log(await showEntry(db, entry));
      continue;
    }
    const others = (await (command === 'approve' ? approve : revert)(db, entry.correction)) - 1;
    const along = others > 0 ? `, with ${countOf(others, 'related entry', 'related entries')}` : '';
    console.log(summarise(await findEntry(db, entry.correction.id)) + along);
  }
});
