// Visible messages of the last 24 hours, by cell.
import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { LIMITS } from '../limits';
import { cellSchema, precisionSchema } from './areas';

/** Whole cells and never a box, whose edges would tell where the asker is. */
export const activityQuerySchema = z
  .strictObject({
    precision: z.preprocess(Number, precisionSchema).describe('The range whose rooms are counted'),
    parents: z
      .string()
      .optional()
      .transform((list) => (list ? list.split(',') : []))
      .pipe(z.array(cellSchema).max(LIMITS.activityParents))
      .describe('Cells wider than that range, with commas between. None is the whole world.'),
  })
  .refine(({ precision, parents }) => parents.every((parent) => parent.length < precision), {
    error: 'invalid_area' satisfies ErrorCode,
  });
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

/** Quiet cells are left out. */
export const activitySchema = z.object({
  cells: z.array(z.object({ geohash: cellSchema, count: z.int() })),
});
export type Activity = z.infer<typeof activitySchema>;
