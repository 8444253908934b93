import { roundHalfUp, sumIfKnown } from '@parlark/rules/numbers';
import { greenInRegulation } from '@parlark/rules/round/card';
import { oldestFirst, playedRoundOf, type PlayedRound } from '@parlark/rules/round/played';
import { stringify } from 'csv-stringify/sync';
import type { Database } from '../database/connect';
import { workOutHandicap } from '../handicap/workOut';
import { listRevisions, selectOwnCards } from '../rounds/queries';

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

type OwnCard = PlayedRound & { note: string; adjustedGross: number | null; differential?: number };

export async function findOwnCards(db: Database, userId: string): Promise<OwnCard[]> {
  const roundIds = (await listRevisions(db, userId)).map(({ id }) => id);
  const stored = await selectOwnCards(
    db,
    { roundIds, userId },
    { withStamps: false, withShots: false, withGames: false },
  );
  const played = stored.map((card) => ({ ...playedRoundOf(card, card.player), note: card.player.note }));
  const { figures } = workOutHandicap(played);
  const byRound = new Map(figures.map(([id, adjustedGross, differential]) => [id, { adjustedGross, differential }]));
  return played
    .sort(oldestFirst)
    .map((round) => ({ ...round, adjustedGross: round.totalOnly, ...byRound.get(round.id) }));
}

const WHICH_ROUND: Columns<Pick<PlayedRound, 'id' | 'date' | 'courseName'>> = {
  'Round ID': ({ id }) => id,
  Date: ({ date }) => date,
  Course: ({ courseName }) => courseName,
};

export function roundsAsCsv(cards: OwnCard[]): string {
  return toCsv(cards, {
    ...WHICH_ROUND,
    Tee: ({ tee }) => tee.name,
    Rating: ({ tee }) => tee.rating,
    Slope: ({ tee }) => tee.slope,
    Holes: ({ totals }) => totals.holesPlayed,
    Par: ({ holes }) => sumIfKnown(holes.map(({ par }) => par)),
    Gross: ({ totals }) => totals.gross,
    'Adjusted gross': ({ adjustedGross }) => adjustedGross,
    Net: ({ totals }) => totals.net,
    'Course handicap': ({ courseHandicap }) => (courseHandicap === null ? null : roundHalfUp(courseHandicap)),
    Differential: ({ differential }) => differential,
    Status: ({ status }) => status,
    Note: ({ note }) => note,
  });
}

export function holesAsCsv(cards: OwnCard[]): string {
  const byHole = cards.filter(({ totalOnly }) => totalOnly === null);
  return toCsv(
    byHole.flatMap(({ id, date, courseName, holes }) => holes.map((hole) => ({ id, date, courseName, ...hole }))),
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
