import { expect, test } from '../support';
import { fillRoom, row, say, timeline } from '../support/chat';
import { press } from '../support/controls';

const jumpButton = (app) => app.getByRole('button', { name: 'Jump to latest' });
const whole = { ratio: 0.95 };

/** Where a row comes to rest: the list has not moved it for twenty frames. */
function restingPlace(app, text: string): Promise<number> {
  return app.evaluate(async (label) => {
    let [top, still] = [undefined, 0];
    while (still < 20) {
      await new Promise(requestAnimationFrame);
      const now = document.querySelector(`[aria-label*="${label}"]`)?.getBoundingClientRect().top;
      [top, still] = [now, now === top ? still + 1 : 0];
    }
    return top;
  }, `, ${text},`);
}

test('the list opens at the newest message, and an older page moves nothing', async ({
  phone,
  member,
  server,
}) => {
  await fillRoom(server, 120, { uneven: true });
  const app = await phone({ as: await member() });
  await expect(row(app, 'Message 120')).toBeInViewport(whole);
  await restingPlace(app, 'Message 120');
  await expect(jumpButton(app)).toBeHidden();

  for (const oldest of [71, 21]) {
    const held = new Promise((resolve) => app.route('**/messages?before=*', resolve, { times: 1 }));
    await timeline(app).evaluate((list) => list.scrollBy(0, -list.scrollHeight));
    const page = await held;
    const before = await restingPlace(app, `Message ${oldest}`);
    await expect(row(app, `Message ${oldest}`)).toBeInViewport();
    await page.continue();
    await expect(row(app, `Message ${oldest - 1}`)).toBeAttached();
    expect(await restingPlace(app, `Message ${oldest}`)).toBeCloseTo(before, -0.5);
  }
  await timeline(app).evaluate((list) => list.scrollBy(0, -list.scrollHeight));
  await expect(row(app, 'Message 1')).toBeInViewport(whole);
});

test('the list follows a burst, but never moves a reader who scrolled up', async ({
  phone,
  member,
  server,
}) => {
  await fillRoom(server, 30);
  const app = await phone({ as: await member() });
  await expect(row(app, 'Message 30')).toBeInViewport(whole);

  // Enough for the window to be trimmed on the way.
  await fillRoom(server, 375, { first: 31 });
  await expect(row(app, 'Message 405')).toBeInViewport(whole);
  await restingPlace(app, 'Message 405');

  await timeline(app).evaluate((list) => list.scrollBy(0, -700));
  const before = await restingPlace(app, 'Message 394');
  await fillRoom(server, 3, { first: 406 });
  await expect(jumpButton(app)).toHaveText('3');
  expect(await restingPlace(app, 'Message 394')).toBeCloseTo(before, -0.5);

  // More than the window takes below a reader.
  await fillRoom(server, 520, { first: 409 });
  await expect(jumpButton(app)).toHaveText('99+');
  expect(await restingPlace(app, 'Message 394')).toBeCloseTo(before, -0.5);
  await jumpButton(app).click();
  await expect(row(app, 'Message 928')).toBeInViewport(whole);
  await restingPlace(app, 'Message 928');
  await expect(jumpButton(app)).toBeHidden();

  await timeline(app).evaluate((list) => list.scrollBy(0, -1500));
  await expect(jumpButton(app)).toBeVisible();
  await say(app, 'Mine');
  await expect(row(app, 'Mine')).toBeInViewport(whole);
});

test('a quote leads to its original, also one that is not loaded yet', async ({
  phone,
  member,
  server,
}) => {
  const posted = await fillRoom(server, 180, { uneven: true });
  const bo = await member();
  await bo.post('About the recent one', { replyToId: posted[149].id });
  await bo.post('About the old one', { replyToId: posted[11].id });
  const app = await phone({ as: await member() });

  for (const [reply, original] of [
    ['About the recent one', 'Message 150'],
    ['About the old one', 'Message 12'],
  ]) {
    await expect(row(app, reply)).toBeInViewport(whole);
    await restingPlace(app, reply);
    await row(app, reply).getByRole('button', { name: original }).click();
    await expect(row(app, original)).toBeInViewport(whole);
    await restingPlace(app, original);
    await expect(row(app, original)).toBeInViewport(whole);
    await jumpButton(app).click();
  }
});

test('under another screen the list goes on following, or holds the reader’s place', async ({
  phone,
  member,
  server,
}) => {
  await fillRoom(server, 45, { uneven: true });
  const app = await phone({ as: await member() });
  async function visitProfile(text: string, first: number) {
    await press(row(app, text), 'Profile of');
    await expect(app.getByText('Joined')).toBeVisible();
    await fillRoom(server, 2, { first });
    await press(app, 'Back');
  }

  await visitProfile('Message 45', 46);
  await expect(row(app, 'Message 47')).toBeInViewport(whole);
  await restingPlace(app, 'Message 47');
  await expect(jumpButton(app)).toBeHidden();

  await timeline(app).evaluate((list) => list.scrollBy(0, -700));
  await row(app, 'Message 39').scrollIntoViewIfNeeded();
  const before = await restingPlace(app, 'Message 39');
  await visitProfile('Message 39', 48);
  await expect(jumpButton(app)).toHaveText('2');
  expect(await restingPlace(app, 'Message 39')).toBeCloseTo(before, -0.5);
  await expect(app.getByText('Show more')).toHaveCount(0);
});

test('a room comes into view whole, not last row first', async ({ phone, member, server }) => {
  await fillRoom(server, 30, { geohash: 'u33d' });
  const app = await phone({ as: await member() });
  await expect(app.getByText('City is busier')).toBeVisible();

  const rowsAtFirstSight = app.evaluate(async () => {
    for (;;) {
      await new Promise(requestAnimationFrame);
      const rows = [...document.querySelectorAll('[role=article]')];
      if (rows.some((one) => one.checkVisibility({ opacityProperty: true }))) return rows.length;
    }
  });
  await press(app, 'City is busier');
  expect(await rowsAtFirstSight).toBeGreaterThan(4);
});
