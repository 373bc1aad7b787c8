// Favourites made through the API, and the dev gateway's side of a push.
import type { Page } from '@playwright/test';
import type { Member } from './members';

export function star(member: Member, geohash: string, fields = {}) {
  return member.api.post('/favorites', { geohash, precision: geohash.length, ...fields });
}

export const favoritesOf = async (member: Member) =>
  (await member.api.get('/favorites')).body.favorites;

/** The part of a favourite's card that opens its chat. */
export const card = (app: Page, name: string) =>
  app.getByRole('listitem').getByRole('button', { name: new RegExp(`^${name}`) });

export const banner = (app: Page) => app.getByRole('button', { name: /^Notification:/ });

/** For `before`: what the member once answered the system's prompt. */
export const pushPermission = (answer: 'granted' | 'blocked') => (page: Page) =>
  page.addInitScript((value) => sessionStorage.setItem('dev/push-permission', value), answer);

/** Pulls a row to the left by one of its controls, and keeps holding it. */
export async function pull(app: Page, control: ReturnType<Page['getByRole']>, distance: number) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await app.mouse.down();
  await app.mouse.move(x + width / 2 - distance, y + height / 2, { steps: 12 });
}
