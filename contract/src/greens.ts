import { SLOPE_BANDS, type GreenMap } from '@parlark/rules/greens/types';
import { z } from 'zod';
import { byId, point } from './common';
import type { RouteTable } from './route';

const traces = z.array(z.array(z.tuple([z.number(), z.number()]))).describe('Metres east and north of the origin');

const greenMap = z.object({
  hole: z.int(),
  origin: point.describe('The south-west corner of a grid of one-metre squares'),
  columns: z.int(),
  heights: z.array(z.int().nullable()).describe('Millimetres above the lowest, west to east, then south to north'),
  contours: traces,
  slopeBands: z.array(traces).describe(`Outlines of ground at least ${SLOPE_BANDS.join(', ')} per cent steep`),
}) satisfies z.ZodType<GreenMap>;

export const greenRoutes = {
  'GET /courses/:id/greens': {
    summary: 'The slopes of a course’s greens',
    paid: 'greenMaps',
    params: byId,
    reply: z.object({ greens: z.array(greenMap) }),
  },
} satisfies RouteTable;
