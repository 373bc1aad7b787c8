// Visible messages of the last 24 hours, by cell.
import { z } from 'zod';
import { cellSchema } from './areas';

export const activitySchema = z.object({
  cells: z.array(z.object({ geohash: cellSchema, count: z.int() })),
});
export type Activity = z.infer<typeof activitySchema>;
