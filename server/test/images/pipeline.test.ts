import { crc32 } from 'node:zlib';
import { IMAGE_SIZES } from '@hereabouts/common';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, test } from 'vitest';
import { renderPicture } from '../../src/features/images/render';
import { heicFile } from '../../tools/heic-file';
import {
  cameraPhoto,
  cardColourAt,
  colourAt,
  COLOURS,
  cornersOf,
  difference,
  halfClearPicture,
  levelsAt,
  metadataIn,
  testCard,
  UPRIGHT,
} from '../support/pictures';

const render = async (file, covers = []) =>
  renderPicture(await (file.toBuffer?.() ?? file), covers);
const sizeOf = (file: Buffer) =>
  sharp(file)
    .metadata()
    .then(({ width, height }) => [width, height]);
const heicCard = (options = {}) =>
  heicFile({ width: 384, height: 256, colourAt: cardColourAt, ...options });

describe('what comes out', () => {
  test('a camera photo is upright, within 1600 px and bare of metadata in every size', async () => {
    const original = await cameraPhoto(1500, 2000);
    expect(await metadataIn(original)).toEqual(['exif', 'xmp', 'orientation', 'telltale']);

    const { files, width, height } = await render(original);

    expect([width, height]).toEqual([1200, 1600]);
    expect(await Promise.all(IMAGE_SIZES.map((size) => sizeOf(files[size])))).toEqual([
      [1200, 1600],
      [480, 640],
      [144, 144],
    ]);
    for (const file of Object.values(files)) {
      expect(await metadataIn(file)).toEqual([]);
      expect((await sharp(file).metadata()).hasProfile).toBe(false);
      expect(await cornersOf(file)).toEqual(UPRIGHT);
    }
  });

  test.each([
    [1, 'red green blue yellow'],
    [2, 'green red yellow blue'],
    [3, 'yellow blue green red'],
    [4, 'blue yellow red green'],
    [5, 'red blue green yellow'],
    [6, 'blue red yellow green'],
    [7, 'yellow green blue red'],
    [8, 'green yellow red blue'],
  ])('orientation %i is applied', async (orientation, corners) => {
    const { files, width } = await render(testCard().withMetadata({ orientation }).jpeg());
    expect((await cornersOf(files.full)).join(' ')).toBe(corners);
    expect(width).toBe(orientation < 5 ? 400 : 300);
  });

  test.each([
    ['a CMYK JPEG', () => testCard().toColourspace('cmyk').jpeg()],
    ['a progressive JPEG', () => testCard().jpeg({ progressive: true })],
    ['a 16-bit PNG', () => testCard().toColourspace('rgb16').png()],
    ['an interlaced palette PNG', () => testCard().png({ palette: true, progressive: true })],
    ['a HEIC', heicCard],
  ])('%s keeps its colours', async (_kind, make) => {
    expect(await cornersOf((await render(make())).files.full)).toEqual(UPRIGHT);
  });

  test.each(['b-w', 'grey16'])('a %s PNG stays grey', async (space) => {
    const grey = sharp({ create: { width: 40, height: 30, channels: 3, background: '#808080' } });
    const { files } = await render(grey.toColourspace(space).png());
    expect(difference(await levelsAt(files.full, 0.9, 0.9), [128, 128, 128])).toBeLessThan(4);
  });

  test('a JPEG with stray bytes inside and a video behind it, as phones write them', async () => {
    const jpeg = await testCard().jpeg().toBuffer();
    const scan = jpeg.indexOf(Buffer.from([0xff, 0xda]));
    const parts = [jpeg.subarray(0, scan), 'stray', jpeg.subarray(scan), 'ftypmp42 a video'];

    const { files } = await render(Buffer.concat(parts.map((part) => Buffer.from(part))));

    expect(await cornersOf(files.full)).toEqual(UPRIGHT);
    expect(files.full.includes('a video')).toBe(false);
  });

  test('a HEIC is turned as it says', async () => {
    const { files, width, height } = await render(heicCard({ quarterTurns: 3 }));
    expect([width, height]).toEqual([256, 384]);
    expect(await cornersOf(files.full)).toEqual(['blue', 'red', 'yellow', 'green']);
  });

  test('Display P3 is converted to sRGB, from 8 bits, 16 bits and HEIC', async () => {
    const png = await testCard().withIccProfile('p3').png().toBuffer();
    const { icc } = await sharp(png).metadata();
    const asStored = () => sharp(png, { ignoreIcc: true });
    const greenInP3 = [...(await asStored().raw().toBuffer()).subarray(399 * 3, 400 * 3)];
    expect(difference(greenInP3, COLOURS.green)).toBeGreaterThan(40);

    const deep = asStored().keepIccProfile().toColourspace('rgb16').png();
    for (const file of [png, deep, heicCard({ colourAt: () => greenInP3, icc })]) {
      const { files } = await render(file);
      expect(difference(await levelsAt(files.full, 0.9, 0.1), COLOURS.green)).toBeLessThan(12);
    }
  });

  test.each([{}, { palette: true }])('transparency becomes white (%o)', async (options) => {
    const { files } = await render(halfClearPicture().png(options));
    expect(await cornersOf(files.full)).toEqual(['white', 'red', 'white', 'red']);
  });

  test.each([
    { given: [1, 1], full: [1, 1], preview: [1, 1] },
    { given: [40, 30], full: [40, 30], preview: [40, 30] },
    { given: [6400, 800], full: [1600, 200], preview: [500, 200] },
    { given: [600, 3200], full: [300, 1600], preview: [300, 400] },
    { given: [9000, 1], full: [1600, 1], preview: [3, 1] },
  ])('$given is stored as $full with a preview of $preview', async ({ given, full, preview }) => {
    const { files, width, height } = await render(testCard(...given).png());
    expect([width, height]).toEqual(full);
    expect([await sizeOf(files.full), await sizeOf(files.preview)]).toEqual([full, preview]);
  });
});

