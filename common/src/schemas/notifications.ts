// Device tokens and what a push carries.
import { z } from 'zod';
import { geohashSchema, precisionSchema } from './areas';

/** The Android channel that the app creates and the server addresses. */
export const PUSH_CHANNEL = 'messages';

export const deviceTokenSchema = z.strictObject({
  token: z.string().regex(/^[!-~]{1,512}$/),
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

/** All the data in a push. Only its recipient can learn what the id stands for. */
export const pushDataSchema = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });
export type PushData = z.infer<typeof pushDataSchema>;

export const pushSubjectSchema = z.object({
  geohash: geohashSchema,
  precision: precisionSchema,
  label: z.string().describe('Empty unless the area is a favourite with a name'),
});
export type PushSubject = z.infer<typeof pushSubjectSchema>;
