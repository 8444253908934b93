// Reads heights from a GeoTIFF a green at a time, so that a tile of any size fits in memory.
import { stat } from 'node:fs/promises';
import type { XY } from '@parlark/rules/distance/plane';
import { metresBetween, type Point } from '@parlark/rules/distance/point';
import { boxAround, isInBox } from '@parlark/rules/distance/shapes';
import { blendCells } from '@parlark/rules/greens/slope';
import { clamp } from '@parlark/rules/numbers';
import { fromFile, type GeoTIFFImage } from 'geotiff';
import { OperatorError } from '../operatorError';
import { HEIGHT_UNITS, heightUnitOf, projectionOf, type GeoKeys, type HeightUnit } from './projection';

export interface ElevationModel {
  corners: Point[];
  /** In metres; null where the model has no height. */
  heightsAt: (points: Point[]) => Promise<(number | null)[]>;
}

/** A tier or swale is two or three metres wide. The margin admits metre grids that a projection has stretched. */
const COARSEST_CELL_METRES = 1.1;
const COARSEST_STEP_METRES = 0.01;
const NEAR_ZERO_METRES = 0.1;

const PIXEL_IS_POINT = 2;
const FLOATING_POINT = 3;
const NO_PREDICTOR = 1;

/** Between the globe and the image, where whole numbers are the middles of cells. */
function gridOf(image: GeoTIFFImage, keys: GeoKeys): { toCell: (point: Point) => XY; toPoint: (cell: XY) => Point } {
  const projection = projectionOf(keys);
  if (image.fileDirectory.getValue('ModelTransformation')?.[1])
    throw new OperatorError('its grid is turned. Straighten it with gdalwarp -r bilinear.');
  const [[left = 0, top = 0], [stepX = 1, stepY = 1]] = [image.getOrigin(), stepsOf(image)];
  const inset = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  return {
    toCell({ lat, lng }) {
      const { x, y } = projection.forward({ x: lng, y: lat });
      return { x: (x - left) / stepX - inset, y: (y - top) / stepY - inset };
    },
    toPoint(cell) {
      const { x, y } = projection.inverse({ x: left + (cell.x + inset) * stepX, y: top + (cell.y + inset) * stepY });
      return { lat: y, lng: x };
    },
  };
}

/** For an image placed by a matrix, `getResolution` has the rows running the wrong way. */
function stepsOf(image: GeoTIFFImage): (number | undefined)[] {
  const matrix = image.fileDirectory.getValue('ModelTransformation');
  return matrix ? [matrix[0], matrix[5]] : image.getResolution();
}

/** A stored value times `scale`, plus `offset`, is a height in metres. */
async function readScaling(
  image: GeoTIFFImage,
  keys: GeoKeys,
  assumedUnit?: HeightUnit,
): Promise<{ scale: number; offset: number }> {
  const band = await image.getGDALMetadata(0);
  const bandUnit = typeof band?.UNITTYPE === 'string' ? band.UNITTYPE : '';
  const metresPerUnit = HEIGHT_UNITS[heightUnitOf(keys, bandUnit, assumedUnit)];
  const scale = Number(band?.SCALE ?? 1) * metresPerUnit;
  if (image.getSampleFormat() !== FLOATING_POINT && scale > COARSEST_STEP_METRES)
    throw new OperatorError(`it is too coarse to read a green: its heights go up in steps of ${scale} m.`);
  return { scale, offset: Number(band?.OFFSET ?? 0) * metresPerUnit };
}

/**
 * Gaps decode as 0 in a clipped file with no nodata value, under a mask or alpha band, and in LERC or sparse tiles.
 * Ground that really is at 0 has other values close to it.
 */
function isZeroNoData(values: number[], scale: number): boolean {
  return !values.some((value) => value !== 0 && Math.abs(value * scale) < NEAR_ZERO_METRES);
}

