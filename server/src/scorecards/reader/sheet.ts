// Lays one nine of the card out flat, with its holes from left to right whichever way they run on the paper.
import type { Spot } from '@parlark/rules/scorecard/types';
import { least, mean, median, range, sum } from 'd3-array';
import type { Anchor } from './anchors';
import { QUARTER_TURN, angleFrom, apart, dot, heading, minus, moved, onto, type Mapping, type Quad } from './geometry';
import { resample, type Photo } from './picture';
import { traceUprights } from './straighten';

/** A hole's width on a sheet, in pixels. */
export const PITCH = 40;

export interface Sheet {
  toPhoto: Mapping;
  width: number;
  height: number;
  /** About where the middle of each hole is. */
  holeXs: number[];
  /** A height at which the sheet is known to cross the grid. */
  gridY: number;
  /** The holes run down the paper, so the sheet shows its writing mirrored about the diagonal. */
  isDown: boolean;
}

const [BEFORE_HOLES, AFTER_HOLES] = [PITCH, 3 * PITCH];
const WIDTH = BEFORE_HOLES + 9 * PITCH + AFTER_HOLES;
const FURTHEST_ROW = 28 * PITCH;
const NEAREST_VANISHING_POINT = 25 * PITCH;

function straightened(photo: Photo, sheet: Sheet): Sheet {
  const { toPhoto, height, gridY } = sheet;
  const holesOnly = 2 * BEFORE_HOLES + 9 * PITCH;
  const columnX = traceUprights(resample(photo, holesOnly, height, toPhoto), gridY, {
    at: holesOnly / 2,
    shift: 0.45,
    spread: 0.2,
  });
  const withColumns: Mapping = (x, y) => toPhoto(columnX(x, y), y);
  const onItsSide = resample(photo, height, holesOnly, (y, x) => withColumns(x, y));
  const rowY = traceUprights(onItsSide, holesOnly / 2, {
    at: gridY,
    shift: 0.03,
    spread: height / 2 / NEAREST_VANISHING_POINT,
  });
  return { ...sheet, toPhoto: (x, y) => withColumns(x, rowY(y, x)) };
}

/** Less than this, in pixels, is the unevenness of print and no crease. */
const LEAST_CREASE = 3;

/** The two straight lines that pass nearest these points, where they clearly bend; otherwise level. */
function creaseThrough(xs: number[], ys: number[]): (x: number) => number {
  const hingedAt =
    (hinge: number) =>
    (x: number): number => {
      const end = x < xs[hinge]! ? 0 : xs.length - 1;
      return ys[hinge]! + ((ys[end]! - ys[hinge]!) * (x - xs[hinge]!)) / (xs[end]! - xs[hinge]!);
    };
  const misses = (line: (x: number) => number): number[] => xs.map((x, at) => Math.abs(line(x) - ys[at]!));
  const level = median(ys)!;
  const isCreased = misses(() => level).filter((miss) => miss > LEAST_CREASE).length >= 2;
  return isCreased ? least(range(2, xs.length - 2).map(hingedAt), (line) => sum(misses(line)))! : () => level;
}

export function sheetThrough(photo: Photo, { places, isDown }: Anchor): Sheet {
  const centreOf = (spots: Spot[]): Spot => ({ x: mean(spots, ({ x }) => x)!, y: mean(spots, ({ y }) => y)! });
  const angle = angleFrom(centreOf(places.slice(0, 3)), centreOf(places.slice(6)));
  const [along, across] = [heading(angle), heading(angle + (isDown ? -QUARTER_TURN : QUARTER_TURN))];
  const scale = apart(places[0]!, places[8]!) / (8 * PITCH);
  const middle = moved(places[0]!, minus(places[8]!, places[0]!), 0.5);
  const middleX = BEFORE_HOLES + 4.5 * PITCH;

  const [above = 0, below = 0] = [-1, 1].map((side) => {
    const offPhoto = range(PITCH, FURTHEST_ROW, PITCH).find((distance) => {
      const { x, y } = moved(middle, across, side * distance * scale);
      return x < 0 || y < 0 || x > photo.width || y > photo.height;
    });
    return offPhoto ?? FURTHEST_ROW;
  });
  const holeXs = places.map((place) => middleX + dot(minus(place, middle), along) / scale);
  const sag = creaseThrough(
    holeXs,
    places.map((place) => dot(minus(place, middle), across) / scale),
  );
  return straightened(photo, {
    toPhoto: (x, y) => moved(moved(middle, along, (x - middleX) * scale), across, (y - above + sag(x)) * scale),
    width: WIDTH,
    height: above + below,
    holeXs,
    gridY: above,
    isDown,
  });
}

/** The sheet whose nine holes fill a quad that the golfer has marked. */
export function sheetWithin(photo: Photo, [a, b, c, d]: Quad, isDown: boolean): Sheet {
  const map = onto(isDown ? [a, d, c, b] : [a, b, c, d]);
  const shape = apart(map(0.5, 0), map(0.5, 1)) / apart(map(0, 0.5), map(1, 0.5));
  const marked = Math.round(Math.max(PITCH / 2, Math.min(FURTHEST_ROW, 9 * PITCH * shape)));
  const slack = PITCH / 4;
  return straightened(photo, {
    toPhoto: (x, y) => map((x - BEFORE_HOLES) / (9 * PITCH), (y - slack) / marked),
    width: WIDTH,
    height: marked + 2 * slack,
    holeXs: range(9).map((hole) => BEFORE_HOLES + (hole + 0.5) * PITCH),
    gridY: slack + marked / 2,
    isDown,
  });
}
