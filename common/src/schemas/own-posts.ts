// A member's own posts, as "Your data" lists them.
import { z } from 'zod';
import { geohashSchema, precisionSchema } from './areas';
import { messageSchema } from './messages';

/** `GET /me/areas`: where the member has posts that are not deleted, latest first. */
export const postedAreasSchema = z.object({
  areas: z.array(
    z.object({
      geohash: geohashSchema,
      precision: precisionSchema,
      count: z.int(),
      lastPostedAt: z.iso.datetime(),
    }),
  ),
});
export type PostedAreas = z.infer<typeof postedAreasSchema>;

/** `GET /me/messages?geohash=&before=`: those posts, newest first. */
export const ownPostsSchema = z.object({
  messages: z.array(messageSchema),
  nextCursor: z.string().nullable(),
});
export type OwnPosts = z.infer<typeof ownPostsSchema>;
