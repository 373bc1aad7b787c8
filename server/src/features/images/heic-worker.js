// Decodes HEIC on a thread of its own. It is JavaScript, type-checked through its comments, so
// that Node can start it as it is, whichever tool runs the server's TypeScript.
import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

// The decoder prints its failures, which would end up among the log's JSON lines.
console.log = () => undefined;

/** @param {{ bytes: Uint8Array, index: number, maxPixels: number }} task */
export default async function decodeHeic({ bytes, index, maxPixels }) {
  const images = await decode.all({ buffer: bytes });
  try {
    const image = images[index];
    if (!image || image.width * image.height > maxPixels) throw new Error('Not as its header says');
    const pixels = await image.decode();
    // Handed over, because copying up to 200 MB would hold up the main thread.
    return move({ [transferableSymbol]: [pixels.data.buffer], [valueSymbol]: pixels });
  } finally {
    images.dispose();
  }
}
