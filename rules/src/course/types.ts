import type { Point } from '../distance/point';
import type { Gender } from '../golfer';

export interface Course extends Point {
  id: string;
  name: string;
  city: string | null;
  country: string | null;
  timeZone: string | null;
  /** How many holes the club has; null when no source says. */
  holes: number | null;
  hasGps: boolean;
  hasRatings: boolean;
  hasGreenMap: boolean;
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
}

export interface Hazard {
  type: 'bunker' | 'water' | 'stream';
  name: string;
  /** An outline, except for a stream, which is a line. */
  points: Point[];
}

export interface Hole {
  number: number;
  par: number | null;
  strokeIndex: number | null;
  /** Length in metres, by tee id. */
  yardagePerTee: Record<string, number>;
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

/** Ground that belongs to no one hole, kept only to draw the course. */
export interface Scenery {
  type: 'grounds' | 'wood' | 'rough' | 'fairway' | 'green' | 'tee' | 'bunker' | 'water' | 'stream' | 'path';
  /** An outline, except for a stream or a path, which is a line. */
  points: Point[];
}

/** A whole course, as a phone downloads it. */
export interface CourseDetail {
  course: Course;
  tees: Tee[];
  holes: Hole[];
  scenery: Scenery[];
}
