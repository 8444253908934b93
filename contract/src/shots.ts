import { LIMITS } from '@parlark/rules/limits';
import type { ShotBatch } from '@parlark/rules/shots/types';
import { z } from 'zod';
import { byId, isoTime, point, text, wholeNumber } from './common';
import { roundView } from './roundShapes';
import type { RouteTable } from './route';
import { shot } from './shotShapes';

const shotEdit = shot
  .pick({
    club: true,
    lie: true,
    ground: true,
    puttMetres: true,
    penalties: true,
    isMishit: true,
    isGuessed: true,
    deleted: true,
  })
  .extend({
    start: point,
    seq: wholeNumber(LIMITS.shotSeq),
    editSeq: wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER }),
  })
  .partial()
  .extend({ id: shot.shape.id, hole: shot.shape.hole, editedAt: isoTime });

const shotBatch = z.object({
  deviceId: text({ min: 1, max: 64 }),
  shots: z.array(shotEdit).max(LIMITS.editsPerRequest.max),
}) satisfies z.ZodType<ShotBatch>;

export const shotRoutes = {
  'PUT /rounds/:id/shots': {
    summary:
      "Mark, change or delete the caller's own shots; for each field the latest edit wins. All but deleting needs Pro",
    access: 'play',
    params: byId,
    body: shotBatch,
    reply: roundView,
  },
} satisfies RouteTable;
