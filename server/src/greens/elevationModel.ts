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

const PIXEL_IS_POINT = 2;
const FLOATING_POINT = 3;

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

async function metresPerValue(image: GeoTIFFImage, unit: HeightUnit): Promise<number> {
  const metres = Number((await image.getGDALMetadata(0))?.SCALE ?? 1) * HEIGHT_UNITS[unit];
  if (image.getSampleFormat() !== FLOATING_POINT && metres > COARSEST_STEP_METRES)
    throw new OperatorError(`it is too coarse to read a green: its heights go up in steps of ${metres} m.`);
  return metres;
}

/** The reader fills in the missing part of an unfinished download with zeros, which would pass for sea level. */
async function requireWhole(file: string, { fileDirectory, isTiled }: GeoTIFFImage): Promise<void> {
  const { size } = await stat(file);
  const starts = Array.from((await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets')) ?? [], Number);
  const lengths = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  if (starts.some((start, at) => start + Number(lengths?.[at]) > size))
    throw new OperatorError('it is cut short. Download it again.');
}

async function modelOf(file: string, image: GeoTIFFImage, assumedUnit?: HeightUnit): Promise<ElevationModel> {
  await requireWhole(file, image);
  if (image.getSamplesPerPixel() > 2) throw new OperatorError('it is a picture, not an elevation model.');
  const keys: GeoKeys = image.getGeoKeys() ?? {};
  const { toCell, toPoint } = gridOf(image, keys);
  const stride = (x: number, y: number): number => metresBetween(toPoint({ x: 0, y: 0 }), toPoint({ x, y }));
  const cellMetres = Math.max(stride(1, 0), stride(0, 1));
  if (!(cellMetres <= COARSEST_CELL_METRES))
    throw new OperatorError(
      `it is too coarse to read a green: its cells are ${cellMetres.toFixed(1)} m, not 1 m or less.`,
    );

  const scale = await metresPerValue(image, heightUnitOf(keys, assumedUnit));
  const noData = image.getGDALNoData();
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

    function read(column: number, row: number): number | null {
      const value = window[0]?.[(row - min.y) * window.width + column - min.x] ?? NaN;
      const metres = value * scale;
      // Gaps are often marked with a huge number that the file does not declare.
      return value !== noData && metres > -500 && metres < 9000 ? metres : null;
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
