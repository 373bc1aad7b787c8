// What app.config.ts put into this build.
import Constants from 'expo-constants';
import { z } from 'zod';

const buildConfig = z.object({
  serverUrl: z.string().transform((url) => url.replace(/\/+$/, '')),
  sentryDsn: z.string().optional(),
  /** Which platforms were given a key. */
  googleMaps: z.object({ ios: z.boolean(), android: z.boolean() }).optional(),
  /** The platforms for which the build was given push credentials. */
  pushPlatforms: z.array(z.string()).optional(),
});
export type BuildConfig = z.infer<typeof buildConfig>;

export function readBuildConfig(): BuildConfig {
  return buildConfig.parse(Constants.expoConfig?.extra);
}
