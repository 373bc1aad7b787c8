import { MINUTE } from '@hereabouts/common';
import { expect, HOME, test } from '../support';

test('acceptance 11: when the weather service fails, the sheet says so and the chat goes on', async ({
  phone,
  member,
  server,
  complaints,
}) => {
  complaints.allow(/503.*\/weather/);
  const bo = await member();
  const app = await phone({ as: await member() });
  const chip = app.getByRole('button', { name: 'Weather' });
  await expect(chip).toHaveText('14°');

  server.standIns.weather.failing = true;
  server.clock.advance(10 * MINUTE);
  await chip.click();
  const sheet = app.getByRole('dialog', { name: 'Weather' });
  await expect(sheet.getByText('Weather unavailable.', { exact: true })).toBeVisible();
  await bo.post('Is it raining?');
  await expect(app.getByText('Is it raining?')).toBeVisible();

  server.standIns.weather.failing = false;
  await sheet.getByRole('button', { name: 'Try again' }).click();
  await expect(sheet).toContainText(new RegExp(`Weather in ${HOME}.*14 °C.*62%.*8 mph.*Updated`));
});
