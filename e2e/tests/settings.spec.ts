import { json } from 'node:stream/consumers';
import { expect, test, type Phone } from '../support';
import { choose, press } from '../support/controls';

const TEXT_IN_DARK = 'rgb(241, 245, 249)';

test('theme and language apply at once, follow the account, and start with no flash', async ({
  phone,
  member,
}) => {
  const ana = await member();
  const app = await phone({ as: ana });
  await app.openTab('Settings');

  await choose(app, 'Theme', 'Dark');
  await choose(app, 'Language', 'Français');
  await expect(app.getByRole('heading', { name: 'Réglages' })).toHaveCSS('color', TEXT_IN_DARK);
  await expect
    .poll(async () => (await ana.api.get('/me')).body)
    .toMatchObject({ theme: 'dark', language: 'fr' });

  const otherDevice = await phone({ as: ana });
  await otherDevice.openTab('Réglages');
  await expect(otherDevice.getByRole('heading', { name: 'Réglages' })).toHaveCSS(
    'color',
    TEXT_IN_DARK,
  );

  // Notes every look that the last tab has, from the first moment of a restart.
  await app.addInitScript(() => {
    window.looks = new Set();
    new MutationObserver(() => {
      const bar = document.querySelector('[role=tablist]');
      if (bar)
        window.looks.add(
          `${bar.lastChild.textContent} on ${getComputedStyle(bar.parentElement).backgroundColor}`,
        );
    }).observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
  });
  await app.reload();
  await app.openTab('Réglages');
  expect(await app.evaluate(() => [...window.looks])).toEqual(['Réglages on rgb(30, 41, 59)']);
});

test('a member renames, exports and deletes their posts', async ({ phone, member }) => {
  const ana = await member({ username: 'ana' });
  await ana.post('Next door');
  await ana.post('Across town', { geohash: 'u33d' });
  const app = await phone({ as: ana });
  await expect(app.getByRole('article')).toContainText('ana');

  await app.openTab('Settings');
  await press(app, 'ana');
  await app.getByLabel('Username').fill('river_fox');
  await press(app, 'Save');
  await expect(app.getByRole('article')).toContainText('river_fox');

  await app.openTab('Settings');
  await press(app, 'Your data', 'Your posts');

  const downloading = app.waitForEvent('download');
  await press(app, 'Export your data');
  const exported = await json(await (await downloading).createReadStream());
  expect(exported.messages.map(({ text }) => text).sort()).toEqual(['Across town', 'Next door']);

  await press(app, 'Neighborhood u33d9k', 'Delete your posts here');
  await press(app.getByRole('dialog'), 'Delete');
  await expect(app.getByRole('button', { name: /1 post/ })).toHaveText([/^City u33d/]);

  await press(app, 'Delete all your posts');
  await press(app.getByRole('dialog'), 'Delete');
  await expect(app.getByText('You have no posts')).toBeVisible();

  const tablet = await ana.anotherDevice();
  await press(app, 'Sign out other devices');
  await press(app.getByRole('dialog'), 'Sign out');
  await expect(app.getByText('Your other devices were signed out.')).toBeVisible();
  expect((await tablet.get('/me')).status).toBe(401);

  await press(app, 'Back', 'Back');
  await app.openTab('Chat');
  await expect(app.getByText('Message deleted.')).toBeVisible();
});

test('a deleted account’s messages lose their author, or go with it', async ({ phone, member }) => {
  const [ana, bo] = [await member({ username: 'ana_leaves' }), await member()];
  await ana.post('Ladder to lend');
  await bo.post('Bike for sale');
  const [neighbour, anaApp, boApp] = await Promise.all(
    [await member(), ana, bo].map((as) => phone({ as })),
  );
  await expect(neighbour.getByText('ana_leaves')).toBeVisible();

  async function deleteAccount(app: Phone, { withMessages }) {
    await app.openTab('Settings');
    await press(app, 'Delete account');
    const alsoMessages = app.getByRole('switch', { name: 'Also delete my messages' });
    if (withMessages) await alsoMessages.click();
    await expect(alsoMessages).toBeChecked({ checked: withMessages });
    await press(app.getByRole('dialog'), 'Delete account');
    await expect(app.getByText('Your account was deleted.')).toBeVisible();
    await expect(app.getByRole('button', { name: 'Sign in' })).toBeVisible();
    await expect(app.getByText('Sign-in failed')).toBeHidden();
  }
  await deleteAccount(anaApp, { withMessages: false });
  await deleteAccount(boApp, { withMessages: true });

  await expect(neighbour.getByText('Message deleted.')).toBeVisible();
  await expect(neighbour.getByText('Bike for sale')).toBeHidden();
  await expect(neighbour.getByText('ana_leaves')).toBeHidden();
  await expect(neighbour.getByText('Ladder to lend')).toBeVisible();
  await expect(neighbour.getByText('Deleted user').first()).toBeVisible();
  expect((await ana.api.get('/me')).status).toBe(401);
});
