import { expect, HOME, test } from '../support';
import { addActivity, mapCell, tapCell } from '../support/map';

const NEARBY = {
  [HOME]: 31,
  u33d9m: 24,
  u33d9t: 56,
  u33d9s: 9,
  u33d9h: 12,
  u33d9j: 2,
  u33d97: 3,
  u33d9e: 8,
  u33d9w: 21,
  u33d9q: 6,
  u33d9p: 1,
  u33d96: 2,
  u33d9u: 27,
};

/** Keeps the answers to a path back until the function it returns is called. */
async function holdBack(page, path: string) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`**/${path}?*`, (route) => released.then(() => route.fallback()));
  return release;
}

test('the map', async ({ phone, member, server, shoot, complaints }) => {
  await addActivity(server, NEARBY);
  const me = await member();
  await me.api.post('/favorites', { geohash: 'u33d9w', precision: 6 });
  const app = await phone({ as: me });
  const release = await holdBack(app, 'activity');
  await app.openTab('Map');
  await expect(mapCell(app, HOME)).toBeVisible();
  await shoot(app, 'map-loading');

  release();
  await tapCell(app, 'u33d9t');
  await expect(app.getByText('Message 56 in u33d9t')).toBeVisible();
  await app.getByRole('button', { name: 'Neighborhood u33d9t' }).click();
  await expect(app.getByText('56 messages')).toBeVisible();
  await shoot(app, 'area-sheet-visiting');
  await app.keyboard.press('Escape');
  await app.openTab('Map');
  await expect(mapCell(app, HOME)).toHaveAccessibleName(/31 messages/);
  await shoot(app, 'map');

  complaints.allow(/503.*\/activity/);
  await app.route('**/activity?*', (route) => route.fulfill({ status: 503 }));
  await app.getByRole('radio', { name: 'District' }).click();
  await expect(app.getByRole('button', { name: 'Try again' })).toBeVisible();
  await shoot(app, 'map-failed');

  await app.goOffline();
  await expect(app.getByText("Activity can't be loaded.")).toBeVisible();
  await shoot(app, 'map-offline');
});

test('the map from afar', async ({ phone, member, server, shoot }) => {
  await addActivity(server, {
    [HOME]: 60,
    u09tvw: 22,
    u1x0es: 6,
    gcpvj0: 24,
    dr5reg: 9,
    xn76ur: 3,
    r3gx2f: 1,
    '6gyf4b': 7,
  });
  const app = await phone({ as: await member(), at: null });
  await app.getByRole('button', { name: 'Choose an area on the map' }).click();
  await expect(mapCell(app, 'u')).toHaveAccessibleName(/88 messages/);
  await shoot(app, 'map-world');

  await tapCell(app, 'u');
  await expect(mapCell(app, 'u3')).toHaveAccessibleName(/60 messages/);
  await shoot(app, 'map-closer');
});

test('the area sheet', async ({ phone, member, server, shoot }) => {
  await addActivity(server, NEARBY);
  const app = await phone({ as: await member() });
  const release = await holdBack(app, 'activity');
  await app.getByRole('button', { name: `Neighborhood ${HOME}` }).click();
  await shoot(app, 'area-sheet-loading');

  release();
  await expect(app.getByText('31 messages')).toBeVisible();
  await shoot(app, 'area-sheet');

  await app.goOffline();
  await expect(app.getByText("Activity can't be loaded.")).toBeVisible();
  await shoot(app, 'area-sheet-offline');

  await app.getByRole('button', { name: 'Go to an area code' }).click();
  await app.getByRole('textbox', { name: 'Area code' }).fill('berlin');
  await app.getByRole('button', { name: 'Open chat' }).click();
  await shoot(app, 'area-code');
  await expect(app.getByRole('textbox', { name: 'Area code' })).toHaveValue('berlin');
});

test('the weather', async ({ phone, member, server, shoot, complaints }) => {
  complaints.allow(/503.*\/weather/);
  server.standIns.weather.failing = true;
  await addActivity(server, { u33d9: 46 });
  let release;
  const app = await phone({
    as: await member(),
    before: async (page) => (release = await holdBack(page, 'weather')),
  });
  await expect(app.getByText('District is busier')).toBeVisible();
  await shoot(app, 'area-busier');

  await app.getByRole('button', { name: 'Weather' }).click();
  await shoot(app, 'weather-loading');

  release();
  await expect(app.getByText('Weather unavailable.')).toBeVisible();
  await shoot(app, 'weather-unavailable');

  await app.goOffline();
  await expect(app.getByText('It will load when you reconnect.')).toBeVisible();
  await shoot(app, 'weather-offline');

  server.standIns.weather.failing = false;
  await app.goOnline();
  await expect(app.getByText('14 °C')).toBeVisible();
  await shoot(app, 'weather');
});
