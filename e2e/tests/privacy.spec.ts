import { cellNeighbor } from '@hereabouts/common';
import sharp from 'sharp';
import { expect, HOME, signIn, test } from '../support';
import { browserStorage, CELL, POSITION, startAudit } from '../support/audit';
import { chooseAction, composer, row, say } from '../support/chat';
import { press } from '../support/controls';
import { banner } from '../support/favorites';
import { mapCell, tapCell } from '../support/map';
import { holdUploads, sendPhoto } from '../support/photos';

const { latitude, longitude } = POSITION;

const photoTakenHere = () =>
  sharp({ create: { width: 640, height: 480, channels: 3, background: 'teal' } })
    .withExif({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '64/1 50/1 3450/100',
        GPSLongitudeRef: 'W',
        GPSLongitude: '147/1 43/1 2511/100',
      },
    })
    .jpeg()
    .toBuffer();

test('acceptance 4: a walk through every feature leaks no position, finer code or third host', async ({
  phone,
  member,
  server,
}) => {
  test.slow();
  const audit = startAudit(server);
  const bo = await member({ username: 'bo_b' });
  await bo.post('Anyone seen the aurora?', { geohash: CELL });
  const app = await phone({ at: POSITION, before: audit.listenTo });
  const step = (name: string, walk: () => Promise<unknown>) =>
    test.step(name, async () => {
      await walk();
      await audit.readStores(app);
    });

  await step('sign in', async () => {
    await signIn(app, server, 'ana@example.org');
    await press(app, 'Allow');
    await app.getByRole('textbox', { name: 'Username' }).fill('river_fox');
    await press(app, 'Save');
  });

  await step('vote, reply and post a photo', async () => {
    await press(app, 'Like');
    await chooseAction(app, 'Anyone seen the aurora?', 'Reply');
    await say(app, 'Right above my porch');
    await sendPhoto(app, await photoTakenHere(), 'Like this');
    await expect(
      row(app, 'Like this').getByRole('button', { name: 'Photo', exact: true }),
    ).toBeVisible();
  });

  await step('weather, the area sheet and a star', async () => {
    for (const [opener, shown] of [
      ['Weather', 'Humidity'],
      ['Neighborhood', 'Quiet'],
    ]) {
      await press(app, opener);
      await expect(app.getByRole('dialog')).toContainText(shown);
      await app.keyboard.press('Escape');
      await expect(app.getByRole('dialog')).toHaveCount(0);
    }
    await press(app, 'Add to favourites');
  });

  await step('the map, and a push back from next door', async () => {
    await app.openTab('Map');
    await press(app, 'My location');
    await tapCell(app, cellNeighbor(CELL, 'n'));
    await expect(app.getByText('No messages here yet. Say hello.')).toBeVisible();
    await bo.post('It is getting brighter', { geohash: CELL });
    await banner(app).click();
  });

  await step('a new fix, a restart, a report and a block', async () => {
    await app.toBackground();
    await app.toForeground();
    await app.reload();
    await chooseAction(app, 'It is getting brighter', 'Report');
    await app.getByRole('radio', { name: 'Spam' }).click();
    await press(app.getByRole('dialog'), 'Send report');
    await expect(app.getByRole('dialog')).toHaveCount(0);
    await chooseAction(app, 'It is getting brighter', 'Block');
    await press(app.getByRole('dialog'), 'Block');
  });

  await step('favourites, settings and Your data', async () => {
    await app.openTab('Favourites');
    await app.openTab('Settings');
    await app.getByRole('switch', { name: 'Area messages' }).click();
    await press(app, 'Your data', 'Your posts');
    await Promise.all([app.waitForEvent('download'), press(app, 'Export')]);
  });

  expect(audit.leaks()).toEqual([]);
  for (const place of ['request', 'socket frame', 'browser storage', 'database']) {
    expect(audit.recorded(place).includes(CELL), `the audit saw the cell in the ${place}`).toBe(
      true,
    );
  }

  const token = await app.evaluate(() => sessionStorage.getItem('keychain/token'));
  const personal = ['ana@example.org', '127.0.0.1', token];
  const heldBy = (place: string, texts: string[]) =>
    texts.filter((text) => audit.recorded(place).includes(text));
  expect(heldBy('database', personal)).toEqual([]);
  expect(heldBy('server log', [...personal, CELL, 'porch', '/areas/:geohash'])).toEqual([
    '/areas/:geohash',
  ]);
});

