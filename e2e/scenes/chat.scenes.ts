import { DAY, MINUTE } from '@hereabouts/common';
import { expect, test, UNREACHABLE } from '../support';
import { composer, fillRoom, openActions, row, say, timeline } from '../support/chat';

const LADDER = 'Does anyone have a tall ladder I could borrow?';

test('a conversation', async ({ phone, member, server, shoot }) => {
  const [me, marta, jonas] = await Promise.all(
    ['river_fox', 'marta_k', 'jonas_b'].map((username) => member({ username })),
  );
  server.clock.advance(-DAY);
  await fillRoom(server, 8);
  const regretted = await jonas.post('Wrong chat');
  await jonas.api.delete(`/messages/${regretted.id}`);
  server.clock.advance(DAY - 18 * MINUTE);
  const market = await marta.post('@river_fox the market is back on Saturday: example.org/market');
  server.clock.advance(12 * MINUTE);
  const ladder = await jonas.post(LADDER);
  server.clock.advance(6 * MINUTE);
  const offer = await me.post('I do. Free after six!', { replyToId: ladder.id });
  await Promise.all([
    me.vote(market.id, 1),
    marta.vote(ladder.id, 1),
    jonas.vote(offer.id, 1),
    marta.join(),
  ]);

  const app = await phone({ as: me });
  await expect(row(app, LADDER)).toBeVisible();
  await shoot(app, 'chat');

  const sheet = await openActions(app, LADDER);
  await shoot(app, 'chat-actions');

  await sheet.getByRole('button', { name: 'Reply' }).click();
  await composer(app).fill('It is three metres tall, so bring someone to help you carry it.');
  // The list returns to its end once it notices the taller composer.
  await expect(async () => {
    await timeline(app).evaluate((list) => list.scrollBy(0, -400));
    await expect(app.getByRole('button', { name: 'Jump to latest' })).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
  await marta.post('Mine is shorter, but lighter.');
  await expect(app.getByRole('button', { name: '1 new message' })).toBeVisible();
  await shoot(app, 'chat-replying');

  await app.getByRole('button', { name: 'Cancel reply' }).click();
  await app.getByRole('button', { name: 'Jump to latest' }).click();
  await composer(app).clear();
  await app.goOffline();
  await expect(app.getByText("You're offline.")).toBeVisible();
  await shoot(app, 'chat-offline');

  await app.getByRole('radio', { name: 'City' }).click();
  await expect(app.getByText('Nothing saved from this area')).toBeVisible();
  await shoot(app, 'chat-offline-unsaved');
});

test('messages that are held up, hidden or odd', async ({ phone, member, shoot }) => {
  const [me, amal, ...reporters] = await Promise.all(
    ['river_fox', 'amal_from_the_bakery', 'one', 'two', 'three'].map((username) =>
      member({ username }),
    ),
  );
  await amal.post(`A list${'\nand more'.repeat(100)}`);
  await amal.post('صباح الخير يا جيران! الخبز الطازج جاهز الآن في المخبز.');
  await amal.post(`Z${'\u0301'.repeat(200)}algo <b>was</b> here`);
  const spam = await amal.post('Buy now');
  for (const { api } of reporters)
    await api.post(`/messages/${spam.id}/reports`, { reason: 'spam' });
  for (let count = 0; count < 10; count++) await me.post('Elsewhere', { geohash: 'u33' });

  const app = await phone({ as: me });
  await say(app, 'One more thing');
  await expect(app.getByText('Slow down.')).toBeVisible();
  await shoot(app, 'chat-unsent');

  await composer(app).fill('Far too much to say. '.repeat(50));
  await shoot(app, 'chat-too-long');
});

test('an older page that fails', async ({ phone, member, server, shoot, complaints }) => {
  complaints.allow(UNREACHABLE);
  await fillRoom(server, 51);
  const app = await phone({ as: await member() });
  await app.route('**/messages?before=*', (route) => route.abort('connectionreset'));
  const retry = app.getByRole('button', { name: "Earlier messages didn't load" });
  await expect(async () => {
    await timeline(app).evaluate((list) => list.scrollBy(0, -list.scrollHeight));
    await expect(retry).toBeVisible({ timeout: 2000 });
  }).toPass();
  await shoot(app, 'chat-older-failed');

  await app.unrouteAll();
  await retry.click();
  await expect(row(app, 'Message 1')).toBeAttached();
});

test('loading, failed and empty', async ({ phone, member, shoot, complaints }) => {
  complaints.allow(UNREACHABLE);
  let giveUp;
  const stalled = new Promise((resolve) => (giveUp = resolve));
  const app = await phone({
    as: await member(),
    before: (page) =>
      page.route('**/areas/*/messages', (route) =>
        stalled.then(() => route.abort('connectionreset')),
      ),
  });
  await expect(app.getByText('1 online')).toBeVisible();
  await shoot(app, 'chat-loading');

  giveUp();
  await expect(app.getByRole('button', { name: 'Try again' })).toBeVisible();
  await shoot(app, 'chat-failed');

  await app.unrouteAll();
  await app.reload();
  await expect(app.getByText('No messages here yet. Say hello.')).toBeVisible();
  await shoot(app, 'chat-empty');

  await say(app, 'Hello');
  await app.route('**/changes?*', (route) => route.abort('connectionreset'));
  await app.openTab('Settings');
  await app.openTab('Chat');
  await expect(app.getByText("Couldn't load the latest messages.")).toBeVisible();
  await shoot(app, 'chat-behind');
});
