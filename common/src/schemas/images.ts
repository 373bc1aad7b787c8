// Uploaded images. An `imageUrl` or `photoUrl` is a path on our own server.
import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { LIMITS } from '../limits';

export const imageUrlSchema = z
  .string()
  .regex(/^\/images\/[\w-]{1,64}$/, 'image_unavailable' satisfies ErrorCode);

/** Each image is kept in these sizes, chosen with `?size=`. */
export const IMAGE_SIZES = ['full', 'preview', 'avatar'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

const offset = z.number().gte(0).lt(1);
const extent = z.number().gt(0).lte(1);
const coverSchema = z.strictObject({ left: offset, top: offset, width: extent, height: extent });
/** A box to black out, in fractions of the upright picture. */
export type Cover = z.infer<typeof coverSchema>;
export const coversSchema = z.array(coverSchema).max(LIMITS.imageCovers);

export const uploadedImageSchema = z.object({
  imageUrl: imageUrlSchema,
  width: z.int(),
  height: z.int(),
  thumbhash: z.string().describe('Of the preview, in base64'),
});
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