test('the audit finds a leak planted in each place that it reads', async ({
  phone,
  member,
  server,
  complaints,
}) => {
  complaints.allow(/401/);
  const audit = startAudit(server);
  const app = await phone({ as: await member(), at: POSITION, before: audit.listenTo });
  await app.route('http://tracker.invalid/**', (route) => route.fulfill());

  await say(app, `Meet me at ${latitude.toFixed(3)}`);
  await expect.poll(() => server.db.selectFrom('messages').select('id').execute()).toHaveLength(1);
  server.app.core.log.info({ at: Math.round(longitude * 1e7) });
  await app.evaluate(
    async ({ url, photo, finer, exact }) => {
      localStorage.setItem('hidden', btoa(`I live in ${finer}`));
      await fetch(`${url}/images?lat=1`, {
        method: 'POST',
        body: new Blob([photo, Float64Array.of(exact)]),
      });
      await fetch('http://tracker.invalid/', { mode: 'no-cors' });
    },
    {
      url: server.url,
      photo: new Uint8Array(await photoTakenHere()),
      finer: `${CELL}x`,
      exact: latitude,
    },
  );
  await audit.readStores(app);

  expect(audit.leaks()).toEqual(
    expect.arrayContaining([
      'binary coordinates in request',
      'coordinates in database',
      'coordinates in server log',
      'coordinates in socket frame',
      'finer code in browser storage',
      'photo tags in request',
      'position field in request',
      'third host http://tracker.invalid',
    ]),
  );
});

test('at City nothing finer than four characters is sent, after a restart too', async ({
  phone,
  member,
}) => {
  const sent: string[] = [];
  const app = await phone({
    as: await member({ notifyCurrentArea: true }),
    before(page) {
      page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
      page.on('websocket', (socket) =>
        socket.on('framesent', ({ payload }) => sent.push(String(payload))),
      );
    },
  });
  await expect(app.getByRole('button', { name: 'Weather' })).toContainText('°');
  await expect(app.getByText('No messages here yet. Say hello.')).toBeVisible();
  await app.getByRole('radio', { name: 'City' }).click();
  await expect(app.getByRole('heading', { name: 'City u33d' })).toBeVisible();
  await expect(app.getByText('1 online')).toBeVisible();
  sent.length = 0;

  await app.reload();
  await expect(app.getByText('1 online')).toBeVisible();
  await app.toBackground();
  await app.toForeground();
  await press(app, 'City');
  await expect(app.getByRole('dialog')).toContainText('Quiet');
  await press(app, 'What others can see');
  await expect(app.getByRole('listitem').filter({ hasText: 'Shared now' })).toContainText(
    /^City.*u33dShared/,
  );
  await press(app, 'Back');
  await app.openTab('Map');
  await press(app, 'My location');
  await expect(mapCell(app, 'u33d')).toBeVisible();

  expect(sent.join()).toMatch(/\bu33d\b/);
  expect(sent.filter((text) => /u33d\w/.test(text))).toEqual([]);
});

test('signing out leaves no code, message, draft or photo on the phone', async ({
  phone,
  member,
}) => {
  const bo = await member();
  await bo.post('The lift works again');
  const app = await phone({ as: await member({ username: 'river_fox' }) });
  await expect(row(app, 'The lift works again')).toBeVisible();
  await holdUploads(app);
  await sendPhoto(app, await photoTakenHere(), 'Never sent');
  await composer(app).fill('Half a thought');
  const traces = [
    HOME,
    'river_fox',
    'The lift',
    'Half a thought',
    'Never sent',
    'cached file',
    app.member.token,
  ];
  const left = () =>
    browserStorage(app).then((stored) => traces.filter((trace) => stored.includes(trace)));
  await expect.poll(left).toEqual(traces);

  await app.openTab('Settings');
  await press(app, 'Sign out');
  await press(app.getByRole('dialog'), 'Sign out');

  await expect(app.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(left).toEqual([]);
  expect((await app.member.api.get('/me')).status).toBe(401);
  expect(await bo.join()).toMatchObject({ count: 1 });
});
