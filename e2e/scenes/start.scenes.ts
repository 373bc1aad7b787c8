import { expect, SERVER_FAILURE, signIn, test } from '../support';
import { press } from '../support/controls';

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

test('a start that goes wrong', async ({ phone, member, shoot, complaints }) => {
  complaints.allow(/status of (401|500)/);
  const app = await phone({
    as: await member(),
    before: (page) => page.route('**/me', (route) => route.fulfill(SERVER_FAILURE), { times: 1 }),
  });
  await expect(app.getByText("That didn't load")).toBeVisible();
  await shoot(app, 'start-account-failed');

  await app.context().setGeolocation(null);
  await press(app, 'Try again');
  await expect(app.getByText("Couldn't find your area")).toBeVisible();
  await shoot(app, 'start-no-fix');

  await app.whileClosed(() => app.member.api.post('/auth/sign-out'));
  await expect(app.getByText('Sign-in failed, try again.')).toBeVisible();
  await shoot(app, 'start-sign-in-failed');
});
