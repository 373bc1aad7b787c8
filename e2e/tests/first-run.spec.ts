import { SECOND } from '@hereabouts/common';
import { expect, HOME, signIn, test, UNREACHABLE } from '../support';
import { composer, row, say, sendButton } from '../support/chat';
import { press } from '../support/controls';

test('acceptance 1: a newcomer signs in, allows location, picks a name and lands in an empty Neighborhood', async ({
  phone,
  server,
  complaints,
}) => {
  async function setUp(email: string, username: string) {
    const app = await phone({ at: { latitude: 57.64911, longitude: 10.40744 } });
    await signIn(app, server, email);
    await press(app, 'Allow');
    await app.getByRole('textbox', { name: 'Username' }).fill(username);
    await press(app, 'Save');
    return app;
  }

  const first = await setUp('ana@example.org', 'river_fox');
  await expect(first.getByText('Neighborhood u4pruy')).toBeVisible();
  await expect(first.getByRole('radio', { name: 'Neighborhood' })).toBeChecked();
  await expect(first.getByText('No messages here yet. Say hello.')).toBeVisible();

  complaints.allow(/status of 409/);
  const second = await setUp('bo@example.org', 'River_Fox');
  await expect(second.getByText(/taken/)).toBeVisible();
});

test('acceptance 2: "Hello" shows at once, and on a second phone in the cell within 2 s', async ({
  phone,
  member,
  server,
}) => {
  const sender = await phone({ as: await member({ username: 'river_fox' }) });
  const reader = await phone({ as: await member() });
  await reader.member.post('Anyone here?');
  for (const app of [sender, reader]) await expect(app.getByText('2 online')).toBeVisible();

  // While the room is locked the server cannot answer, so what shows did not wait for it.
  await server.db.transaction().execute(async (locking) => {
    await locking.selectFrom('rooms').selectAll().forUpdate().execute();
    await say(sender, 'Hello');
    await expect(composer(sender)).toHaveValue('');
    await expect(sender.getByText('Hello', { exact: true })).toBeVisible();
    await expect(sender.getByText('Sending…')).toBeVisible();
  });

  await row(reader, 'Hello').waitFor({ timeout: 2 * SECOND });
  await expect(sender.getByText('Sending…')).toBeHidden();
  await expect(row(sender, 'Hello')).toHaveCount(1);
  await expect(row(reader, 'Hello')).toContainText('river_fox');
});

test('acceptance 3: City shows a 4-character prefix of the code, and other messages', async ({
  phone,
  member,
}) => {
  const app = await phone({ as: await member() });
  const acrossTown = await phone({ as: await member(), at: 'u33dck' });
  await acrossTown.getByRole('radio', { name: 'City' }).click();
  await say(acrossTown, 'Hello, Berlin');

  await expect(app.getByText(`Neighborhood ${HOME}`)).toBeVisible();
  await say(app, 'Hello, street');
  await expect(row(app, 'Hello, street')).toBeVisible();
  await expect(row(app, 'Hello, Berlin')).toBeHidden();

  await app.getByRole('radio', { name: 'City' }).click();
  await expect(app.getByText(`City ${HOME.slice(0, 4)}`, { exact: true })).toBeVisible();
  await expect(row(app, 'Hello, Berlin')).toBeVisible();
  await expect(row(app, 'Hello, street')).toBeHidden();
});

test('a 401 clears the token and returns to Welcome, which says that sign-in failed', async ({
  phone,
  member,
  server,
  complaints,
}) => {
  const app = await phone({ as: await member() });
  const stored = () => app.evaluate(() => Object.values(sessionStorage));
  await expect(app.getByText('1 online')).toBeVisible();
  expect(await stored()).toContain(app.member.token);

  complaints.allow(/status of 401/, UNREACHABLE);
  await app.whileClosed(() => server.db.deleteFrom('sessions').execute());

  await expect(app.getByText('Sign-in failed, try again.')).toBeVisible();
  await expect.poll(stored).not.toContain(app.member.token);
});

test('an outage signs nobody out, even across a restart, and the chat resumes by itself', async ({
  phone,
  member,
  server,
  complaints,
}) => {
  const app = await phone({ as: await member() });
  await app.member.post('Before');
  await expect(row(app, 'Before')).toBeVisible();

  complaints.allow(UNREACHABLE, /status of 503/);
  await server.stop();
  await app.toBackground();
  await app.reload();
  await expect(app.getByText("You're offline.")).toBeVisible();
  await expect(row(app, 'Before')).toBeVisible();
  await expect(sendButton(app)).toBeDisabled();

  await server.start();
  await (await member()).post('After');
  await expect(row(app, 'After')).toBeVisible();
  await expect(app.getByText("You're offline.")).toBeHidden();
});
