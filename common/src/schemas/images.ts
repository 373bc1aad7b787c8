// Uploaded images. An `imageUrl` or `photoUrl` is a path on our own server.
import { z } from 'zod';
import type { ErrorCode } from '../errors';

export const imageUrlSchema = z
  .string()
  .regex(/^\/images\/[\w-]{1,64}$/, 'image_unavailable' satisfies ErrorCode);

export const uploadedImageSchema = z.object({
  imageUrl: imageUrlSchema,
  width: z.int(),
  height: z.int(),
  thumbhash: z.string(),
});
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
