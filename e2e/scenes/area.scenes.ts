import { cellCenter } from '@hereabouts/common';
import { expect, HOME, test } from '../support';
import { press } from '../support/controls';

test('notices above the chat, and Your data', async ({ phone, member, shoot }) => {
  const app = await phone({ as: await member() });
  await app.openTab('Settings');
  await press(app, 'Your data');
  await expect(app.getByRole('listitem')).toHaveText([
    'Neighborhood~1.2 km · 0.7 × 0.6 km hereu33d9kShared now',
    'District~4.9 km · 3 × 4.9 km hereu33d9',
    'City~39 km · 24 × 20 km hereu33d',
    'Region~156 km · 95 × 156 km hereu33',
  ]);
  await shoot(app, 'area-your-data');
  await app.getByText('The blank grid involves').scrollIntoViewIfNeeded();
  await shoot(app, 'area-your-data-end');
  await press(app, 'Back');
  await app.openTab('Chat');

  const { lat, lon } = cellCenter(HOME);
  for (const [name, place, notice] of [
    ['rough', { latitude: lat, longitude: lon, accuracy: 1500 }, 'Your position is rough'],
    ['moved', 'u33d9t', "You're in a new area"],
    ['withdrawn', null, 'Location is not allowed'],
  ]) {
    await app.toBackground();
    await app.moveTo(place);
    await app.toForeground();
    await expect(app.getByText(notice)).toBeVisible();
    await shoot(app, `area-${name}`);
  }
});

test('no area yet', async ({ phone, member, shoot }) => {
  const app = await phone({ as: await member(), at: null });
  await press(app, 'Choose an area on the map');
  await app.reload();
  await expect(app.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await shoot(app, 'area-none');
});
