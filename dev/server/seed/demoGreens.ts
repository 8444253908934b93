import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { XY } from '@parlark/rules/distance/plane';
import type { Database } from '@parlark/server/database/connect';
import { importGreens } from '@parlark/server/greens/importGreens';
import type { DemoCourses } from './demoCourses';
import { writeElevationTile } from './elevationTile';

/** A tilt, a tier, a mound and a hollow, each turned a different way on every hole. */
function inventedGreen(hole: number): (spot: XY) => number {
  return ({ x, y }) => {
    const along = (turn: number): number => x * Math.cos(hole * turn) + y * Math.sin(hole * turn);
    const bump = (turn: number): number =>
      Math.exp(-((x - 10 * Math.cos(hole * turn)) ** 2 + (y - 10 * Math.sin(hole * turn)) ** 2) / 50);
    return 210 + 0.014 * along(2.4) + 0.09 * Math.tanh((along(0.9) - 4) / 2.5) + 0.22 * bump(1.7) - 0.14 * bump(4.3);
  };
}

/** Gives Heron Point invented green maps, loaded as an operator would load a survey. */
export async function seedGreens(db: Database, { heronPoint }: DemoCourses): Promise<void> {
  if (heronPoint.course.hasGreenMap) return;
  const folder = await mkdtemp(join(tmpdir(), 'parlark-greens-'));
  const tiles = heronPoint.holes.flatMap(({ number, greenCentre }) =>
    greenCentre ? { number, greenCentre, file: join(folder, `${number}.tif`) } : [],
  );
  try {
    for (const { file, greenCentre, number } of tiles)
      await writeElevationTile(file, greenCentre, inventedGreen(number));
    await importGreens(
      db,
      tiles.map(({ file }) => file),
    );
  } finally {
    await rm(folder, { recursive: true });
  }
}
