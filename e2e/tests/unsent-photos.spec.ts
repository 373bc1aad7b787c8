import { DAY, LIMITS } from '@hereabouts/common';
import { testCard } from '@hereabouts/server/test/support/pictures';
import type { Page } from '@playwright/test';
import { expect, HOME, SERVER_FAILURE, test, UNREACHABLE } from '../support';
import { row } from '../support/chat';
import { button } from '../support/controls';
import { choosePhoto, expectImage, holdUploads, sendPhoto } from '../support/photos';

const PHOTO = await testCard(800, 600).jpeg().toBuffer();

const postedPhotos = ({ db }) =>
  db.selectFrom('messages').select(['text', 'geohash']).where('imageUrl', 'is not', null).execute();

async function countKeptFiles() {
  const cache = await caches.open(sessionStorage.getItem('dev/photo-cache'));
  return (await cache.keys()).length;
}
const expectFiles = (app: Page, count: number) =>
  expect.poll(() => app.evaluate(countKeptFiles)).toBe(count);

test('a photo shows while it uploads, can be cancelled, and keeps its room when the range changes', async ({
  phone,
  member,
  server,
}) => {
  const app = await phone({ as: await member() });
  const letUploadsThrough = await holdUploads(app);

  await Promise.all([app.waitForRequest('**/images'), sendPhoto(app, PHOTO, 'Second thoughts')]);
  await expectImage(row(app, 'Second thoughts'), 800);
  await expect(app.getByRole('progressbar', { name: 'Uploading the photo' })).toBeVisible();
  await Promise.all([app.waitForEvent('requestfailed'), button(app, 'Cancel upload').click()]);
  await expect(row(app, 'Second thoughts')).toBeHidden();
  await expectFiles(app, 0);

  await sendPhoto(app, PHOTO, 'For next door');
  await app.getByRole('radio', { name: 'City' }).click();
  await expect(app.getByText('No messages here yet. Say hello.')).toBeVisible();
  letUploadsThrough();

  await expect.poll(() => postedPhotos(server)).toEqual([{ text: 'For next door', geohash: HOME }]);
  await expectFiles(app, 0);
});

test('an unsent photo outlasts a restart and an expired upload, and posts once', async ({
  phone,
  member,
  server,
  complaints,
}) => {
  complaints.allow(/status of 500/);
  const ana = await member();
  const app = await phone({ as: ana });
  const unsent = row(app, 'Third time lucky');
  let uploads = 0;
  await app.route('**/images', (route) =>
    uploads++ === 0 ? route.fulfill(SERVER_FAILURE) : route.continue(),
  );

  await sendPhoto(app, PHOTO, 'Third time lucky');
  await expect(unsent).toContainText('Not sent');
  await app.reload();
  await expectImage(unsent, 800);

  // This time the upload works, and the message is refused.
  for (let sent = 0; sent < LIMITS.messagesPerMinute; sent++)
    await ana.post('Hi', { geohash: 'u33' });
  await button(unsent, 'Retry').click();
  await expect(unsent).toContainText('Slow down.');

  server.clock.advance(DAY);
  await button(unsent, 'Retry').click();
  await expectImage(button(unsent, 'Photo'), 640);
  expect(await postedPhotos(server)).toEqual([{ text: 'Third time lucky', geohash: HOME }]);
  expect(uploads).toBe(3);
});

test('no photo file is left by a closed preview, a crash or signing out', async ({
  phone,
  member,
  complaints,
}) => {
  complaints.allow(UNREACHABLE);
  const app = await phone({ as: await member() });
  await app.route('**/images', (route) => route.abort('connectionreset'));
  await sendPhoto(app, PHOTO, 'Stuck');
  await expect(row(app, 'Stuck')).toContainText('Not sent');

  for (const leave of [() => button(app, 'Close').click(), () => app.reload()]) {
    await choosePhoto(app, PHOTO);
    await expect(button(app, 'Send photo')).toBeVisible();
    await expectFiles(app, 2);
    await leave();
    await expectFiles(app, 1);
  }

  await app.openTab('Settings');
  await button(app, 'Sign out').click();
  await button(app.getByRole('dialog'), 'Sign out').click();
  await expectFiles(app, 0);
});
