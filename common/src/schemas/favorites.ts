// Areas that a member follows.
import { z } from 'zod';
import { geohashSchema, precisionSchema } from './areas';

export const favoriteSchema = z.object({
  id: z.uuid(),
  geohash: geohashSchema,
  precision: precisionSchema,
  label: z.string(),
  notify: z.boolean(),
  unreadCount: z.int(),
  lastReadAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
});
export type Favorite = z.infer<typeof favoriteSchema>;
