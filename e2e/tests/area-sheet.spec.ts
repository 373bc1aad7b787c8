import { expect, HOME, signIn, test } from '../support';
import { addActivity } from '../support/map';

const title = (app, name: string) => app.getByRole('button', { name });

test('at Greenwich, the neighbour 14 m away is one tap off, and a typed code leads anywhere', async ({
  phone,
  member,
  server,
}) => {
  await addActivity(server, { u10hb5: 2 });
  const app = await phone({ as: await member(), at: { latitude: 51.4779, longitude: -0.0001 } });
  await title(app, 'Neighborhood gcpuzg').click();
  await expect(app.getByText('About 0.8 × 0.6 km here.')).toBeVisible();
  await app.getByRole('button', { name: 'East, u10hb5, 2 messages', exact: true }).click();
  await expect(app.getByText('Message 2 in u10hb5')).toBeVisible();

  await app.getByRole('radio', { name: 'Neighborhood', checked: true }).click();
  await title(app, 'Neighborhood u10hb5').click();
  await expect(app.getByRole('button', { name: 'West, Your area, gcpuzg, Quiet' })).toBeVisible();
  await app.getByRole('button', { name: 'Go to an area code' }).click();
  const code = app.getByRole('textbox', { name: 'Area code' });
  await code.fill('u33d9kq');
  await code.press('Enter');
  await expect(app.getByRole('alert')).toContainText('A code has 3 to 6 letters or digits');
  await code.fill(' #U33 D ');
  await code.press('Enter');
  await expect(title(app, 'City u33d')).toBeVisible();
});

test('an empty chat suggests the nearest wider range with activity', async ({
  phone,
  member,
  server,
}) => {
  await addActivity(server, { u33d8: 9, u33d: 4, u33: 20 });
  const app = await phone({ as: await member() });
  await app.getByRole('button', { name: 'City is busier 4 messages in the last 24 h' }).click();
  await expect(app.getByText('Message 4 in u33d')).toBeVisible();
});

test('a shared link carries only the area, and opens it in a running app and from a cold start', async ({
  phone,
  member,
  server,
}) => {
  const app = await phone({
    as: await member(),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await app.getByRole('radio', { name: 'City' }).click();
  await title(app, 'City u33d').click();
  await app.getByRole('button', { name: 'Share this area' }).click();
  await expect
    .poll(() => app.evaluate(() => navigator.clipboard.readText()))
    .toBe(`Join the chat in City u33d on Hereabouts: ${server.appUrl}/#/area/u33d`);

  await app.openTab('Settings');
  await app.goto(`${server.appUrl}/#/area/dr5re`);
  await expect(title(app, 'District dr5re')).toBeVisible();

  await app.goto(`${server.appUrl}/?cold#/area/xn7`);
  await title(app, 'Region xn7').click();
  await app.getByRole('button', { name: 'Back to your area' }).click();
  await expect(title(app, 'Region u33')).toBeVisible();

  await app.getByRole('radio', { name: 'Neighborhood' }).click();
  await app.reload();
  await expect(title(app, `Neighborhood ${HOME}`)).toBeVisible();
});

test('a link waits for a newcomer to sign in and set up', async ({ phone, server }) => {
  const app = await phone();
  await app.goto(`${server.appUrl}/?cold#/area/dr5re`);
  await signIn(app, server, 'ana@example.org');
  await app.getByRole('button', { name: 'Allow' }).click();
  await app.getByRole('textbox', { name: 'Username' }).fill('river_fox');
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(title(app, 'District dr5re')).toBeVisible();
});
