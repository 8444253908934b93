import sharp from 'sharp';
import { apart, onto, shapeOf, type Mapping, type Quad } from './geometry';

/** Grey levels from 0 to 255, row by row. */
export interface Picture<Pixels = Float32Array> {
  width: number;
  height: number;
  pixels: Pixels;
}

export type Photo = Picture<Uint8Array>;

/** Every photo is read at this size, so lengths in pixels mean the same on all of them. */
const LONG_SIDE = 1800;

export async function decodePhoto(bytes: Uint8Array): Promise<Photo> {
  const { data, info } = await sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(LONG_SIDE, LONG_SIDE, { fit: 'inside', kernel: 'mitchell' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

function shadeAt({ width, height, pixels }: Photo, x: number, y: number): number {
  const across = x < 0.5 ? 0 : x > width - 1 ? width - 1.5 : x - 0.5;
  const down = y < 0.5 ? 0 : y > height - 1 ? height - 1.5 : y - 0.5;
  const left = across | 0;
  const top = down | 0;
  const at = top * width + left;
  const above = pixels[at]! + (pixels[at + 1]! - pixels[at]!) * (across - left);
  const below = pixels[at + width]! + (pixels[at + width + 1]! - pixels[at + width]!) * (across - left);
  return above + (below - above) * (down - top);
}

/** Mappings are slow and smooth, so they are followed in straight steps of this many pixels. */
const STRIDE = 12;

/** A new picture whose pixel at x, y shows the photo at `map(x, y)`. Shrinking averages, so thin lines survive. */
export function resample(photo: Photo, width: number, height: number, map: Mapping): Picture {
  const middle = map(width / 2, height / 2);
  const tapsFor = (x: number, y: number): number =>
    Math.min(4, Math.ceil(apart(middle, map(width / 2 + x, height / 2 + y)) / 1.6));
  const [tapsX, tapsY] = [tapsFor(1, 0), tapsFor(0, 1)];
  const [weight, tapsInStride] = [1 / (tapsX * tapsY), STRIDE * tapsX];
  const pixels = new Float32Array(width * height);
  for (let line = 0; line < height * tapsY; line++) {
    const y = (line + 0.5) / tapsY;
    let from = map(0, y);
    for (let start = 0; start < width; start += STRIDE) {
      const to = map(start + STRIDE, y);
      const stepX = (to.x - from.x) / tapsInStride;
      const stepY = (to.y - from.y) / tapsInStride;
      for (let x = start, taken = 0.5; x < start + STRIDE && x < width; x++) {
        let shade = 0;
        for (let tap = 0; tap < tapsX; tap++, taken++) {
          shade += shadeAt(photo, from.x + stepX * taken, from.y + stepY * taken);
        }
        pixels[(y | 0) * width + x]! += shade * weight;
      }
      from = to;
    }
  }
  return { width, height, pixels };
}

export function cutOut(photo: Photo, quad: Quad, width: number, height: number): Picture {
  const map = onto(quad);
  return resample(photo, width, height, (x, y) => map(x / width, y / height));
}

export function transposed({ width, height, pixels }: Picture): Picture {
  const turned = new Float32Array(pixels.length);
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) turned[x * height + y] = pixels[y * width + x]!;
  return { width: height, height: width, pixels: turned };
}

const SHOWN_HEIGHT = 96;

/** A piece of the photo, upright, for the golfer to check a number against. */
export async function asDataUri(photo: Photo, quad: Quad): Promise<string> {
  const width = Math.round(SHOWN_HEIGHT * Math.max(0.25, Math.min(6, shapeOf(quad))));
  const { pixels, height } = cutOut(photo, quad, width, SHOWN_HEIGHT);
  const jpeg = await sharp(Uint8Array.from(pixels), { raw: { width, height, channels: 1 } })
    .linear(250 / Math.max(100, pixels.slice().sort()[Math.floor(pixels.length * 0.95)]!))
    .jpeg({ quality: 60 })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
