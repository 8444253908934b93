import type { RoundView } from '@parlark/contract/roundShapes';
import { roundHalfUp, sumIfKnown } from '@parlark/rules/numbers';
import { requireOwnCard } from '@parlark/rules/round/access';
import { greenInRegulation } from '@parlark/rules/round/card';
import { playedRoundOf, type PlayedRound } from '@parlark/rules/round/played';
import { stringify } from 'csv-stringify/sync';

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

function ownCardIn(
  view: RoundView,
): PlayedRound & Pick<RoundView['round'], 'adjustedGross' | 'differential'> & { note: string } {
  const { userId, adjustedGross, differential } = view.round;
  const card = requireOwnCard(view.players, userId);
  return { ...playedRoundOf(view, card), adjustedGross, differential, note: card.note };
}

const WHICH_ROUND: Columns<Pick<PlayedRound, 'id' | 'date' | 'courseName'>> = {
  'Round ID': ({ id }) => id,
  Date: ({ date }) => date,
  Course: ({ courseName }) => courseName,
};

export function roundsAsCsv(views: RoundView[]): string {
  return toCsv(views.map(ownCardIn), {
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

export function holesAsCsv(views: RoundView[]): string {
  const byHole = views.map(ownCardIn).filter(({ totalOnly }) => totalOnly === null);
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
