import type { XY } from '@parlark/rules/distance/plane';
import type { Box } from '@parlark/rules/distance/shapes';
import { span } from '@parlark/rules/numbers';

/** From 0 to 1, and always the same for a spot, so that a hole looks the same each time it is drawn. */
export function noise({ x, y }: XY, seed = 0): number {
  const wave = Math.sin(x * 12.9898 + y * 78.233 + seed * 37.719) * 43758.5453;
  return wave - Math.floor(wave);
}

/** Spots about `spacing` apart, in no visible rows. */
export function scatter({ min, max }: Box, spacing: number): XY[] {
  const steps = (axis: keyof XY): number[] => span(Math.floor(min[axis] / spacing), Math.floor(max[axis] / spacing));
  const columns = steps('x');
  return steps('y').flatMap((y) =>
    columns.map((x) => ({ x: (x + noise({ x, y }, 1)) * spacing, y: (y + noise({ x, y }, 2)) * spacing })),
  );
}
