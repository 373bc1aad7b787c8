import { testCard, uploadForm } from '@hereabouts/server/test/support/pictures';
import { expect, SERVER_FAILURE, test } from '../support';
import { chooseAction } from '../support/chat';
import { button, press } from '../support/controls';

test('moderation and blocking', async ({ phone, member, shoot }) => {
  const moderator = await member({ username: 'marta_k', bio: 'Canal walker.', moderator: true });
  const seller = await member({ username: 'best_deals_worldwide' });
  const grump = await member({
    username: 'jonas_b',
    bio: 'Third floor, the balcony with too many tomatoes.',
  });
  const upload = await seller.api.post('/images', uploadForm(await testCard().jpeg().toBuffer()));
  const advert = await seller.post('Cheap watches, today only!', {
    imageUrl: upload.body.imageUrl,
  });
  const insult = await grump.post('Whoever parked across the gate is an idiot.');
  for (const reason of ['spam', 'spam', 'other']) {
    await (await member()).api.post(`/messages/${advert.id}/reports`, { reason });
  }
  await seller.api.post(`/messages/${insult.id}/reports`, { reason: 'abuse' });

  const app = await phone({ as: moderator });
  async function visit(row: string, awaited: string, name: string) {
    await press(app, row);
    await expect(app.getByText(awaited)).toBeVisible();
    await shoot(app, name);
    await press(app, 'Back');
  }

  await chooseAction(app, insult.text, 'Report');
  await app.getByRole('radio', { name: 'Abuse' }).click();
  await shoot(app, 'report');
  await app.keyboard.press('Escape');

  await app.openTab('Settings');
  await expect(app.getByRole('button', { name: 'Reported messages 2' })).toBeVisible();
  await shoot(app, 'settings-moderator');
  await visit('Blocked users', "You haven't blocked anyone", 'blocked-empty');
  await visit('Suspended members', 'Nobody is suspended', 'suspensions-empty');
  await visit('Reported messages', 'Still visible', 'review');

  await press(app, 'Reported messages', 'jonas_b');
  await expect(app.getByText('Joined')).toBeVisible();
  await shoot(app, 'profile');
  await moderator.api.put(`/blocks/${seller.id}`);
  await shoot(app, 'profile-block', { askedBy: button(app, 'Block') });
  await press(app.getByRole('dialog'), 'Block');
  await expect(app.getByText('You blocked jonas_b.')).toBeVisible();
  await shoot(app, 'profile-blocked');
  await press(app, 'Back', 'Back');
  await visit('Blocked users', 'hidden on all your devices', 'blocked');

  await moderator.api.post(`/moderation/messages/${advert.id}/decisions`, { action: 'suspend' });
  await moderator.api.post(`/moderation/messages/${insult.id}/decisions`, { action: 'remove' });
  await visit('Suspended members', 'until it is lifted', 'suspensions');
  await visit('Reported messages', 'Nothing to review', 'review-empty');

  const suspended = await phone({ as: seller });
  await expect(suspended.getByText('operator@example.org')).toBeVisible();
  await shoot(suspended, 'suspended');
});

test('a profile that is slow, fails and is gone', async ({ phone, member, shoot, complaints }) => {
  complaints.allow(/status of (404|500)/);
  const bo = await member({ username: 'bo_b' });
  await bo.post('Moving out on Friday');
  const app = await phone({ as: await member() });

  const held = new Promise((resolve) => app.route(`**/users/${bo.id}`, resolve, { times: 1 }));
  await press(app, 'Profile of bo_b');
  const request = await held;
  await shoot(app, 'profile-loading');

  await request.fulfill(SERVER_FAILURE);
  await expect(app.getByText("That didn't load")).toBeVisible();
  await shoot(app, 'profile-failed');

  await bo.api.delete('/me');
  await press(app, 'Try again');
  await expect(app.getByText('This account no longer exists.')).toBeVisible();
  await shoot(app, 'profile-gone');
});

test('lists that are slow and fail', async ({ phone, member, shoot, complaints }) => {
  complaints.allow(/status of 500/);
  const lists = [
    ['Blocked users', '**/blocks', 'blocked'],
    ['Reported messages', '**/moderation/reports', 'review'],
    ['Suspended members', '**/moderation/suspensions', 'suspensions'],
  ];
  let held = Promise.resolve();
  const fail = (route) => held.then(() => route.fulfill(SERVER_FAILURE));
  const app = await phone({
    as: await member({ moderator: true }),
    before: (page) => Promise.all(lists.map(([, path]) => page.route(path, fail))),
  });
  await app.openTab('Settings');

  for (const [row, , name] of lists) {
    let release;
    held = new Promise((resolve) => (release = resolve));
    await press(app, row);
    await expect(app.getByRole('progressbar')).toBeVisible();
    await shoot(app, `${name}-loading`);
    release();
    await expect(app.getByRole('heading', { name: "That didn't load" })).toBeVisible();
    await shoot(app, `${name}-failed`);
    await press(app, 'Back');
  }
});
