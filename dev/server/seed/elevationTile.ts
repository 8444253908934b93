import { writeFile } from 'node:fs/promises';
import { planeAt, type XY } from '@parlark/rules/distance/plane';
import type { Point } from '@parlark/rules/distance/point';
import { writeArrayBuffer } from 'geotiff';

const SIDE_METRES = 80;

/** Writes a square GeoTIFF round a point. `heightAt` takes metres east and north of it. */
export async function writeElevationTile(
  file: string,
  centre: Point,
  heightAt: (spot: XY) => number,
  cellMetres = 0.5,
): Promise<void> {
  const side = SIDE_METRES / cellMetres;
  const spotOf = (column: number, row: number): XY => {
    return { x: column * cellMetres - SIDE_METRES / 2, y: SIDE_METRES / 2 - row * cellMetres };
  };
  const { toPoint } = planeAt(centre);
  const [corner, next] = [toPoint(spotOf(0, 0)), toPoint(spotOf(1, 1))];
  const heights = Float32Array.from({ length: side * side }, (_, at) =>
    heightAt(spotOf((at % side) + 0.5, Math.floor(at / side) + 0.5)),
  );
  const tiff = writeArrayBuffer(heights, {
    width: side,
    height: side,
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [next.lng - corner.lng, corner.lat - next.lat, 0],
    ModelTiepoint: [0, 0, 0, corner.lng, corner.lat, 0],
  });
  await writeFile(file, new Uint8Array(tiff));
}
