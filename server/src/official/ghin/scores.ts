import type { OfficialScore } from '../platform';
import type { ListedScore } from './replies';

interface HoleDetail {
  hole_number: number;
  raw_score: number;
  x_hole: boolean;
}

const holeCountOf = ({ tee }: OfficialScore): number => (tee.nine === null ? 18 : 9);

function holeDetailsOf({ holes, tee }: OfficialScore): HoleDetail[] | undefined {
  return holes?.map(({ strokes }, position) => ({
    hole_number: (tee.nine ?? 0) * 9 + position + 1,
    raw_score: strokes ?? 0,
    x_hole: strokes === null,
  }));
}

export function scoreRequest(memberId: string, score: OfficialScore): { path: string; body: object } {
  const [teeSetId, side] = score.tee.id.split(':');
  const details = holeDetailsOf(score);
  const playedCount = details?.filter(({ x_hole }) => !x_hole).length ?? holeCountOf(score);
  const common = {
    golfer_id: memberId,
    course_id: score.courseId,
    tee_set_id: teeSetId,
    tee_set_side: side,
    played_at: score.date,
    score_type: score.isHomeCourse ? 'H' : 'A',
    number_of_holes: String(holeCountOf(score)),
    ...(playedCount < 18 && { number_of_played_holes: playedCount }),
    gender: score.gender === 'female' ? 'F' : 'M',
    override_confirmation: false,
    is_manual: false,
  };
  return details
    ? { path: '/scores/hbh.json', body: { ...common, hole_details: details } }
    : { path: '/scores/adjusted.json', body: { ...common, adjusted_gross_score: score.adjustedGross } };
}

/** GHIN takes no key of ours, so a score is known by its day, course, holes and strokes. */
export function isSameScore(listed: ListedScore, score: OfficialScore): boolean {
  const isSameOuting =
    listed.played_at.startsWith(score.date) &&
    (listed.course_id ?? score.courseId) === score.courseId &&
    listed.number_of_holes > 9 === holeCountOf(score) > 9;
  if (!isSameOuting) return false;
  const theirs = new Map(listed.hole_details?.map(({ hole_number, raw_score }) => [hole_number, raw_score]));
  const ours = holeDetailsOf(score);
  if (!ours || theirs.size === 0) return listed.adjusted_gross_score === score.adjustedGross;
  return ours.every(({ hole_number, raw_score, x_hole }) => x_hole || theirs.get(hole_number) === raw_score);
}
