import { expect, test } from '../support';
import { chooseAction } from '../support/chat';
import { press } from '../support/controls';

test('acceptance 8: a blocked member’s messages vanish, and Settings lists them', async ({
  phone,
  member,
}) => {
  const [ana, bo] = [await member({ username: 'ana' }), await member({ username: 'bo_loud' })];
  await bo.post('Party at mine');
  const [app, otherDevice] = await Promise.all([phone({ as: ana }), phone({ as: ana })]);
  await expect(otherDevice.getByText('Party at mine')).toBeVisible();

  await chooseAction(app, 'Party at mine', 'Block');
  await press(app.getByRole('dialog', { name: 'Block bo_loud?' }), 'Block');
  await expect(app.getByText('Party at mine')).toBeHidden();
  await expect(otherDevice.getByText('Party at mine')).toBeHidden();

  await test.step('they stay gone live, under a new name, and after a restart', async () => {
    await bo.api.patch('/me', { username: 'bo_quiet' });
    await bo.post('Party again');
    await ana.post('Peace at last');
    await otherDevice.reload();
    for (const device of [app, otherDevice]) {
      await expect(device.getByText('Peace at last')).toBeVisible();
      await expect(device.getByText('Party')).toBeHidden();
    }
  });

  await test.step('unblocking brings them all back', async () => {
    await app.openTab('Settings');
    await press(app, 'Blocked users', 'Unblock bo_quiet');
    await expect(app.getByText("You haven't blocked anyone")).toBeVisible();
    await press(app, 'Back');
    await app.openTab('Chat');
    for (const device of [app, otherDevice]) await expect(device.getByText('Party')).toHaveCount(2);
  });

  await test.step('a block that does not reach the server is taken back', async () => {
    await app.getByRole('button', { name: 'Profile of bo_quiet' }).first().click();
    await expect(app.getByText('Joined')).toBeVisible();
    await app.goOffline();
    await press(app, 'Block');
    await press(app.getByRole('dialog'), 'Block');
    await expect(app.getByRole('alert')).toContainText("Can't reach the server");
    await expect(app.getByRole('button', { name: 'Unblock' })).toBeHidden();
    await app.goOnline();
  });

  await test.step('a profile blocks too', async () => {
    await press(app, 'Block');
    await press(app.getByRole('dialog'), 'Block');
    await expect(app.getByRole('button', { name: 'Unblock' })).toBeVisible();
    await expect(otherDevice.getByText('Party')).toHaveCount(0);
  });
});

test('three reports hide a message; a moderator restores it, suspends and lifts', async ({
  phone,
  member,
  complaints,
}) => {
  const [author, moderator] = [
    await member({ username: 'bo_loud' }),
    await member({ moderator: true }),
  ];
  const others = [await member(), await member()];
  const report = (reporter, { id }) =>
    reporter.api.post(`/messages/${id}/reports`, { reason: 'spam' });
  const sofa = await author.post('Free sofa');
  for (const other of others) await report(other, sofa);
  const [app, authorApp] = await Promise.all([phone({ as: moderator }), phone({ as: author })]);

  await chooseAction(app, 'Free sofa', 'Report');
  await app.getByRole('radio', { name: 'Abuse' }).click();
  await press(app, 'Send report');
  await expect(app.getByText('Hidden pending review.')).toBeVisible();
  await expect(app.getByText('Free sofa')).toBeHidden();

  await app.openTab('Settings');
  await press(app, 'Reported messages');
  await expect(app.getByRole('article')).toContainText(/Free sofa.*Spam · 2.*Abuse · 1.*Hidden/);
  await press(app, 'Restore');
  await expect(app.getByText('Nothing to review')).toBeVisible();
  await press(app, 'Back');
  await app.openTab('Chat');
  await expect(app.getByText('Free sofa')).toBeVisible();

  await test.step('a suspended member is told at once, and is back when it is lifted', async () => {
    complaints.allow(/status of 403/);
    await report(others[0], await author.post('Cheap watches'));
    await app.openTab('Settings');
    await press(app, 'Reported messages', 'Suspend author');
    await press(app.getByRole('dialog'), 'Suspend author');
    await expect(
      authorApp.getByRole('heading', { name: 'Your account is suspended' }),
    ).toBeVisible();

    await press(app, 'Back', 'Suspended members', 'Lift bo_loud');
    await press(app.getByRole('dialog'), 'Lift');
    await expect(app.getByText('Nobody is suspended')).toBeVisible();
    await authorApp.toBackground();
    await authorApp.toForeground();
    await expect(authorApp.getByText('Message deleted.')).toBeVisible();
  });
});
