// The weather at a cell's centre.
import { z } from 'zod';

export const weatherSchema = z.object({
  tempC: z.number(),
  humidity: z.int(),
  windMs: z.number(),
  fetchedAt: z.iso.datetime(),
});
export type Weather = z.infer<typeof weatherSchema>;
