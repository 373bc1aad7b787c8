import { cellBounds, cellCenter } from '@hereabouts/common';
import { expect, HOME, test, type Phone } from '../support';
import { composer } from '../support/chat';
import { press } from '../support/controls';

const title = (app: Phone, name: string) => app.getByRole('heading', { name, exact: true });
const northOfHome = (meters: number, accuracy = 20) => ({
  latitude: cellBounds(HOME).n + meters / 111_195,
  longitude: cellCenter(HOME).lon,
  accuracy,
});

async function returnAt(app: Phone, place) {
  await app.toBackground();
  await app.moveTo(place);
  await app.toForeground();
}

test('a new area is offered, and a reader and their draft stay until they take it', async ({
  phone,
  member,
}) => {
  const app = await phone({ as: await member() });
  await composer(app).fill('Half a thought');
  await expect(app.getByText('Your area')).toBeVisible();

  await returnAt(app, northOfHome(200));
  await expect(app.getByText("You're in a new area")).toBeVisible();
  await expect(app.getByText('Visiting')).toBeVisible();
  await expect(title(app, `Neighborhood ${HOME}`)).toBeVisible();
  await expect(composer(app)).toHaveValue('Half a thought');

  await press(app, 'Go to u33d9m');
  await expect(title(app, 'Neighborhood u33d9m')).toBeVisible();
  await expect(app.getByText('Your area')).toBeVisible();
  await expect(composer(app)).toHaveValue('');
});

test('a rough fix over the edge keeps the cell, and offers the range that fits', async ({
  phone,
  member,
}) => {
  const app = await phone({ as: await member() });
  await expect(title(app, `Neighborhood ${HOME}`)).toBeVisible();

  await returnAt(app, northOfHome(900, 1500));
  await expect(app.getByText('Your position is rough')).toBeVisible();
  await expect(app.getByText('Your area')).toBeVisible();

  await press(app, 'Switch to District');
  await expect(title(app, 'District u33d9')).toBeVisible();
  await expect(app.getByText('Your position is rough')).toBeHidden();
});

test('a permission granted in Settings takes effect on return', async ({ phone, member }) => {
  const app = await phone({ as: await member(), at: null });
  await press(app, 'Open Settings');

  await returnAt(app, HOME);
  await expect(title(app, `Neighborhood ${HOME}`)).toBeVisible();
});

test('with no fix the app says so, and offers a retry, the last area and the map', async ({
  phone,
  member,
}) => {
  const app = await phone({ as: await member() });
  await expect(title(app, `Neighborhood ${HOME}`)).toBeVisible();
  await app.context().setGeolocation(null);
  await app.reload();

  const notice = app.getByRole('status').filter({ hasText: "Couldn't find your area" });
  await expect(notice.getByRole('button')).toHaveText(['Try again', 'Stay here', 'Use the map']);
  await expect(title(app, `Neighborhood ${HOME}`)).toBeVisible();

  await app.moveTo(HOME);
  await press(notice, 'Try again');
  await expect(notice).toBeHidden();
});
