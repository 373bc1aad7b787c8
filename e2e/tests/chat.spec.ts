import { MINUTE, SECOND } from '@hereabouts/common';
import { expect, test, UNREACHABLE } from '../support';
import { chooseAction, composer, openActions, row, say, sendButton } from '../support/chat';

const EMPTY = 'No messages here yet. Say hello.';
const OFFLINE = "You're offline. Showing saved messages.";
const range = (app, name: string) => app.getByRole('radio', { name });

test('acceptance 5: like, dislike and dislike again', async ({ phone, member, server }) => {
  await (await member()).post('Street party on Sunday');
  const app = await phone({ as: await member() });
  const like = app.getByRole('button', { name: /^Like/ });
  const dislike = app.getByRole('button', { name: /^Dislike/ });
  const counted = () =>
    server.db.selectFrom('messages').select(['likeCount', 'dislikeCount']).executeTakeFirst();

  for (const [button, likeCount, dislikeCount] of [
    [like, 1, 0],
    [dislike, 0, 1],
    [dislike, 0, 0],
  ]) {
    await button.click();
    await expect.poll(counted).toEqual({ likeCount, dislikeCount });
    await expect(like).toHaveAccessibleName(likeCount ? 'Liked by you, 1' : 'Like, 0');
    await expect(dislike).toHaveAccessibleName(dislikeCount ? 'Disliked by you, 1' : 'Dislike, 0');
    await expect(like.or(dislike)).toHaveText([`${likeCount}`, `${dislikeCount}`]);
  }
});

test('acceptance 6: two are online, and one once the other has been away for 30 s', async ({
  phone,
  member,
  server,
}) => {
  const [ana, bo] = await Promise.all([0, 1].map(async () => phone({ as: await member() })));
  const looking = () => server.app.live.lookingAt('u33d9k');
  await expect(ana.getByText('2 online')).toBeVisible();
  await expect(bo.getByText('2 online')).toBeVisible();

  await bo.toBackground();
  await expect.poll(looking).toEqual(new Set([ana.member.id]));
  await expect(ana.getByText('2 online')).toBeVisible();
  server.clock.advance(30 * SECOND);
  await expect(ana.getByText('1 online')).toBeVisible();

  await bo.toForeground();
  await expect(ana.getByText('2 online')).toBeVisible();
  await bo.openTab('Settings');
  await expect.poll(looking).toEqual(new Set([ana.member.id]));
});

test('acceptance 10: offline shows a banner, the saved messages and a disabled Send', async ({
  phone,
  member,
  server,
}) => {
  const bo = await member();
  const early = await bo.post('The lift works again');
  const app = await phone({ as: await member() });
  await composer(app).fill('Good news');
  await expect(row(app, early.text)).toBeVisible();
  await expect(sendButton(app)).toBeEnabled();

  async function expectOffline() {
    await expect(app.getByText(OFFLINE)).toBeVisible();
    await expect(row(app, early.text)).toBeVisible();
    await expect(composer(app)).toHaveValue('Good news');
    await expect(composer(app)).not.toBeEditable();
    await expect(sendButton(app)).toBeDisabled();
    await expect(app.getByRole('button', { name: /^Like/ })).toBeDisabled();
  }
  await app.goOffline();
  await expectOffline();

  // A cold start. A browser needs its network to load the app, so the server goes instead.
  await server.stop();
  await app.goOnline();
  await app.reload();
  await expectOffline();

  await app.goOffline();
  await server.start();
  await bo.api.delete(`/messages/${early.id}`);
  await (await member()).post('It broke again');
  await app.goOnline();
  await expect(row(app, 'It broke again')).toBeVisible();
  await expect(app.getByText('Message deleted.')).toBeVisible();
  await expect(app.getByText(OFFLINE)).toBeHidden();
});

test('a typist gets the composer back after a short outage', async ({ phone, member }) => {
  const app = await phone({ as: await member() });
  await composer(app).fill('Half');
  await expect(sendButton(app)).toBeEnabled();

  await app.goOffline();
  await expect(composer(app)).not.toBeFocused();
  await app.goOnline();
  await expect(composer(app)).toBeFocused();
  await app.keyboard.type(' a thought');
  await expect(composer(app)).toHaveValue('Half a thought');
});

