import type { Board } from '@parlark/rules/group/board';
import { z } from 'zod';
import { id, isoDate } from './common';
import { cardRow } from './roundShapes';

const figure = z.int().nullable();

export const totals = z.object({
  holesPlayed: z.int(),
  pickUps: z.int(),
  gross: figure,
  toPar: figure,
  net: figure,
  netToPar: figure,
});

const holes = z.array(z.object({ hole: cardRow, par: figure, strokes: figure, pickedUp: z.boolean(), gross: figure }));

export const board = z.object({
  courseName: z.string(),
  date: isoDate,
  isFinished: z.boolean(),
  players: z.array(z.object({ id, name: z.string(), isFinished: z.boolean(), totals, holes })),
}) satisfies z.ZodType<Board>;
