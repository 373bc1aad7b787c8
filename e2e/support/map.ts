// Reading and touching the map, and filling it with activity.
import { createMember } from '@hereabouts/server/test/support/members';
import { expect, type Page } from '@playwright/test';
import type { TestServer } from './server';

/** Gives rooms that nobody has written in that many messages each. */
export async function addActivity(server: TestServer, counts: Record<string, number>) {
  const author = await createMember(server, server.url, { username: 'marta_k' });
  const createdAt = server.clock.now();
  for (const [geohash, count] of Object.entries(counts)) {
    const messages = Array.from({ length: count }, (_, index) => ({
      geohash,
      seq: index + 1,
      revision: index + 1,
      text: `Message ${index + 1} in ${geohash}`,
      authorId: author.id,
      createdAt,
    }));
    await server.db.insertInto('rooms').values({ geohash, revision: count }).execute();
    await server.db.insertInto('messages').values(messages).execute();
  }
}

export const mapCell = (page: Page, code: string) =>
  page.getByRole('img', { name: new RegExp(`^${code}(,|$)`) });

/** The middle and the width of a cell on screen, once the map has come to rest. */
export function restingPlace(page: Page, code: string) {
  return mapCell(page, code).evaluate(async (cell) => {
    let box = cell.getBoundingClientRect();
    for (let stillFrames = 0; stillFrames < 6;) {
      await new Promise(requestAnimationFrame);
      const last = box;
      box = cell.getBoundingClientRect();
      stillFrames = JSON.stringify(box) === JSON.stringify(last) ? stillFrames + 1 : 0;
    }
    return { x: box.x + box.width / 2, y: box.y + box.height / 2, width: box.width };
  });
}

export async function tapCell(page: Page, code: string) {
  const { x, y } = await restingPlace(page, code);
  await page.mouse.click(x, y);
}

export async function expectCentredOn(page: Page, code: string) {
  const map = await page.getByTestId('map').boundingBox();
  await expect
    .poll(async () => {
      const { x, y } = await restingPlace(page, code);
      return Math.hypot(x - map.x - map.width / 2, y - map.y - map.height / 2);
    })
    .toBeLessThan(1.5);
}
