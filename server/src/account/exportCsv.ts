import { roundHalfUp, sumIfKnown } from '@parlark/rules/numbers';
import { greenInRegulation } from '@parlark/rules/round/card';
import { oldestFirst, type PlayedRound } from '@parlark/rules/round/played';
import { stringify } from 'csv-stringify/sync';
import type { Database } from '../database/connect';
import { findRoundFigures } from '../handicap/queries';
import { findPlayedRounds, heldBy } from '../rounds/queries';
import { cards } from '../rounds/tables';

type Columns<Row> = Record<string, (row: Row) => string | number | boolean | null | undefined>;

/** The byte order mark tells Excel that the file is UTF-8. */
function toCsv<Row>(rows: Row[], columns: Columns<NoInfer<Row>>): string {
  const cells = rows.map((row) => Object.values(columns).map((read) => read(row)));
  return stringify([Object.keys(columns), ...cells], {
    bom: true,
    escape_formulas: true,
    // Quoted, a name stays one cell in a spreadsheet that splits on semicolons.
    quoted_match: /[;\t\r\n]/,
    record_delimiter: 'windows',
    cast: { boolean: (value) => (value ? 'yes' : 'no') },
  });
}

const WHICH_ROUND: Columns<PlayedRound> = {
  'Round ID': ({ id }) => id,
  Date: ({ date }) => date,
  Course: ({ courseName }) => courseName,
};

export async function exportRoundsCsv(db: Database, userId: string): Promise<string> {
  const [played, figures] = await Promise.all([findPlayedRounds(db, userId), findRoundFigures(db, userId)]);
  const noted = await db.select({ id: cards.roundId, note: cards.note }).from(cards).where(heldBy(userId));
  const notes = new Map(noted.map(({ id, note }) => [id, note]));
  return toCsv(played.sort(oldestFirst), {
    ...WHICH_ROUND,
    Tee: ({ tee }) => tee.name,
    Rating: ({ tee }) => tee.rating,
    Slope: ({ tee }) => tee.slope,
    Holes: ({ totals }) => totals.holesPlayed,
    Par: ({ holes }) => sumIfKnown(holes.map(({ par }) => par)),
    Gross: ({ totals }) => totals.gross,
    'Adjusted gross': ({ id, totalOnly }) => figures.get(id)?.adjustedGross ?? totalOnly,
    Net: ({ totals }) => totals.net,
    'Course handicap': ({ courseHandicap }) => (courseHandicap === null ? null : roundHalfUp(courseHandicap)),
    Differential: ({ id }) => figures.get(id)?.differential,
    Status: ({ status }) => status,
    Note: ({ id }) => notes.get(id),
  });
}

export async function exportHolesCsv(db: Database, userId: string): Promise<string> {
  const byHole = (await findPlayedRounds(db, userId)).filter(({ totalOnly }) => totalOnly === null).sort(oldestFirst);
  return toCsv(
    byHole.flatMap((round) => round.holes.map((hole) => ({ ...round, ...hole }))),
    {
      ...WHICH_ROUND,
      Hole: ({ hole }) => hole,
      Par: ({ par }) => par,
      'Stroke index': ({ strokeIndex }) => strokeIndex,
      Strokes: ({ strokes }) => strokes,
      'Picked up': ({ pickedUp }) => pickedUp,
      Putts: ({ putts }) => putts,
      Fairway: ({ fairway }) => fairway,
      GIR: (hole) => greenInRegulation(hole, hole.par),
      Penalties: ({ penalties }) => penalties,
      Sand: ({ sand }) => sand,
    },
  );
}
