import { teeFigures } from '@parlark/contract/courses';
import { localDate } from '@parlark/rules/calendar';
import type { TeeFigures } from '@parlark/rules/course/types';
import type { User } from '@parlark/rules/golfer';
import { TWICE_ROUND_RATING, UNKNOWN_HOLE, ratingFor, teeForCard, usualGroundHoles } from '@parlark/rules/round/layout';
import { pastDateProblem, recordOfPast } from '@parlark/rules/round/past';
import { ALL_ROWS } from '@parlark/rules/round/rows';
import { totalProblem } from '@parlark/rules/round/start';
import type { RoundRecord } from '@parlark/rules/round/types';
import { Unreadable } from './brought';
import type { CheckedRound } from './check';
import type { Place } from './places';

const UNRATED = { rating: null, slope: null, nines: [] };

/** The file's own figures are those of the day, so they come before the golfer's typing and the catalogue's. */
function ratingsOf(
  { rating, slope }: CheckedRound,
  { rated }: Place,
): Pick<TeeFigures, 'rating' | 'slope' | 'nines'> | null {
  const given = rating !== null && slope !== null ? { rating, slope } : rated;
  if (!given) return null;
  if (given.rating >= TWICE_ROUND_RATING) return { ...given, nines: [] };
  return { rating: given.rating * 2, slope: given.slope, nines: [given, given] };
}

function cardTeeOf(round: CheckedRound, place: Place, groundHoles: number[]): TeeFigures {
  const source = place.tee ?? place.usualTee;
  const listed = source && teeForCard(source, groundHoles);
  // Where it could have been either nine, neither's pars or rating would be more than a guess.
  const areHolesKnown = !round.isEitherNine || source?.holes.length === 9;
  const { rating, slope, nines } = (place.tee && listed) ?? UNRATED;
  return {
    name: place.tee?.name ?? round.teeName ?? 'Unknown tee',
    gender: place.tee?.gender ?? null,
    ...(ratingsOf(round, place) ?? { rating, slope, nines: areHolesKnown ? nines : [] }),
    holes: ALL_ROWS.map((row) => {
      const known = (areHolesKnown && listed?.holes[row - 1]) || UNKNOWN_HOLE;
      const { par, strokeIndex } = round.holes.find(({ hole }) => hole === row) ?? {};
      return {
        par: par ?? known.par,
        strokeIndex: strokeIndex ?? known.strokeIndex,
        metres: place.tee && known.metres,
      };
    }),
  };
}

/** A finished round of the golfer's alone. Its ids are given later, once it is known to be new. */
export function buildRecord(
  round: CheckedRound,
  place: Place,
  { user, timeZone, today }: { user: User; timeZone: string; today: string },
): RoundRecord {
  const { rows, total } = round;
  const date = round.date ?? localDate(round.startedAt ?? 0, place.course?.timeZone ?? timeZone);
  const groundHoles = usualGroundHoles((place.tee ?? place.usualTee)?.holes.length ?? ALL_ROWS.length);
  const tee = teeFigures.parse(cardTeeOf(round, place, groundHoles));
  const problem =
    pastDateProblem(date, today) ?? (total !== undefined && totalProblem(total, rows.length, ratingFor(tee, rows)));
  if (problem) throw new Unreadable(problem);

  const scores = rows.map((row) => round.holes.find(({ hole }) => hole === row) ?? null);
  return recordOfPast(
    {
      id: '',
      source: 'manual',
      course: place.course ?? { id: null, name: round.courseName },
      teeId: place.tee?.id ?? null,
      tee,
      date,
      holes: rows,
      groundHoles,
      adjustedGross: total,
      cards: [{ id: user.id, userId: user.id, name: user.displayName, scores }],
    },
    { userId: user.id, at: new Date(round.startedAt ?? `${date}T12:00:00Z`).toISOString() },
  );
}
