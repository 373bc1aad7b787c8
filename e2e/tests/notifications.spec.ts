import { MINUTE } from '@hereabouts/common';
import { expect, HOME, test } from '../support';
import { row, say } from '../support/chat';
import { banner } from '../support/favorites';

const rowsOf = (server, table: string) => () => server.db.selectFrom(table).selectAll().execute();

test('acceptance 7: a post in a starred area sends a push, and tapping it opens that chat', async ({
  phone,
  member,
  server,
}) => {
  const [a, b] = await Promise.all([phone({ as: await member() }), phone({ as: await member() })]);
  const home = a.getByRole('heading', { name: `Neighborhood ${HOME}` });
  async function leaveForTheCity() {
    await a.getByRole('radio', { name: 'City' }).click();
    await expect(home).toBeHidden();
    await expect
      .poll(async () => (await server.app.live.lookingAt(HOME)).has(a.member.id))
      .toBe(false);
  }

  await a.getByRole('button', { name: 'Add to favourites' }).click();
  await a.getByRole('button', { name: 'Name it' }).click();
  await a.getByRole('textbox', { name: 'Label' }).fill('Canal side');
  await a.getByRole('button', { name: 'Save' }).click();
  await expect.poll(rowsOf(server, 'deviceTokens')).toHaveLength(1);

  await test.step('in the background it names nothing', async () => {
    await leaveForTheCity();
    await a.toBackground();
    await say(b, 'Street party on Saturday');
    await expect(banner(a)).toHaveText('New messagesSomeone posted in an area you follow.');
    await a.toForeground();
    await banner(a).click();
    await expect(home).toBeVisible();
    await expect(row(a, 'Street party on Saturday')).toBeVisible();
  });

  await test.step('in the foreground it has the label, and the badge counts it', async () => {
    await leaveForTheCity();
    server.clock.advance(10 * MINUTE);
    await say(b, 'Bring a chair');
    await expect(banner(a)).toContainText('Canal side');
    await expect(a.getByRole('tab', { name: 'Favourites, 1 unread' })).toBeVisible();
    await banner(a).click();
    await expect(row(a, 'Bring a chair')).toBeVisible();
  });
});

test('the area toggle stores the open area at once and erases it, and a test push arrives', async ({
  phone,
  member,
  server,
}) => {
  const bo = await member();
  const app = await phone({ as: await member() });
  const toggle = app.getByRole('switch', { name: 'Area messages' });
  await app.openTab('Settings');
  await expect(app.getByText('Not allowed yet')).toBeVisible();
  await toggle.click();
  await expect(app.getByText('On for this phone')).toBeVisible();
  await expect.poll(rowsOf(server, 'lastAreas')).toMatchObject([{ geohash: HOME }]);
  await expect.poll(rowsOf(server, 'deviceTokens')).toHaveLength(1);

  await app.getByRole('button', { name: 'Your data' }).click();
  await bo.post('Lost cat');
  await expect(banner(app)).toContainText(`Neighborhood ${HOME}`);
  await banner(app).click();
  await expect(row(app, 'Lost cat')).toBeVisible();

  await test.step('a tap that starts the app opens the chat', async () => {
    expect((await bo.api.post('/dev/pushes/test')).body).toEqual({ sent: 1 });
    await expect(banner(app)).toBeVisible();
    await app.getByRole('radio', { name: 'City' }).click();
    await expect(app.getByRole('heading', { name: 'City u33d' })).toBeVisible();
    const { id } = server.standIns.pushSender.sent.at(-1).data;
    await app.evaluate((tapped) => sessionStorage.setItem('dev/push-tap', tapped), id);
    await app.reload();
    await expect(row(app, 'Lost cat')).toBeVisible();
  });

  await app.openTab('Settings');
  await toggle.click();
  await expect.poll(rowsOf(server, 'lastAreas')).toEqual([]);
});
