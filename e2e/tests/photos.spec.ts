import { IMAGE_SIZES, LIMITS } from '@hereabouts/common';
import {
  cameraPhoto,
  cardColourAt,
  colourAt,
  cornersOf,
  halfClearPicture,
  metadataIn,
  testCard,
  UPRIGHT,
} from '@hereabouts/server/test/support/pictures';
import { heicFile } from '@hereabouts/server/tools/heic-file';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, HOME, test, type Member } from '../support';
import { composer, row } from '../support/chat';
import { button } from '../support/controls';
import {
  choosePhoto,
  drag,
  expectImage,
  lastUpload,
  noteUploads,
  postPhoto,
  sendPhoto,
} from '../support/photos';

const messagesFor = async ({ api }: Member) =>
  (await api.get(`/areas/${HOME}/messages`)).body.messages;

test('acceptance 12: a 12 MB photo is compressed to 5 MB or less, and posted with its dimensions and no metadata', async ({
  phone,
  member,
}) => {
  const original = await cameraPhoto(3000, 4000, 40);
  expect(original.length).toBeGreaterThan(12_000_000);
  expect(await metadataIn(original)).toEqual(['exif', 'xmp', 'orientation', 'telltale']);
  const neighbour = await member();
  const app = await phone({ as: await member(), before: noteUploads });

  await sendPhoto(app, original, 'From the roof');
  await expectImage(button(row(app, 'From the roof'), 'Photo'), 480);

  const [message] = await messagesFor(neighbour);
  expect(message).toMatchObject({ imageWidth: 1200, imageHeight: 1600 });
  const uploaded = await lastUpload(app);
  expect(uploaded.length).toBeLessThanOrEqual(LIMITS.imageBytes);
  expect(await sharp(uploaded).metadata()).toMatchObject({ width: 1200, height: 1600 });

  const served = IMAGE_SIZES.map((size) => neighbour.api.get(`${message.imageUrl}?size=${size}`));
  for (const file of [uploaded, ...(await Promise.all(served)).map(({ bytes }) => bytes)]) {
    expect(await metadataIn(file)).toEqual([]);
    expect(await cornersOf(file)).toEqual(UPRIGHT);
  }
});

test('a HEIC, a small photo and a misnamed transparent PNG all post, and a broken file says why not', async ({
  phone,
  member,
}) => {
  const ana = await member();
  const app = await phone({ as: ana, before: noteUploads });
  async function posted(file: Buffer, caption: string, type: string) {
    await sendPhoto(app, file, caption, type);
    await expect(button(row(app, caption), 'Photo')).toBeVisible();
    expect(await metadataIn(await lastUpload(app))).toEqual([]);
    const { imageUrl, imageWidth, imageHeight } = (await messagesFor(ana)).at(-1);
    return [imageWidth, imageHeight, ...(await cornersOf((await ana.api.get(imageUrl)).bytes))];
  }

  const heic = heicFile({ width: 384, height: 256, colourAt: cardColourAt });
  expect(await posted(heic, 'HEIC', 'heic')).toEqual([384, 256, ...UPRIGHT]);
  expect(await posted(await cameraPhoto(60, 80), 'Small', 'jpeg')).toEqual([60, 80, ...UPRIGHT]);
  const clear = await halfClearPicture().png().toBuffer();
  expect(await posted(clear, 'Clear', 'jpeg')).toEqual([100, 100, 'white', 'red', 'white', 'red']);

  await choosePhoto(app, Buffer.from('A shopping list'));
  await expect(app.getByText("That file isn't a JPEG, PNG or HEIC photo.")).toBeVisible();
});

