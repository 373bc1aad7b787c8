import { expect, HOME, test } from '../support';
import { addActivity, expectCentredOn, mapCell, restingPlace, tapCell } from '../support/map';

test('acceptance 9: with location denied, the map leads from the whole world to a room', async ({
  phone,
  member,
  server,
}) => {
  await addActivity(server, { [HOME]: 3 });
  const app = await phone({ as: await member(), at: null });
  await expect(app.getByText('Location is not allowed')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await app.getByRole('button', { name: 'Choose an area on the map' }).click();

  for (let length = 1; length <= 6; length++) {
    const glowing = HOME.slice(0, length);
    await expect(app.getByRole('img', { name: /\d messages/ })).toHaveAccessibleName(
      `${glowing}, 3 messages`,
    );
    await tapCell(app, glowing);
  }

  await expect(app.getByText(`Message 3 in ${HOME}`)).toBeVisible();
  await app.getByRole('textbox').fill('Found you');
  await app.getByRole('button', { name: 'Send', exact: true }).click();
  await expect.poll(() => server.db.selectFrom('messages').select('id').execute()).toHaveLength(4);
  await app.openTab('Map');
  await expect(mapCell(app, HOME)).toHaveAccessibleName(`${HOME}, 4 messages, Visiting`);

  await app.getByRole('button', { name: 'My location' }).click();
  await expect(app.getByRole('alert').getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('the map follows a drag, a wheel, a pinch and its buttons, and finds the way home', async ({
  phone,
  member,
}) => {
  const app = await phone({ as: await member(), hasTouch: true });
  await app.openTab('Map');
  await expectCentredOn(app, HOME);
  const start = await restingPlace(app, HOME);
  const widthNow = async () => (await restingPlace(app, HOME)).width / start.width;
  async function goHome() {
    await app.getByRole('button', { name: 'My location' }).click();
    await expect.poll(widthNow).toBeCloseTo(1, 1);
    await expectCentredOn(app, HOME);
  }

  await app.mouse.move(start.x, start.y);
  await app.mouse.down();
  await app.mouse.move(start.x + 120, start.y + 160, { steps: 20 });
  const dragged = await restingPlace(app, HOME);
  // A drag begins only after a few points, which tell it from a tap.
  expect(Math.hypot(start.x + 120 - dragged.x, start.y + 160 - dragged.y)).toBeLessThan(25);
  await app.mouse.up();
  expect(await restingPlace(app, HOME)).toEqual(dragged);
  await goHome();

  const neighbor = await restingPlace(app, 'u33d9t');
  await app.mouse.move(neighbor.x, neighbor.y);
  await app.mouse.wheel(0, -300);
  await expect.poll(widthNow).toBeCloseTo(2, 1);
  expect((await restingPlace(app, 'u33d9t')).x).toBeCloseTo(neighbor.x, -1);

  await app.getByRole('button', { name: 'Zoom out' }).click();
  await expect.poll(widthNow).toBeCloseTo(1, 1);
  await app.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(widthNow).toBeCloseTo(2, 1);
  await goHome();

  const screen = await app.context().newCDPSession(app);
  const touch = (type: string, spreads: number[]) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spreads.map((spread, id) => ({ id, x: start.x + spread, y: start.y })),
    });
  await touch('touchStart', [-40, 40]);
  for (let spread = 45; spread <= 140; spread += 5) await touch('touchMove', [-spread, spread]);
  expect(await widthNow()).toBeGreaterThan(2);
  await touch('touchEnd', []);

  await app.getByRole('button', { name: 'Show the whole world' }).click();
  await expect(mapCell(app, 'u')).toHaveAccessibleName('u, Quiet, Your area');
  await goHome();

  await tapCell(app, 'u33d9t');
  await expect(app.getByRole('button', { name: 'Neighborhood u33d9t' })).toBeVisible();
});

test('the map shows the selected range, asks only by parents, and stops asking offline', async ({
  phone,
  member,
  server,
}) => {
  await addActivity(server, { [HOME]: 1, u33d: 7, u33e: 2 });
  const me = await member();
  await me.api.post('/favorites', { geohash: 'u33e', precision: 4 });
  const app = await phone({ as: me });
  await app.getByRole('radio', { name: 'City' }).click();
  await expect(app.getByText('Message 7 in u33d')).toBeVisible();
  const asked: string[] = [];
  app.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (pathname === '/activity') asked.push(decodeURIComponent(search));
  });

  await app.openTab('Map');
  await expect(mapCell(app, 'u33d')).toHaveAccessibleName('u33d, 7 messages, Your area');
  await expectCentredOn(app, 'u33d');
  expect(asked).toEqual([expect.stringMatching(/^\?precision=4&parents=\w{3}(,\w{3})*$/)]);

  await app.goOffline();
  await expect(app.getByText("You're offline. Activity can't be loaded.")).toBeVisible();
  await expect(mapCell(app, 'u33e')).toHaveAccessibleName('u33e, 2 messages, Favourite');
  await app.getByRole('radio', { name: 'Neighborhood' }).click();
  await expectCentredOn(app, HOME);
  await expect(mapCell(app, 'u33d9m')).toHaveAccessibleName('u33d9m');
  expect(asked).toHaveLength(1);

  await app.goOnline();
  await expect(mapCell(app, HOME)).toHaveAccessibleName(`${HOME}, 1 message, Your area`);
});

test('the map runs on across the date line, and ends at the pole', async ({ phone, member }) => {
  const app = await phone({ as: await member() });
  await app.openTab('Map');
  await app.getByRole('button', { name: 'Go to an area code' }).click();
  await app.getByRole('textbox', { name: 'Area code' }).fill('zzzz');
  await app.getByRole('button', { name: 'Open chat' }).click();
  await expect(app.getByRole('button', { name: 'City zzzz' })).toBeVisible();

  await app.openTab('Map');
  await expectCentredOn(app, 'zzzz');
  const corner = await restingPlace(app, 'zzzz');
  await app.mouse.click(corner.x, corner.y - 150);
  await tapCell(app, 'bpbp');
  await expect(app.getByRole('button', { name: 'City bpbp' })).toBeVisible();
});
