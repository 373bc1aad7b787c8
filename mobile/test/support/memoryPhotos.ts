// Photo files that are only names, and an upload that goes nowhere.
const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

export function memoryPhotoFiles() {
  const kept = new Map<string, string>();
  return {
    kept,
    decodable: async (uri: string) => uri,
    inspect: jest.fn(async (_uri: string) => ({ bytes: 400_000, signature: JPEG_SIGNATURE })),
    release: jest.fn(),
    keep: async (uri: string, name: string) => void kept.set(name, uri),
    find: async (name: string) => kept.get(name) ?? null,
    remove: async (name: string) => void kept.delete(name),
    async keepOnly(names: readonly string[]) {
      for (const name of kept.keys()) if (!names.includes(name)) kept.delete(name);
    },
  };
}

export async function localUpload(_api: unknown, { uri }: { uri: string }) {
  return { imageUrl: uri, width: 1600, height: 1200, thumbhash: '' };
}
