// Choosing, posting and finding photos.
import { uploadForm } from '@hereabouts/server/test/support/pictures';
import { expect, type Locator, type Page } from '@playwright/test';
import { button } from './controls';
import type { Member } from './members';

/** Opens the source sheet with the named button, and picks the file from the library. */
export async function choosePhoto(
  app: Page,
  buffer: Buffer,
  { from = 'Add a photo', type = 'jpeg' } = {},
) {
  await button(app, from).click();
  const [chooser] = await Promise.all([
    app.waitForEvent('filechooser'),
    button(app, 'Choose from library').click(),
  ]);
  await chooser.setFiles({ name: `IMG_0001.${type}`, mimeType: `image/${type}`, buffer });
  await button(app, 'Choose from library').waitFor({ state: 'detached', timeout: 60_000 });
}

export async function sendPhoto(app: Page, file: Buffer, caption: string, type?: string) {
  await choosePhoto(app, file, { type });
  await app.getByRole('textbox', { name: 'Add a caption' }).fill(caption, { timeout: 60_000 });
  await button(app, 'Send photo').click();
}

export async function postPhoto(member: Member, file: Buffer, text?: string, imageAlt?: string) {
  const { imageUrl } = (await member.api.post('/images', uploadForm(file))).body;
  return member.post(text, { imageUrl, imageAlt });
}

/** Holds every upload back until the function it resolves to is called. */
export async function holdUploads(app: Page) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await app.route('**/images', (route) => released.then(() => route.continue()));
  return release;
}

/** The width in pixels of the last real image, as opposed to a thumbhash, that is shown inside. */
export async function expectImage(scope: Locator, width: number) {
  await expect(scope.locator('img[src^="blob:"]').last()).toHaveJSProperty('naturalWidth', width);
}

/** Places are fractions of the element. */
export async function drag(element: Locator, from: number[], to: number[]) {
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  const { mouse } = element.page();
  await mouse.move(x + from[0] * width, y + from[1] * height);
  await mouse.down();
  await mouse.move(x + to[0] * width, y + to[1] * height, { steps: 8 });
  await mouse.up();
}

/** Playwright does not show a request's files, so the page notes the last one itself. */
export const noteUploads = (page: Page) =>
  page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) window.uploadedFile = body.get('file');
      send.call(this, body);
    };
  });

export const lastUpload = async (page: Page) =>
  Buffer.from(
    await page.evaluate(async () => new Uint8Array(await window.uploadedFile.arrayBuffer())),
  );
