// Photo files in a browser: working copies are object URLs, and kept ones are in a cache of the tab's own.
import { pictureFormat, SIGNATURE_BYTES } from '@hereabouts/common';
import type { PhotoFiles } from '@hereabouts/mobile/src/services/photos/files';

const CACHE_NAME = 'dev/photo-cache';
const cacheName = sessionStorage.getItem(CACHE_NAME) ?? `photos-${crypto.randomUUID()}`;
sessionStorage.setItem(CACHE_NAME, cacheName);

const kept = () => caches.open(cacheName);
const keyOf = (name: string) => `${location.origin}/${name}`;

export const blobAt = async (uri: string) => (await fetch(uri)).blob();

async function inspect(uri: string) {
  const blob = await blobAt(uri);
  const start = await blob.slice(0, SIGNATURE_BYTES).arrayBuffer();
  return { bytes: blob.size, signature: new Uint8Array(start) };
}

export const tabPhotoFiles: PhotoFiles = {
  async decodable(uri) {
    if (pictureFormat((await inspect(uri)).signature) !== 'heic') return uri;
    // The decoder is 2 MB, so it loads only when needed.
    const { heicToPng } = await import('./heic');
    return URL.createObjectURL(await heicToPng(await blobAt(uri)));
  },

  inspect,
  release: (uri) => URL.revokeObjectURL(uri),

  async keep(uri, name) {
    await (await kept()).put(keyOf(name), new Response(await blobAt(uri)));
    URL.revokeObjectURL(uri);
  },

  async find(name) {
    const file = await (await kept()).match(keyOf(name));
    return file ? URL.createObjectURL(await file.blob()) : null;
  },

  async remove(name) {
    await (await kept()).delete(keyOf(name));
  },

  async keepOnly(names) {
    const cache = await kept();
    const others = (await cache.keys()).filter(({ url }) => !names.map(keyOf).includes(url));
    await Promise.all(others.map((key) => cache.delete(key)));
  },
};
