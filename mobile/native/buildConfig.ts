// What app.config.ts put into this build.
import Constants from 'expo-constants';
import { z } from 'zod';

const buildConfig = z.object({
  serverUrl: z.string().transform((url) => url.replace(/\/+$/, '')),
  sentryDsn: z.string().optional(),
  /** Which platforms were given a key. */
  googleMaps: z.object({ ios: z.boolean(), android: z.boolean() }).optional(),
});
export type BuildConfig = z.infer<typeof buildConfig>;

export function readBuildConfig(): BuildConfig {
  return buildConfig.parse(Constants.expoConfig?.extra);
}
