// Generates the Xcode and Gradle projects in a scratch copy of mobile/. That needs neither SDK.
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins.js';
import plist from 'plist';
import { expo, ROOT } from '../support/expo';

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'native/prompts'];
const { readAndroidManifestAsync } = AndroidConfig.Manifest;

export async function generateProjects(name: string, settings: Record<string, string> = {}) {
  const folder = join(ROOT, 'e2e/.cache/prebuild', name);
  rmSync(folder, { recursive: true, force: true });
  for (const input of INPUTS)
    cpSync(join(ROOT, 'mobile', input), join(folder, input), { recursive: true });

  const environment = { SERVER_URL: 'https://hereabouts.example', ...settings };
  await expo(folder, ['prebuild', '--no-install'], environment);
  const shipped = await expo(folder, ['config', '--type', 'public', '--json'], environment);
  const read = (path: string) => readFileSync(join(folder, path), 'utf8');
  const android = await readAndroidManifestAsync(
    join(folder, 'android/app/src/main/AndroidManifest.xml'),
  );

  return {
    read,
    extra: JSON.parse(shipped.stdout).extra,
    manifest: android.manifest,
    infoPlist: plist.parse(read('ios/Hereabouts/Info.plist')),
    entitlements: plist.parse(read('ios/Hereabouts/Hereabouts.entitlements')),
  };
}

/** As Gradle merges them: the app's and every installed package's, less those that the app removes. */
export async function mergedPermissions(app): Promise<string[]> {
  const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));
  const libraries = await Promise.all(
    Object.keys(packages)
      .map((folder) => join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .map(async (path) => (await readAndroidManifestAsync(path)).manifest),
  );

  const entries = (manifest) => (manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const names = new Set<string>(
    [app, ...libraries].flatMap(entries).map((entry) => entry['android:name']),
  );
  for (const entry of entries(app))
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}
