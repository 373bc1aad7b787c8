import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { expo, ROOT } from '../support/expo';
import { ownSources, strays } from './sources';

const HERMES_MAGIC = 'c61fbc03c103191f';

function exported(project: string, platform: string, ending: string): string {
  const folder = join(ROOT, project, 'dist/_expo/static/js', platform);
  const files = readdirSync(folder).filter((name) => name.endsWith(ending));
  expect(files).toHaveLength(1);
  return join(folder, files[0]);
}

beforeAll(async () => {
  await expo('mobile', ['export', '--source-maps'], { SERVER_URL: 'https://hereabouts.example' });
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    const bundle = readFileSync(exported('mobile', platform, '.hbc'));
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds the real adapters, and nothing from dev/ or the tests', () => {
    const sourceMap = exported('mobile', platform, '.map');
    expect(ownSources(sourceMap)).toEqual(
      expect.arrayContaining([
        'mobile/index.ts',
        'mobile/native/keychain.ts',
        'common/src/geohash.ts',
      ]),
    );
    expect(strays(sourceMap)).toEqual([]);
  });
});

test('the dev app bundles for a phone too, and the same check catches its stand-ins', async () => {
  await expo('dev', [
    'export',
    '--platform',
    'android',
    '--source-maps',
    '--no-bytecode',
    '--no-minify',
  ]);
  expect(strays(exported('dev', 'android', '.map'))).toEqual(
    expect.arrayContaining(['dev/app/phone/adapters.ts', 'dev/sample-members.ts']),
  );
});

test.each(['', 'http://hereabouts.example'])(
  'a build refuses the server address "%s"',
  async (SERVER_URL) => {
    await expect(expo('mobile', ['config'], { SERVER_URL })).rejects.toThrow('SERVER_URL: must be');
  },
);
