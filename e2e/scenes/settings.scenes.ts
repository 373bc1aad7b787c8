import { DAY, HOUR } from '@hereabouts/common';
import { expect, test } from '../support';
import { button, press } from '../support/controls';

const RIVER_FOX = { username: 'river_fox', bio: 'Cyclist. Owns a ladder.' };

test('settings', async ({ phone, member, shoot }) => {
  const app = await phone({ as: await member(RIVER_FOX) });
  await app.openTab('Settings');
  await shoot(app, 'settings');

  for (const [row, name] of [
    ['Theme', 'theme'],
    ['Language', 'language'],
    ['Delete account', 'delete-account'],
  ]) {
    await press(app, row);
    await expect(app.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
    await shoot(app, `settings-${name}`);
    await app.keyboard.press('Escape');
    await expect(app.getByRole('dialog')).toHaveCount(0);
  }

  await shoot(app, 'settings-sign-out', { askedBy: button(app, 'Sign out') });
  await press(app, 'Cancel', 'About');
  await expect(app.getByText('operator@example.org')).toBeVisible();
  await shoot(app, 'settings-about');

  await app.goOffline();
  await press(app, 'Back');
  await expect(app.getByRole('status')).toHaveText("You're offline.");
  await shoot(app, 'settings-offline');
});

test('your posts', async ({ phone, member, server, shoot }) => {
  const me = await member(RIVER_FOX);
  server.clock.advance(-2 * DAY);
  await me.post('Is the night bus still running from the station?', { geohash: 'u33d' });
  server.clock.advance(2 * DAY - 3 * HOUR);
  await me.post('Found a set of keys by the canal bridge. They are at the bakery now.');
  server.clock.advance(3 * HOUR);
  await me.post('I do. Free after six!');

  const app = await phone({ as: me });
  await app.openTab('Settings');
  await press(app, 'Your data', 'Your posts');
  await expect(app.getByText('2 posts')).toBeVisible();
  await shoot(app, 'posts');
  await press(app, 'Automatic deletion');
  await shoot(app, 'posts-lifetime');
  await app.keyboard.press('Escape');
  await expect(app.getByRole('dialog')).toHaveCount(0);
  await shoot(app, 'posts-delete-all', { askedBy: button(app, 'Delete all your posts') });
  await press(app, 'Cancel', 'Neighborhood');
  await expect(app.getByRole('article')).toHaveCount(2);
  await shoot(app, 'posts-in-area');

  await me.api.delete('/me/messages');
  await press(app, 'Back', 'Back', 'Your posts');
  await expect(app.getByText('You have no posts')).toBeVisible();
  await shoot(app, 'posts-empty');

  await app.route('**/me/areas', () => {}, { times: 1 });
  await press(app, 'Back', 'Your posts');
  await expect(app.getByRole('progressbar')).toBeVisible();
  await shoot(app, 'posts-loading');

  await app.reload();
  await app.openTab('Settings');
  await app.goOffline();
  await press(app, 'Your data', 'Your posts');
  await expect(app.getByRole('button', { name: 'Try again' })).toBeVisible();
  await shoot(app, 'posts-offline');
});

test('profile forms', async ({ phone, member, shoot, complaints }) => {
  complaints.allow(/status of 409/);
  await member({ username: 'marta_k' });
  const app = await phone({ as: await member({ username: null }) });
  await press(app, 'Allow');
  await expect(app.getByLabel('Username')).toBeVisible();
  await shoot(app, 'profile-setup');

  await app.getByLabel('Username').fill('Marta_K');
  await app.getByLabel('Bio').fill(RIVER_FOX.bio);
  await press(app, 'Save');
  await expect(app.getByText('That username is taken.')).toBeVisible();
  await shoot(app, 'profile-setup-taken');

  await app.getByLabel('Username').fill(RIVER_FOX.username);
  await press(app, 'Save');
  await app.openTab('Settings');
  await press(app, RIVER_FOX.username);
  await shoot(app, 'profile-edit');

  await app.getByLabel('Bio').fill('Lent out the ladder.');
  await shoot(app, 'profile-discard', { askedBy: button(app, 'Back') });
});
