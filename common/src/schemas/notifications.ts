// Device tokens and what a push carries.
import { z } from 'zod';

export const deviceTokenSchema = z.strictObject({
  token: z.string().regex(/^[!-~]{1,512}$/),
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
