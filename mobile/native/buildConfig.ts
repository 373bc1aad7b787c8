// What app.config.ts put into this build.
import Constants from 'expo-constants';
import { z } from 'zod';

const buildConfig = z.object({
  serverUrl: z.string().transform((url) => url.replace(/\/+$/, '')),
  sentryDsn: z.string().optional(),
});
export type BuildConfig = z.infer<typeof buildConfig>;

export function readBuildConfig(): BuildConfig {
  return buildConfig.parse(Constants.expoConfig?.extra);
}