test('a reply quotes its original until that is deleted', async ({ phone, member }) => {
  const ana = await phone({ as: await member({ username: 'ana' }) });
  const bo = await phone({
    as: await member({ username: 'bob' }),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await composer(ana).fill('Ladder?');
  await expect(sendButton(ana)).toBeEnabled();
  await composer(ana).press('Enter');

  await chooseAction(bo, 'Ladder?', 'Copy text');
  expect(await bo.evaluate(() => navigator.clipboard.readText())).toBe('Ladder?');
  await bo.getByRole('button', { name: /^Like/ }).press('ContextMenu');
  await bo.getByRole('dialog').getByRole('button', { name: 'Reply' }).waitFor();
  await bo.keyboard.press('Tab');
  await bo.keyboard.press('Enter');
  await expect(composer(bo)).toBeFocused();
  await bo.keyboard.type('Yes');
  await bo.keyboard.press('Shift+Enter');
  await bo.keyboard.type('after six');
  await expect(composer(bo)).toHaveValue('Yes\nafter six');
  await bo.keyboard.press('Enter');
  await expect(row(ana, 'Yes after six')).toContainText('Ladder?');

  const sheet = await openActions(ana, 'Ladder?');
  await expect(sheet.getByRole('button')).toHaveText(['Reply', 'Copy text', 'Delete']);
  await sheet.getByRole('button', { name: 'Delete' }).click();
  await ana
    .getByRole('dialog', { name: 'Delete this message?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  for (const app of [ana, bo]) {
    await expect(app.getByText('Message deleted.')).toHaveCount(2);
    await expect(app.getByText('Ladder?')).toHaveCount(0);
  }
});

test('the eleventh message gets "Slow down.", and waits in its own room through a restart', async ({
  phone,
  member,
  server,
}) => {
  const me = await member();
  for (let count = 0; count < 10; count++) await me.post('Elsewhere', { geohash: 'u33' });
  const app = await phone({ as: me });
  await say(app, 'The eleventh');
  await expect(row(app, 'The eleventh')).toContainText('Slow down.');

  await composer(app).fill('A draft for the street');
  await range(app, 'City').click();
  await expect(app.getByText(EMPTY)).toBeVisible();
  await expect(composer(app)).toHaveValue('');
  await composer(app).fill('A draft for the city');
  await app.reload();
  await expect(composer(app)).toHaveValue('A draft for the city');
  await range(app, 'Neighborhood').click();
  await expect(composer(app)).toHaveValue('A draft for the street');

  await (await member()).post('Said later');
  const topOf = async (text: string) => (await row(app, text).boundingBox()).y;
  await expect
    .poll(async () => (await topOf('Said later')) - (await topOf('The eleventh')))
    .toBeGreaterThan(0);

  server.clock.advance(MINUTE);
  await app.getByRole('button', { name: 'Retry' }).click();
  await expect(row(app, 'The eleventh')).toHaveAccessibleName(/0 likes/);
  const posted = server.db
    .selectFrom('messages')
    .select('geohash')
    .where('text', '=', 'The eleventh');
  expect(await posted.execute()).toEqual([{ geohash: 'u33d9k' }]);
});

test('a late or failed history never shows the wrong room, or an empty one', async ({
  phone,
  member,
  complaints,
}) => {
  complaints.allow(UNREACHABLE);
  const bo = await member();
  for (const geohash of ['u33d9k', 'u33d9', 'u33d', 'u33'])
    await bo.post(`In ${geohash}.`, { geohash });
  const app = await phone({ as: await member() });
  await expect(row(app, 'In u33d9k.')).toBeVisible();

  await app.evaluate(() => {
    window.pairs = new Set();
    new MutationObserver(() => {
      const [title] = document.querySelector('h1').textContent.match(/u33\w*/);
      for (const [, code] of document.body.textContent.matchAll(/In (u33\w*)\./g))
        window.pairs.add(`${code} under ${title}`);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  const stalled = new Promise((resolve) =>
    app.route('**/areas/u33d9/messages', resolve, { times: 1 }),
  );
  await app.route('**/areas/u33d/messages', (route) => route.abort('connectionreset'));

  await range(app, 'District').click();
  const late = await stalled;
  await range(app, 'City').click();
  await late.continue();
  await expect(app.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(app.getByText(EMPTY)).toBeHidden();
  await app.unroute('**/areas/u33d/messages');
  await expect(row(app, 'In u33d.')).toBeVisible();

  for (const name of ['District', 'Neighborhood', 'Region', 'City', 'District', 'Region'])
    await range(app, name).click({ force: true });
  await expect(row(app, 'In u33.')).toBeVisible();
  const pairs = await app.evaluate(() => [...window.pairs]);
  expect(pairs).toContain('u33 under u33');
  expect(pairs.filter((pair) => !/^(\w+) under \1$/.test(pair))).toEqual([]);
});

test('any text behaves', async ({ phone, member }) => {
  const bo = await member();
  const app = await phone({ as: await member() });
  const heightOf = async (start: string) =>
    (await app.getByRole('article', { name: `, ${start}` }).boundingBox()).height;

  await bo.post('<b>plain</b>');
  await bo.post(`Zalgo${'\u0301'.repeat(200)}`);
  await bo.post('صباح الخير');
  await expect(app.getByText('<b>plain</b>')).toBeVisible();
  await expect(app.getByText('صباح الخير')).toHaveCSS('direction', 'rtl');
  expect(await heightOf('Zalgo')).toBe(await heightOf('<b>'));

  await bo.post(`Tall${'\n.'.repeat(300)}`);
  await expect(app.getByRole('button', { name: 'Show more' })).toBeVisible();
  expect(await heightOf('Tall')).toBeLessThan(400);
  await app.getByRole('button', { name: 'Show more' }).click();
  await expect.poll(() => heightOf('Tall')).toBeGreaterThan(6000);
  await expect(app.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  await expect(app.getByText('صباح الخير')).toBeInViewport();

  await say(app, '\u200b\u2060');
  await expect(app.getByRole('alert')).toHaveText('Write something or add a photo.');
  await say(app, 'Null\u0000byte');
  await expect(app.getByRole('alert')).toContainText('invisible characters');
  await composer(app).fill('x'.repeat(1001));
  await expect(app.getByRole('alert')).toContainText('up to 1000 characters');
  await expect(sendButton(app)).toBeDisabled();

  const longest = `${'x'.repeat(999)}😀`;
  await say(app, longest);
  await expect(row(app, longest)).toHaveAccessibleName(/0 likes/);
  await expect(row(app, longest)).toBeInViewport({ ratio: 0.95 });
});
