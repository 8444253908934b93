import type { scorecardRoutes } from '@parlark/contract/scorecards';
import type { CourseDetail } from '@parlark/rules/course/types';
import { invalidField } from '@parlark/rules/refusal';
import { usualGroundHoles } from '@parlark/rules/round/layout';
import { CARD_ROWS } from '@parlark/rules/round/types';
import { CORNERS_PROBLEM, inClockwiseOrder } from '@parlark/rules/scorecard/corners';
import type { Spot } from '@parlark/rules/scorecard/types';
import type { Context } from '../context';
import { requireCourse } from '../courses/queries';
import { HttpError } from '../http/errors';
import type { Handlers } from '../http/handlers';
import { checkPhoto } from './checkPhoto';
import type { ReadFailure } from './reader/readCard';
import { createReaderQueue } from './readerQueue';

const FAILURES: Record<ReadFailure, string> = {
  damaged: 'The photo is damaged or cut short. Take it again.',
  no_card: 'No scorecard was found in this photo.',
  no_scores: 'No scores were found on this card.',
};

function parsOf({ holes, tees }: CourseDetail): (number | null)[] {
  const parOn = (hole: number): number | null =>
    holes.find(({ number }) => number === hole)?.par ?? tees[0]?.holes[hole - 1]?.par ?? null;
  return usualGroundHoles(tees[0]?.holes.length || holes.length || CARD_ROWS).map(parOn);
}

function cornersOf(field: string, figures: number[] | undefined): Spot[] | undefined {
  if (!figures) return undefined;
  const corners = inClockwiseOrder([0, 2, 4, 6].map((at) => ({ x: figures[at]!, y: figures[at + 1]! })));
  if (!corners) throw invalidField(field, CORNERS_PROBLEM);
  return corners;
}

export function scorecardHandlers({ db }: Context): Handlers<typeof scorecardRoutes> {
  const read = createReaderQueue();
  return {
    async 'POST /scorecards/read'({ query, body, caller }) {
      const corners = [cornersOf('front', query.front), cornersOf('back', query.back)];
      const detail = await requireCourse(db, query.courseId, caller.user.id);
      await checkPhoto(body);

      const rows = await read({ bytes: body, pars: query.pars ?? parsOf(detail), corners });
      if (typeof rows === 'string') throw new HttpError(422, rows, FAILURES[rows]);
      const wentRoundOnce = detail.course.holes === 9 && rows.every(({ cells }) => !cells[9]?.centre);
      return { rows: wentRoundOnce ? rows.map((row) => ({ ...row, cells: row.cells.slice(0, 9) })) : rows };
    },
  };
}
