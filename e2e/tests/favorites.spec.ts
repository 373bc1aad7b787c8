import { expect, HOME, test, UNREACHABLE } from '../support';
import { row } from '../support/chat';
import { card, favoritesOf, pull, star } from '../support/favorites';

test('an area is starred, named, read, silenced, swiped away and brought back', async ({
  phone,
  member,
}) => {
  const [ana, bo] = [await member(), await member()];
  const app = await phone({ as: ana });
  await app.openTab('Favourites');
  await expect(app.getByText('Star an area to follow it.')).toBeVisible();

  await test.step('the star offers a name of up to 40 characters', async () => {
    await app.openTab('Chat');
    await app.getByRole('button', { name: 'Add to favourites' }).click();
    await app.getByRole('button', { name: 'Name it' }).click();
    const label = app.getByRole('textbox', { name: 'Label' });
    await expect(label).toBeFocused();
    await label.fill('x'.repeat(41));
    await expect(app.getByText('A label can have up to 40 characters.')).toBeVisible();
    await label.fill('Canal side');
    await label.press('Enter');
    await expect(label).toBeHidden();
  });

  await test.step('unread shows on the card and the tab until the chat has shown it', async () => {
    await app.openTab('Favourites');
    await bo.post('One');
    await expect(app.getByRole('tab', { name: 'Favourites, 1 unread' })).toBeVisible();
    const { seq } = await bo.post('Two');
    await expect(app.getByRole('tab', { name: 'Favourites, 2 unread' })).toBeVisible();
    await card(app, `Canal side, Neighborhood ${HOME}, 2 unread`).click();
    await expect(row(app, 'Two')).toBeVisible();
    await expect(app.getByRole('tab', { name: 'Favourites', exact: true })).toBeVisible();
    expect(await favoritesOf(ana)).toMatchObject([{ lastReadSeq: seq }]);
  });

  await test.step('a swipe, even one begun on the switch, only deletes, and can be undone', async () => {
    await app.openTab('Settings');
    await bo.post('Three');
    await app.openTab('Favourites');
    const bell = app.getByRole('switch', { name: 'Notifications for Canal side' });
    await bell.click();
    const kept = [{ label: 'Canal side', notify: false, unreadCount: 1 }];
    await expect.poll(() => favoritesOf(ana)).toMatchObject(kept);

    for (const handle of [bell, card(app, 'Canal side')]) {
      await pull(app, handle, 140);
      await app.mouse.up();
      await expect(app.getByRole('heading', { name: 'Star an area to follow it.' })).toBeVisible();
      await expect.poll(() => favoritesOf(ana)).toEqual([]);
      await app.getByRole('button', { name: 'Undo' }).click();
      await expect.poll(() => favoritesOf(ana)).toMatchObject(kept);
    }
  });

  await test.step('Edit renames and deletes without a gesture', async () => {
    await app.getByRole('button', { name: 'Edit', exact: true }).click();
    await app.getByRole('button', { name: 'Rename Canal side' }).click();
    await app.getByRole('textbox', { name: 'Label' }).clear();
    await app.getByRole('button', { name: 'Save' }).click();
    await app.getByRole('button', { name: `Delete Neighborhood ${HOME}` }).click();
    await expect.poll(() => favoritesOf(ana)).toEqual([]);
  });
});

test('the 21st star is refused in words, and the twenty are there after a start with no server', async ({
  phone,
  member,
  server,
  complaints,
}) => {
  complaints.allow(/409/, UNREACHABLE);
  const ana = await member();
  for (const letter of '0123456789bcdefghjkm') await star(ana, `u1x${letter}`);
  const app = await phone({ as: ana });

  await app.getByRole('button', { name: 'Add to favourites' }).click();
  await expect(app.getByText('You can keep up to 20 favourites. Remove one first.')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Add to favourites' })).toBeVisible();
  await app.openTab('Favourites');
  await expect(app.getByText('20 of 20')).toBeVisible();

  await server.stop();
  await app.reload();
  await app.openTab('Favourites');
  await expect(app.getByText("You're offline. Showing saved favourites.")).toBeVisible();
  await expect(app.getByText('20 of 20')).toBeVisible();
  await expect(app.getByRole('switch', { name: 'Notifications for City u1xm' })).toBeDisabled();
  await card(app, 'City u1xm').click();
  await expect(app.getByRole('heading', { name: 'City u1xm' })).toBeVisible();
});
