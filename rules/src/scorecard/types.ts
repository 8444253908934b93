/** How a golfer writes a hole: its strokes, or how many over par. */
export const NOTATIONS = ['strokes', 'toPar'] as const;

export type Notation = (typeof NOTATIONS)[number];

export const PHOTO_LIMITS = { megabytes: 15, megapixels: 50, progressiveMegapixels: 16 } as const;

/** A place on a picture, from its top left corner. */
export interface Spot {
  x: number;
  y: number;
}

export interface Guess {
  /** The likeliest strokes, even when in doubt; null for a blank, or a mark that is no number. */
  value: number | null;
  /** The golfer must fill the hole in, or confirm the guess. */
  unreadable: boolean;
}

export interface ReadCell extends Guess {
  hole: number;
  /** What the cell means if its row is in the other notation after all. */
  otherwise: Guess;
  /** The cell's piece of the photo, as a data URI; null when its nine was not found. */
  picture: string | null;
  /** Its middle, in shares of the photo's width and height. */
  centre: Spot | null;
}

/** One player's line of a paper card. */
export interface ReadRow {
  notation: Notation;
  cells: ReadCell[];
  /** Out and In as written, in strokes; null where there is none that can be read. */
  writtenTotals: (number | null)[];
  /** The piece of the photo ahead of the scores, where the name is. */
  namePicture: string;
}
