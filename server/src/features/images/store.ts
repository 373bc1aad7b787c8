// Where image files are kept.
import type { ImageSize } from '@hereabouts/common';

export interface ImageStore {
  /** Resolves once the file would survive a crash. */
  put(name: string, bytes: Buffer): Promise<void>;
  get(name: string): Promise<Buffer | undefined>;
  /** A file that is not there counts as removed. */
  remove(name: string): Promise<void>;
}

export const FORMATS = { full: 'jpeg', preview: 'webp', avatar: 'webp' } as const;

export function fileName(imageUrl: string, size: ImageSize): string {
  return `${imageUrl.replace('/images/', '')}.${size}.${FORMATS[size]}`;
}
