// Chromium cannot decode HEIC, as a phone can.
import decode from 'heic-decode';

export async function heicToPng(file: Blob): Promise<Blob> {
  const { width, height, data } = await decode({
    buffer: new Uint8Array(await file.arrayBuffer()),
  });
  const pixels = await createImageBitmap(new ImageData(data.slice(), width, height));

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas to draw on');
  // On white, because the app saves a HEIC as a JPEG.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(pixels, 0, 0);
  return canvas.convertToBlob();
}
