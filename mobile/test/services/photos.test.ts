import axios from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { phonePhotoFiles as files } from '../../native/photoFiles';
import { preparePhoto } from '../../src/services/photos/prepare';
import { multipartUpload } from '../../src/services/photos/upload';
import { pictureMeasures } from '../support/manipulator';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
// axios notes the global FormData as it loads, and on a phone that is React Native's.
jest.mock('axios', () => {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});

const STARTS = {
  jpeg: '\xff\xd8\xff',
  png: '\x89PNG\r\n',
  heic: '\0\0\0\x18ftypheic',
  text: 'Milk',
};
let count = 0;

function cached(folder: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, folder, `${count++}.jpg`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

function prepare(kind: string, size, { shape = 'whole', bytesPerPixel = 0.01 } = {}) {
  pictureMeasures(size, ({ width, height }) =>
    cached('ImageManipulator', new Uint8Array(width * height * bytesPerPixel)),
  );
  const start = Uint8Array.from(STARTS[kind], (character) => character.charCodeAt(0));
  // Android's cropper leaves a copy beside the one it returns.
  cached('ImagePicker', start);
  return preparePhoto(files, cached('ImagePicker', start), shape);
}

const namesIn = (folder: Directory) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? namesIn(entry) : entry.name));
const everyFile = () => [Paths.cache, Paths.document].flatMap(namesIn);

afterEach(() => files.keepOnly([]));

test.each([
  ['jpeg', [3000, 4000], 'whole', 'jpeg', [1200, 1600]],
  ['heic', [4032, 3024], 'square', 'jpeg', [1600, 1600]],
  ['jpeg', [90, 60], 'square', 'jpeg', [60, 60]],
  ['png', [32, 32], 'whole', 'png', [32, 32]],
])(
  'a %s of %j, kept %s, leaves only a new %s of %j',
  async (kind, [width, height], shape, format, size) => {
    const photo = await prepare(kind, { width, height }, { shape });

    expect([photo.file.split('.')[1], photo.width, photo.height]).toEqual([format, ...size]);
    expect(everyFile()).toEqual([photo.file]);
    expect(await files.find(photo.file)).toContain(Paths.document.uri);
  },
);

test('a PNG that is still over 5 MB is shrunk until it fits', async () => {
  const photo = await prepare('png', { width: 2000, height: 2000 }, { bytesPerPixel: 4 });

  expect(photo).toMatchObject({ width: 1024, height: 1024 });
  expect(everyFile()).toEqual([photo.file]);
});

test.each([
  ['jpeg', 'image_damaged'],
  ['text', 'image_unsupported'],
])('unreadable %s is refused as %s, and leaves nothing', async (kind, code) => {
  await expect(prepare(kind, null)).rejects.toMatchObject({ code });
  expect(everyFile()).toEqual([]);
});

test('tidying keeps the named photos, and no working copy', async () => {
  const wanted = await prepare('jpeg', { width: 40, height: 30 });
  const forgotten = await prepare('jpeg', { width: 40, height: 30 });
  cached('ImagePicker', new Uint8Array(1));
  cached('ImageManipulator', new Uint8Array(1));

  await files.keepOnly([wanted.file]);

  expect(everyFile()).toEqual([wanted.file]);
  expect(await files.find(forgotten.file)).toBeNull();
});

test("an upload reaches React Native's networking as parts that it can send", async () => {
  const onProgress = jest.fn();
  const api = axios.create({
    async adapter({ data, onUploadProgress }) {
      onUploadProgress({ progress: 0.5 });
      return { status: 200, data: data.getParts() };
    },
  });

  const parts = await multipartUpload()(api, { uri: 'file:///kept', covers: [] }, { onProgress });

  expect(parts).toMatchObject([
    { fieldName: 'covers', string: '[]' },
    // Android refuses a file part without a type.
    { fieldName: 'file', uri: 'file:///kept', headers: { 'content-type': expect.any(String) } },
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.5);
});
