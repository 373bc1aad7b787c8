import { expect, HOME, SERVER_FAILURE, test } from '../support';
import { fillRoom } from '../support/chat';
import { banner, card, pull, pushPermission, star } from '../support/favorites';

test('favourites', async ({ phone, member, shoot }) => {
  const [ana, bo] = [await member(), await member()];
  await star(ana, HOME, { label: 'Canal side' });
  await star(ana, 'u336x', { label: 'Campus' });
  await star(ana, 'u1x0', { label: 'Hamburg', notify: false });
  await star(ana, 'u281', { label: 'Where my grandparents have an allotment' });
  await star(ana, 'u38', { notify: false });
  for (const geohash of [...Array(5).fill('u336x'), 'u38', 'u38'])
    await bo.post('Hello', { geohash });

  const app = await phone({ as: ana, before: pushPermission('granted') });
  await app.openTab('Favourites');
  await expect(card(app, 'Campus')).toBeVisible();
  await shoot(app, 'favorites-list');

  await pull(app, card(app, 'Hamburg'), 140);
  await shoot(app, 'favorites-swiping');
  await app.mouse.up();
  await expect(app.getByRole('button', { name: 'Undo' })).toBeVisible();
  await app.getByRole('button', { name: 'Edit', exact: true }).click();
  await shoot(app, 'favorites-editing');

  await app.getByRole('button', { name: 'Rename Campus' }).click();
  await shoot(app, 'favorites-rename');
  await app.getByRole('button', { name: 'Cancel' }).click();
  await app.getByRole('button', { name: 'Done' }).click();

  await app.goOffline();
  await expect(app.getByText('Showing saved favourites')).toBeVisible();
  await shoot(app, 'favorites-offline');
  await app.goOnline();

  await app.openTab('Settings');
  await bo.post('Hello');
  await expect(banner(app)).toBeVisible();
  await shoot(app, 'notifications-on');

  await app.getByRole('switch', { name: 'Favourites' }).click();
  await app.openTab('Favourites');
  await expect(app.getByText('Notifications for favourites are off.')).toBeVisible();
  await shoot(app, 'favorites-silenced');
});

test('favourites before there are any', async ({ phone, member, server, shoot, complaints }) => {
  complaints.allow(/500/);
  let fail: () => void;
  const failing = new Promise<void>((resolve) => (fail = resolve));
  const ana = await member();
  const app = await phone({
    as: ana,
    async before(page) {
      await pushPermission('blocked')(page);
      await page.route('**/favorites', async (route) => {
        await failing;
        await route.fulfill(SERVER_FAILURE);
      });
    },
  });
  await app.openTab('Favourites');
  await expect(app.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await shoot(app, 'favorites-loading');

  fail();
  await expect(app.getByRole('button', { name: 'Try again' })).toBeVisible();
  await shoot(app, 'favorites-failed');

  await app.unrouteAll();
  await app.getByRole('button', { name: 'Try again' }).click();
  await expect(app.getByText('Star an area to follow it.')).toBeVisible();
  await shoot(app, 'favorites-empty');

  await app.openTab('Chat');
  await app.getByRole('button', { name: 'Add to favourites' }).click();
  await expect(app.getByRole('button', { name: 'Name it' })).toBeVisible();
  await shoot(app, 'favorites-starred');

  await app.openTab('Settings');
  await app.getByText('Blocked by your phone').scrollIntoViewIfNeeded();
  await shoot(app, 'notifications-blocked');

  await fillRoom(server, 100);
  await app.openTab('Favourites');
  await expect(app.getByRole('tab', { name: '99+ unread' })).toBeVisible();
  await expect(app.getByText('Notifications are off on this phone.')).toBeVisible();
  await shoot(app, 'favorites-muted');

  await app.route('**/about', (route) => route.fulfill({ json: { pushAvailable: false } }));
  await app.reload();
  await app.openTab('Settings');
  await app.getByText('Not set up on this server').scrollIntoViewIfNeeded();
  await shoot(app, 'notifications-not-set-up');
});