/** Refuses the files that geotiff would misread without an error. */
async function requireDecodable(file: string, { fileDirectory, isTiled, littleEndian }: GeoTIFFImage): Promise<void> {
  const { size } = await stat(file);
  const starts = Array.from((await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets')) ?? [], Number);
  const lengths = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  const hasBlockPastEnd = starts.some((start, index) => start + Number(lengths?.[index]) > size);
  const hasSwappedOffsets = (starts[0] ?? 0) > size;
  const hasPredictor = ((await fileDirectory.loadValue('Predictor')) ?? NO_PREDICTOR) !== NO_PREDICTOR;
  // geotiff assumes little-endian when it reverses a predictor or loads a long list of block offsets.
  if (!littleEndian && (hasPredictor || hasSwappedOffsets))
    throw new OperatorError('its big-endian layout is not supported. Convert it with gdal_translate.');
  // geotiff pads a truncated file with zeros.
  if (hasBlockPastEnd) throw new OperatorError('it is cut short. Download it again.');
}

async function modelOf(file: string, image: GeoTIFFImage, assumedUnit?: HeightUnit): Promise<ElevationModel> {
  await requireDecodable(file, image);
  if (image.getSamplesPerPixel() > 2) throw new OperatorError('it is a picture, not an elevation model.');
  const keys: GeoKeys = image.getGeoKeys() ?? {};
  const { toCell, toPoint } = gridOf(image, keys);
  const stride = (x: number, y: number): number => metresBetween(toPoint({ x: 0, y: 0 }), toPoint({ x, y }));
  const cellMetres = Math.max(stride(1, 0), stride(0, 1));
  if (!(cellMetres <= COARSEST_CELL_METRES))
    throw new OperatorError(
      `it is too coarse to read a green: its cells are ${cellMetres.toFixed(1)} m, not 1 m or less.`,
    );

  const { scale, offset } = await readScaling(image, keys, assumedUnit);
  const noData = image.getGDALNoData() ?? NaN;
  const [width, height] = [image.getWidth(), image.getHeight()];
  const extent = { min: { x: -0.5, y: -0.5 }, max: { x: width - 0.5, y: height - 0.5 } };
  // In the outer half of an edge cell the slope is carried on, so that neighbouring tiles meet without a step.
  const cornerOf = ({ x, y }: XY): XY => ({
    x: clamp(Math.floor(x), 0, width - 2),
    y: clamp(Math.floor(y), 0, height - 2),
  });

  async function heightsAt(points: Point[]): Promise<(number | null)[]> {
    const cells = points.map(toCell);
    const covered = cells.filter((cell) => isInBox(cell, extent));
    if (covered.length === 0) return points.map(() => null);
    const { min, max } = boxAround(covered.map(cornerOf));
    const window = await image.readRasters({ window: [min.x, min.y, max.x + 2, max.y + 2], samples: [0] });
    const values = Array.from(window[0] ?? []);
    // The nodata tag is decimal text, which a 32-bit cell holds rounded.
    const gapValues = [noData, Math.fround(noData), ...(isZeroNoData(values, scale) ? [0] : [])];

    function read(column: number, row: number): number | null {
      const value = values[(row - min.y) * window.width + column - min.x] ?? NaN;
      const metres = value * scale + offset;
      // Gaps are often marked with a huge number that the file does not declare.
      return !gapValues.includes(value) && metres > -500 && metres < 9000 ? metres : null;
    }
    return cells.map((cell) =>
      isInBox(cell, extent) ? blendCells(read, cell, cornerOf(cell).x, cornerOf(cell).y) : null,
    );
  }

  return { corners: [0, width].flatMap((x) => [0, height].map((y) => toPoint({ x, y }))), heightsAt };
}

/** Any fault of the file comes out as an `OperatorError` that names it. */
export async function withElevationModel(
  file: string,
  assumedUnit: HeightUnit | undefined,
  work: (model: ElevationModel) => Promise<void>,
): Promise<void> {
  function refuse(error: unknown): never {
    const detail = error instanceof Error ? error.message : String(error);
    const reason = error instanceof OperatorError ? detail : `it cannot be read as a GeoTIFF (${detail}).`;
    throw new OperatorError(`${file}: ${reason} Nothing was changed.`, { cause: error });
  }

  const tiff = await fromFile(file).catch(refuse);
  try {
    const { corners, heightsAt } = await tiff
      .getImage()
      .then((image) => modelOf(file, image, assumedUnit))
      .catch(refuse);
    await work({ corners, heightsAt: (points) => heightsAt(points).catch(refuse) });
  } finally {
    await tiff.close();
  }
}
