import type { Point } from '../distance/point';
import type { Gender } from '../golfer';

export interface Course extends Point {
  id: string;
  name: string;
  city: string | null;
  /** A state, province or county. */
  region: string | null;
  /** An ISO 3166 code, unless a golfer typed it. */
  country: string | null;
  timeZone: string | null;
  /** How many holes the club has; null when no source says. */
  holes: number | null;
  hasGps: boolean;
  hasRatings: boolean;
  hasGreenMap: boolean;
  /** False for a course that a golfer added, until it is approved for everyone. */
  confirmed: boolean;
}

export interface Rating {
  rating: number;
  slope: number;
}

export interface TeeHole {
  par: number | null;
  strokeIndex: number | null;
  metres: number | null;
}

/** What a paper card prints for one tee. Unknown figures are null, never guessed. */
export interface TeeFigures {
  name: string;
  /** Null when the tee is not rated for one gender in particular. */
  gender: Gender | null;
  /** Rating and slope cover all of `holes`, be they nine or eighteen. */
  rating: number | null;
  slope: number | null;
  /** Each nine's own figures, in order, where they are known. */
  nines: (Rating | null)[];
  holes: TeeHole[];
}

/** A course's tee, whose `holes` follow the hole numbers on the ground. */
export interface Tee extends TeeFigures {
  id: string;
  courseId: string;
  par: number | null;
  /** False for a golfer's entry that has not been approved for everyone. */
  confirmed: boolean;
  /** An unconfirmed entry made by the viewer or their group, as opposed to a stranger. */
  isOwn: boolean;
}

export interface Hazard {
  type: 'bunker' | 'water' | 'stream';
  name: string;
  /** An outline, except for a stream, which is a line. */
  points: Point[];
}

/** What is mapped of a hole. An outline does not repeat its first point. */
export interface HoleShapes {
  greenFront: Point | null;
  greenCentre: Point | null;
  greenBack: Point | null;
  /** The green's outline; empty when only its points, or nothing, is mapped. */
  green: Point[];
  /** The line of play from the back tee to the green; empty when unmapped. */
  line: Point[];
  teeBoxes: Point[][];
  fairways: Point[][];
  hazards: Hazard[];
  trees: Point[];
}

export interface Hole extends HoleShapes {
  number: number;
  par: number | null;
  strokeIndex: number | null;
  /** Length in metres, by tee id. */
  yardagePerTee: Record<string, number>;
  /** Which unnumbered hole this was, when a golfer gave it its number. */
  numberedFrom?: Omit<UnnumberedHole, 'shapes'>;
}

/** A hole, or just a green, whose number the map does not settle. */
export interface UnnumberedHole {
  key: string;
  /** What the map calls it, as a hint. */
  label: string | null;
  shapes: HoleShapes;
}

/** Ground that belongs to no one hole, kept only to draw the course. */
export interface Scenery {
  type: 'grounds' | 'wood' | 'rough' | 'fairway' | 'green' | 'tee' | 'bunker' | 'water' | 'stream' | 'path';
  /** An outline, except for a stream or a path, which is a line. */
  points: Point[];
}

export interface CourseLayout {
  /** Numbered from 1 with no gaps. A club's further nines follow on as 19 to 27, and so on. */
  holes: Hole[];
  unnumbered: UnnumberedHole[];
  /** The club's own name for each nine, where it is known. */
  loops: (string | null)[];
  scenery: Scenery[];
}

/** Something a golfer says about a course. `course` vouches for one that a golfer added. */
export type CourseChange =
  | { kind: 'course' }
  | { kind: 'tee'; teeId: string; figures: TeeFigures }
  | { kind: 'green'; hole: number; front: Point | null; centre: Point; back: Point | null }
  | { kind: 'numbers'; holes: { number: number; key: string }[] };

/** A whole course, as a phone downloads it. */
export interface CourseDetail extends CourseLayout {
  course: Course;
  tees: Tee[];
  /** Strangers' unconfirmed entries other than tees, which apply only once the viewer picks them. */
  offered: CourseChange[];
}
