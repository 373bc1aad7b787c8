// Decodes HEIC on a thread of its own. It is JavaScript, type-checked through its comments, so
// that Node can start it as it is, whichever tool runs the server's TypeScript.
import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

// The decoder prints its failures, which would end up among the log's JSON lines.
console.log = () => undefined;

/**
 * Resolves to nothing for a damaged file.
 * @param {{ bytes: Uint8Array, index: number, maxPixels: number }} task
 */
export default async function decodeHeic({ bytes, index, maxPixels }) {
  const images = await decode.all({ buffer: bytes }).catch(() => undefined);
  const image = images?.[index];
  const withinLimit = image && image.width * image.height <= maxPixels;
  const pixels = withinLimit ? await image.decode().catch(() => undefined) : undefined;
  images?.dispose();

  // Handed over, because copying up to 200 MB would hold up the main thread.
  return pixels && move({ [transferableSymbol]: [pixels.data.buffer], [valueSymbol]: pixels });
}
