import { Refusal } from '@parlark/rules/refusal';
import { PHOTO_LIMITS } from '@parlark/rules/scorecard/types';
import { HttpError } from '../http/errors';

/** The leading bytes, in hex, of JPEG, PNG, WebP, GIF and TIFF in both byte orders. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250|47494638|49492a00|4d4d002a)/;
const SHORTEST_SIDE = 60;
const LONGEST_SHAPE = 20;

/** Refuses a photo by its header alone, before it is queued or decoded. */
export async function checkPhoto(bytes: Uint8Array): Promise<void> {
  // Loaded on first use, so that a process that reads no cards does not carry libvips.
  const { default: sharp } = await import('sharp');
  // sharp parses a whole SVG to report its size, and 4 kB of gzipped SVG can take a gigabyte.
  const header =
    SIGNATURES.test(Buffer.from(bytes.subarray(0, 12)).toString('hex')) &&
    (await sharp(bytes, { limitInputPixels: false })
      .metadata()
      .catch(() => null));
  if (!header) {
    throw new Refusal('invalid', 'That is not an image we can read. Send a JPEG, PNG or WebP photo.');
  }
  const [short, long] = [Math.min(header.width, header.height), Math.max(header.width, header.height)];
  // A progressive JPEG or interlaced PNG is decoded whole, at up to 8 bytes a pixel. Other images are streamed.
  const maxMegapixels = header.isProgressive ? PHOTO_LIMITS.progressiveMegapixels : PHOTO_LIMITS.megapixels;
  if (short * long > maxMegapixels * 1e6) {
    const format = header.isProgressive ? ' for a progressive or interlaced image' : '';
    throw new HttpError(413, 'too_large', `The photo is over the limit of ${maxMegapixels} megapixels${format}.`);
  }
  if (short < Math.max(SHORTEST_SIDE, long / LONGEST_SHAPE)) {
    throw new Refusal('invalid', 'That image is too small to hold a scorecard.');
  }
}
