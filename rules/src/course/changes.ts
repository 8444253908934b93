// What a golfer's change does to a course.
import { NOT_MAPPED, asTee, isStandInTee, isStrangersTee, settled, withoutGaps } from './detail';
import type { CourseChange, CourseDetail, Hole, HoleShapes, TeeFigures, UnnumberedHole } from './types';

export type ChangeOf<Kind> = Extract<CourseChange, { kind: Kind }>;

/** A change that holds for the viewer: approved for everyone, or else their own or their group's. */
interface AppliedChange {
  change: CourseChange;
  confirmed: boolean;
}

/** A course has one tee of each name for each gender. */
export function teeIdentity({ name, gender }: Pick<TeeFigures, 'name' | 'gender'>): string {
  return `${gender}:${name.trim().toLowerCase()}`;
}

/** Figures under another name or gender are a second tee, and leave the first alone. */
export function correctsTee(tee: TeeFigures, figures: TeeFigures): boolean {
  return teeIdentity({ name: tee.name, gender: tee.gender ?? figures.gender }) === teeIdentity(figures);
}

/** Of two changes with the same subject, the later replaces the earlier. */
export function subjectOf(change: CourseChange): string {
  if (change.kind === 'tee') return `tee:${teeIdentity(change.figures)}`;
  return change.kind === 'green' ? `green:${change.hole}` : change.kind;
}

function withTee(detail: CourseDetail, { teeId, figures }: ChangeOf<'tee'>, confirmed: boolean): CourseDetail {
  const tee = asTee(figures, { id: teeId, courseId: detail.course.id, confirmed, isOwn: !confirmed });
  const replaced = detail.tees.filter(
    (other) =>
      other.id === teeId || isStandInTee(other) || (!isStrangersTee(other) && teeIdentity(other) === teeIdentity(tee)),
  );
  const tees = detail.tees.flatMap((other) => (other === replaced[0] ? tee : replaced.includes(other) ? [] : other));
  return { ...detail, tees: replaced.length > 0 ? tees : [...tees, tee] };
}

function withGreen(detail: CourseDetail, { hole: number, front, centre, back }: ChangeOf<'green'>): CourseDetail {
  const green = { greenFront: front, greenCentre: centre, greenBack: back, green: [] };
  const holes = withoutGaps(detail.holes, Math.max(detail.holes.length, number));
  return { ...detail, holes: holes.map((hole) => (hole.number === number ? { ...hole, ...green } : hole)) };
}

function shapesOf({ number, par, strokeIndex, yardagePerTee, numberedFrom, ...shapes }: Hole): HoleShapes {
  return shapes;
}

/** The holes whose numbers are for golfers to give, whether or not one has yet. */
export function numberable({ holes, unnumbered }: CourseDetail): UnnumberedHole[] {
  const numbered = holes.flatMap((hole) => (hole.numberedFrom ? { ...hole.numberedFrom, shapes: shapesOf(hole) } : []));
  return [...numbered, ...unnumbered].sort((a, b) => (a.key < b.key ? -1 : 1));
}

function withNumbers(detail: CourseDetail, change: ChangeOf<'numbers'>): CourseDetail {
  const pool = numberable(detail);
  const count = Math.max(detail.holes.length, ...change.holes.map(({ number }) => number));
  const holes = withoutGaps(detail.holes, count).map(({ numberedFrom, ...hole }): Hole => {
    const wanted = change.holes.find(({ number }) => number === hole.number)?.key;
    const found = pool.find(({ key }) => key === wanted);
    if (found) return { ...hole, ...found.shapes, numberedFrom: { key: found.key, label: found.label } };
    return numberedFrom ? { ...hole, ...NOT_MAPPED } : hole;
  });
  const unnumbered = pool.filter(({ key }) => !holes.some(({ numberedFrom }) => numberedFrom?.key === key));
  return { ...detail, holes, unnumbered };
}

function withChange(detail: CourseDetail, { change, confirmed }: AppliedChange): CourseDetail {
  switch (change.kind) {
    case 'course':
      return confirmed ? { ...detail, course: { ...detail.course, confirmed } } : detail;
    case 'tee':
      return withTee(detail, change, confirmed);
    case 'green':
      return withGreen(detail, change);
    case 'numbers':
      return withNumbers(detail, change);
  }
}

/** Changes are given oldest first. */
export function withChanges(detail: CourseDetail, changes: readonly AppliedChange[]): CourseDetail {
  const answered = changes.filter(({ confirmed }) => !confirmed).map(({ change }) => subjectOf(change));
  const offered = detail.offered.filter((change) => !answered.includes(subjectOf(change)));
  return settled(changes.reduce(withChange, settled({ ...detail, offered })));
}
