// Sends a prepared photo to the server.
import { MINUTE, type Cover, type UploadedImage } from '@hereabouts/common';
import type { Api } from '../api';

// Long enough for the largest file on a poor connection. The member can cancel sooner.
const TIMEOUT = 4 * MINUTE;

/** A file as React Native's FormData takes it. */
interface FileByUri {
  uri: string;
  name: string;
  type: string;
}

export interface UploadControls {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

export type MediaUpload = (
  api: Api,
  photo: { uri: string; covers: readonly Cover[] },
  controls: UploadControls,
) => Promise<UploadedImage>;

/** A browser's FormData needs `toBlob`; a phone's reads the file by itself. */
export function multipartUpload(toBlob?: (uri: string) => Promise<Blob>): MediaUpload {
  return async (api, { uri, covers }, { signal, onProgress }) => {
    const file: FileByUri = { uri, name: 'photo', type: 'application/octet-stream' };
    const form = new FormData();
    form.append('covers', JSON.stringify(covers));
    form.append('file', toBlob ? await toBlob(uri) : file);

    const { data } = await api.postForm<UploadedImage>('/images', form, {
      signal,
      timeout: TIMEOUT,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return data;
  };
}
