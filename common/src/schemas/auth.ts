// The OAuth code flow between the app and the server.
import { z } from 'zod';

export const OAUTH_CLIENT_ID = 'hereabouts';
export const APP_SCHEME = 'hereabouts';
export const APP_REDIRECT_URI = `${APP_SCHEME}://auth`;

export const accessTokenSchema = z.object({
  access_token: z.string(),
  token_type: z.literal('Bearer'),
});
