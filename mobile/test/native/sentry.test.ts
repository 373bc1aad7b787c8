import { init } from '@sentry/react-native';
import { startCrashReports } from '../../native/sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

test('a crash report keeps the type and stack, and no URL, user, area or breadcrumb', () => {
  startCrashReports('https://key@127.0.0.1/1');
  const [options] = init.mock.lastCall;
  expect(options.maxBreadcrumbs).toBe(0);
  expect(options).not.toHaveProperty('tracesSampleRate');

  const stacktrace = { frames: [{ function: 'openRoom' }] };
  const sent = options.beforeSend({
    exception: { values: [{ type: 'TypeError', value: 'GET /areas/u33d9k failed', stacktrace }] },
    message: 'u33d9k',
    request: { url: '/areas/u33d9k' },
    breadcrumbs: [{ message: 'u33d9k' }],
    extra: { area: 'u33d9k' },
    user: { id: 'river_fox' },
    contexts: { device: { name: "river_fox's phone", model: 'Pixel' }, route: { area: 'u33d9k' } },
  });
  expect(sent.exception.values).toEqual([{ type: 'TypeError', stacktrace }]);
  expect(JSON.stringify(sent)).not.toMatch(/u33d9k|river_fox/);
});
