// Finds the specks on a photo that could each be a character, dark on light or light on dark.
import { createRequire } from 'node:module';
import type { Spot } from '@parlark/rules/scorecard/types';
import type * as OpenCv from '@techstark/opencv-js';
import type { Photo } from './picture';

export interface Glyph extends Spot {
  /** The longer side of its box, in pixels. */
  size: number;
}

// OpenCV's module is a thenable that never settles, so `import` would hang on it.
const cv = createRequire(import.meta.url)('@techstark/opencv-js') as typeof OpenCv;
const cvIsReady = new Promise<void>((resolve) => Object.assign(cv, { onRuntimeInitialized: () => resolve() }));

const NEIGHBOURHOOD = 13;
const LEAST_CONTRAST = 22;
const SIZE = { min: 6, max: 110 };

function specksIn(mask: OpenCv.Mat, isFlat: Uint8Array): Glyph[] {
  const [labels, boxes, centres] = [new cv.Mat(), new cv.Mat(), new cv.Mat()];
  const count = cv.connectedComponentsWithStats(mask, labels, boxes, centres, 8, cv.CV_32S as number);
  const [labelAt, figures] = [labels.data32S, boxes.data32S];
  const flatPixels = new Uint32Array(count);
  for (let at = 0; at < isFlat.length; at++) flatPixels[labelAt[at]!]! += isFlat[at]!;

  const glyphs: Glyph[] = [];
  for (let label = 1; label < count; label++) {
    const [left = 0, top = 0, width = 0, height = 0, area = 0] = figures.subarray(label * 5, label * 5 + 5);
    const [size, girth] = [Math.max(width, height), Math.min(width, height)];
    const isPaper = flatPixels[label]! > 0.05 * area || (girth > 18 && area > 0.72 * width * height);
    if (size >= SIZE.min && size <= SIZE.max && girth > size / 9 && !isPaper) {
      glyphs.push({ x: left + width / 2, y: top + height / 2, size });
    }
  }
  for (const matrix of [labels, boxes, centres]) matrix.delete();
  return glyphs;
}

/** The dark glyphs, then the light ones. Each pixel is judged against its own neighbourhood, so shadows do no harm. */
export async function findGlyphs({ width, height, pixels }: Photo): Promise<Glyph[][]> {
  await cvIsReady;
  const [sheet, lightest, darkest] = [new cv.Mat(height, width, cv.CV_8UC1), new cv.Mat(), new cv.Mat()];
  const window = cv.Mat.ones(NEIGHBOURHOOD, NEIGHBOURHOOD, cv.CV_8UC1 as number);
  sheet.data.set(pixels);
  cv.dilate(sheet, lightest, window);
  cv.erode(sheet, darkest, window);
  const [high, low] = [lightest.data.slice(), darkest.data.slice()];
  const isFlat = high.map((shade, at) => Number(shade - low[at]! < LEAST_CONTRAST));

  const glyphs = [1, -1].map((sign) => {
    const mask = sheet.data;
    for (let at = 0; at < mask.length; at++) {
      const depth = sign * (high[at]! + low[at]! - 2 * pixels[at]!);
      // A little past the half-way shade, which keeps hairlines joined.
      mask[at] = isFlat[at]! | Number(depth > -0.12 * (high[at]! - low[at]!));
    }
    return specksIn(sheet, isFlat);
  });
  for (const matrix of [sheet, lightest, darkest, window]) matrix.delete();
  return glyphs;
}
