import { expect, signIn, test } from '../support';

test('welcome and location', async ({ phone, server, shoot }) => {
  const app = await phone();
  await expect(app.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await shoot(app, 'start-welcome');

  await signIn(app, server, 'ana@example.org');
  await expect(app.getByRole('button', { name: 'Allow' })).toBeVisible();
  await shoot(app, 'start-location');
});

test('location denied', async ({ phone, member, shoot }) => {
  const app = await phone({ as: await member(), at: null });
  await expect(app.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await shoot(app, 'start-location-denied');
});
