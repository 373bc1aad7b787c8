// Photo files on a phone. Unsent ones are among the documents, since the system may empty the cache.
import { SIGNATURE_BYTES } from '@hereabouts/common';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../src/services/photos/files';

const keptFolder = () => new Directory(Paths.document, 'unsent-photos');
const keptFile = (name: string) => new File(keptFolder(), name);
// Where the two libraries write, on both platforms.
const pickerFolder = () => new Directory(Paths.cache, 'ImagePicker');
const manipulatorFolder = () => new Directory(Paths.cache, 'ImageManipulator');

function erase(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/* eslint-disable @typescript-eslint/require-await -- these calls are synchronous on a phone */
export const phonePhotoFiles: PhotoFiles = {
  decodable: async (uri) => uri,

  async inspect(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return { bytes: file.size, signature: handle.readBytes(SIGNATURE_BYTES) };
    } finally {
      handle.close();
    }
  },

  release(uri) {
    erase(new File(uri));
    // Android's cropper leaves a second copy there, metadata and all.
    erase(pickerFolder());
  },

  async keep(uri, name) {
    keptFolder().create({ idempotent: true });
    await new File(uri).move(keptFile(name));
  },

  async find(name) {
    const file = keptFile(name);
    return file.exists ? file.uri : null;
  },

  remove: async (name) => erase(keptFile(name)),

  async keepOnly(names) {
    const kept = keptFolder().exists ? keptFolder().list() : [];
    const unwanted = kept.filter(({ name }) => !names.includes(name));
    [pickerFolder(), manipulatorFolder(), ...unwanted].forEach(erase);
  },
};