describe('covering up', () => {
  test('a box lands on the upright picture, in every size and in the thumbhash', async () => {
    const topRight = { left: 0.5, top: 0, width: 1, height: 0.5 };
    const { files, thumbhash } = await render(cameraPhoto(), [topRight]);

    for (const file of Object.values(files)) {
      expect(await cornersOf(file)).toEqual(['red', 'black', 'blue', 'yellow']);
    }
    expect(await colourAt(files.full, 0.45, 0.45)).toBe('red');
    // Uncovered, its green averages 0.47.
    expect(thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64')).g).toBeCloseTo(0.27, 1);
  });

  test('nothing that was under a box affects any stored byte, also after shrinking', async () => {
    const cover = { left: 0.25, top: 0.25, width: 0.1, height: 0.2 };
    const hiding = (background: string) => {
      const secret = { create: { width: 200, height: 200, channels: 3 as const, background } };
      return testCard(2000, 1000)
        .composite([{ input: secret, left: 500, top: 250 }])
        .png({ compressionLevel: 1 });
    };

    const one = await render(hiding('white'), [cover]);
    const other = await render(hiding('blue'), [cover]);

    expect(one.thumbhash).toBe(other.thumbhash);
    expect(IMAGE_SIZES.filter((size) => !one.files[size].equals(other.files[size]))).toEqual([]);
  });
});

describe('refusals', () => {
  const cutShort = async (file) => (await file).subarray(0, Math.floor((await file).length * 0.7));
  const grainy = () => testCard(400, 300, 40);

  async function pngClaiming(width: number, height: number) {
    const png = await testCard(8, 8).png().toBuffer();
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }

  function heicClaiming(width: number, height: number) {
    const heic = heicCard();
    heic.writeUInt32BE(width, heic.indexOf('ispe') + 8);
    heic.writeUInt32BE(height, heic.indexOf('ispe') + 12);
    return heic;
  }

  // As when a phone's file loses its last tiles: what is left of it still decodes.
  function heicPromisingMore() {
    const heic = heicCard();
    heic.writeUInt32BE(heic.length, heic.indexOf('mdat') - 4);
    return heic;
  }

  test.each([
    ['an empty file', 'image_unsupported', () => Buffer.alloc(0)],
    ['text', 'image_unsupported', () => Buffer.from('Not a picture')],
    ['an SVG', 'image_unsupported', () => Buffer.from('<svg width="9" height="9"></svg>')],
    ['an AVIF', 'image_unsupported', () => testCard(16, 16).avif({ effort: 0 })],
    ['a bare JPEG signature', 'image_damaged', () => Buffer.from([0xff, 0xd8, 0xff])],
    ['a truncated JPEG', 'image_damaged', () => cutShort(grainy().jpeg().toBuffer())],
    [
      'a truncated progressive JPEG',
      'image_damaged',
      () => cutShort(grainy().jpeg({ progressive: true }).toBuffer()),
    ],
    ['a truncated PNG', 'image_damaged', () => cutShort(grainy().png().toBuffer())],
    ['a truncated HEIC', 'image_damaged', () => cutShort(heicCard())],
    ['a HEIC that ends early', 'image_damaged', heicPromisingMore],
    ['a PNG a million pixels wide', 'image_too_many_pixels', () => pngClaiming(1_000_000, 8)],
    ['a PNG just over the limit', 'image_too_many_pixels', () => pngClaiming(10_000, 5001)],
    ['a PNG of 10 gigapixels', 'image_too_many_pixels', () => pngClaiming(100_000, 100_000)],
    ['a HEIC of 100 megapixels', 'image_too_many_pixels', () => heicClaiming(10_000, 10_000)],
  ])('%s is %s', async (_kind, code, make) => {
    await expect(render(make())).rejects.toMatchObject({ code });
  });
});