test('covered parts are gone from every size, an undone box is not, and the words go along', async ({
  phone,
  member,
}) => {
  const ana = await member();
  const app = await phone({ as: ana });
  await composer(app).fill('Whose is this?');
  await choosePhoto(app, await cameraPhoto(600, 800));
  const picture = app.getByRole('img', { name: 'Photo' });

  await button(app, 'Cover up').click();
  await expect(app.getByText('burns the boxes in before it stores anything')).toBeVisible();
  await drag(picture, [0.4, 0.4], [0.01, -0.05]);
  await drag(picture, [0.6, 0.6], [0.99, 0.99]);
  await expect(picture).toHaveAccessibleName('Photo with 2 parts covered');
  await button(app, 'Undo').click();

  await button(app, 'Describe').click();
  await app.getByRole('textbox', { name: 'Description' }).fill(' A coloured card ');
  await button(app, 'Done').click();
  await button(app, 'Close').click();
  await button(app, 'Keep editing').click();
  await button(app, 'Send photo').click();

  await expect(button(row(app, 'Whose is this?'), 'Photo: A coloured card')).toBeVisible();
  await expect(composer(app)).toHaveValue('');
  const [{ imageUrl }] = await messagesFor(ana);
  for (const size of IMAGE_SIZES) {
    const { bytes } = await ana.api.get(`${imageUrl}?size=${size}`);
    expect(await cornersOf(bytes)).toEqual(['black', 'green', 'blue', 'yellow']);
  }
  const { bytes } = await ana.api.get(imageUrl);
  expect(await colourAt(bytes, 0.39, 0.39)).toBe('black');
  expect(await colourAt(bytes, 0.43, 0.43)).toBe('red');
});

test('the list keeps a frame and loads only previews, and the viewer zooms and swipes away', async ({
  phone,
  member,
}) => {
  await postPhoto(await member(), await testCard(1600, 1200).jpeg().toBuffer(), 'Look', 'A card');
  const asked: string[] = [];
  let letImagesLoad;
  const allowed = new Promise((resolve) => (letImagesLoad = resolve));
  const app = await phone({
    as: await member(),
    hasTouch: true,
    before: (page) =>
      page.route('**/images/*', async (route) => {
        asked.push(new URL(route.request().url()).search);
        await allowed.then(() => route.continue());
      }),
  });

  const inList = button(app, 'Photo: A card');
  await expect(inList.locator('img[src^="data:"]').first()).toBeVisible();
  const { width, height } = await inList.boundingBox();
  expect(width / height).toBeCloseTo(4 / 3, 1);
  letImagesLoad();
  await expectImage(inList, 640);
  expect(await inList.boundingBox()).toMatchObject({ width, height });
  expect(asked).toEqual(['?size=preview']);

  await inList.click();
  const inViewer = app.getByRole('img', { name: 'Photo: A card' });
  const shownWidth = async () => Math.round((await inViewer.boundingBox()).width);
  async function zoomOut() {
    await button(app, 'Zoom out').click();
    await expect.poll(shownWidth).toBe(390);
  }
  await expectImage(inViewer, 1600);

  await spreadTwoFingers(app);
  await expect.poll(shownWidth).toBeGreaterThan(500);
  await zoomOut();

  await app.mouse.dblclick(195, 420);
  await expect.poll(shownWidth).toBeGreaterThan(900);
  await zoomOut();

  await drag(inViewer, [0.5, 0.5], [0.5, 1.5]);
  await expect(composer(app)).toBeVisible();
});

async function spreadTwoFingers(page: Page) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...offsets: number[]) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: 195 + offset, y: 420 })),
    });
  await touch('touchStart', -30, 30);
  for (let reach = 40; reach <= 120; reach += 20) await touch('touchMove', -reach, reach);
  await touch('touchEnd');
}

test('a profile photo is cropped square, shown small in lists, and erased when removed', async ({
  phone,
  member,
}) => {
  const ana = await member();
  await ana.post('Hello');
  const app = await phone({ as: ana, before: noteUploads });
  async function editProfile(change: () => Promise<unknown>) {
    await app.openTab('Settings');
    await app.getByRole('button', { name: 'Edit' }).click();
    await change();
    await button(app, 'Save').click();
    await app.openTab('Chat');
  }

  await editProfile(async () => {
    await choosePhoto(app, await cameraPhoto(600, 800));
    await expect(button(app, 'Change photo')).toBeEnabled();
  });
  await expectImage(row(app, 'Hello'), 144);
  const { photoUrl } = (await ana.api.get('/me')).body;
  for (const file of [await lastUpload(app), (await ana.api.get(photoUrl)).bytes]) {
    expect(await sharp(file).metadata()).toMatchObject({ width: 600, height: 600 });
    expect([await metadataIn(file), await cornersOf(file)]).toEqual([[], UPRIGHT]);
  }

  await editProfile(async () => {
    await button(app, 'Change photo').click();
    await button(app, 'Remove photo').click();
  });
  await expect(row(app, 'Hello')).toBeVisible();
  await expect(row(app, 'Hello').locator('img')).toHaveCount(0);
  expect((await ana.api.get(photoUrl)).status).toBe(404);
});
