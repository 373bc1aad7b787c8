import { seed } from '@hereabouts/dev/server/seed/seed';
import { expect, test } from '../support';
import { expectAccessible } from '../support/axe';
import { row, say } from '../support/chat';
import { press } from '../support/controls';

const DESK = { width: 1280, height: 900 };

test('the first five minutes: two test logins chat, then a newcomer starts in the empty place', async ({
  phone,
  server,
}) => {
  await seed(server.app);
  const desk = await phone({ devPanel: true, viewport: DESK });
  const framed = desk.frameLocator('iframe');
  await press(desk, 'aylin');
  await expect(desk.getByText('aylin@example.org')).toBeVisible();
  await expect(row(framed, 'Does anyone have a tall ladder I could borrow?')).toBeVisible();

  const opening = desk.context().waitForEvent('page');
  await press(desk, 'Second phone');
  const second = await opening;
  await second.setViewportSize({ width: 390, height: 844 });
  await press(second, 'Open the dev panel');
  await expectAccessible(second, 'the dev panel');
  await press(second, 'noor_mod');

  await expect(framed.getByText('2 online')).toBeVisible();
  await say(second, 'I have one');
  await expect(row(framed, 'I have one')).toContainText('noor_mod');
  await second.close();

  await desk.getByRole('radio', { name: 'Reykjavík (empty)' }).click();
  await expect(framed.getByText("You're in a new area")).toBeVisible();
  await press(desk, 'Start as a fresh install');
  const popup = desk.waitForEvent('popup');
  await press(framed, 'Sign in');
  const form = await popup;
  await form.getByLabel('E-mail address').fill('new@example.org');
  await press(form, 'Send code');
  await expect(desk.getByText('new@example.org')).toBeVisible();
  const newestCode = desk.getByText(/^\d{6}$/).first();
  await form.getByLabel('Code', { exact: true }).fill(await newestCode.innerText());
  await form.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
  await press(framed, 'Allow');
  await framed.getByRole('textbox', { name: 'Username' }).fill('river_fox');
  await press(framed, 'Save');
  await expect(framed.getByText('Neighborhood ge2kut')).toBeVisible();
  await expect(framed.getByText('No messages here yet. Say hello.')).toBeVisible();
});

test('the panel steers the stand-ins', async ({ phone, server }) => {
  const app = await phone({ devPanel: true });
  await press(app, 'Open the dev panel');

  await app.getByRole('switch', { name: 'Weather source fails' }).click();
  await expect(app.getByRole('switch', { name: 'Weather source fails' })).toBeChecked();
  expect(server.standIns.weather.failing).toBe(true);

  await press(app, 'Send a test notification');
  await expect(app.getByText('Star an area first.')).toBeVisible();
});

test('other sites reach neither the inbox nor the test logins', async ({ server }) => {
  const statuses = async (headers: object) => {
    const replies = await Promise.all([
      server.app.http.inject({ url: '/dev/inbox', headers }),
      server.app.http.inject({
        url: '/dev/logins',
        method: 'POST',
        body: { username: 'aylin' },
        headers,
      }),
    ]);
    return replies.map(({ statusCode }) => statusCode);
  };
  const { host } = new URL(server.url);

  expect(await statuses({ host, origin: server.appUrl })).toEqual([200, 200]);
  expect(await statuses({ host, origin: 'https://other.example' })).toEqual([404, 404]);
  expect(await statuses({ host: 'other.example' })).toEqual([404, 404]);
});
