// What the preview screen is asked to show. It holds a callback, which route parameters cannot.
import type { Geohash } from '@hereabouts/common';
import { createStore } from 'zustand';
import { perSession } from '../../../core/session';
import type { PreparedPhoto } from '../../../services/photos/prepare';
import type { PhotoDraft } from './drafts';

export interface PreviewRequest {
  photo: PreparedPhoto;
  geohash: Geohash;
  caption: string;
  onSend: (photo: PhotoDraft, caption: string) => void;
}

export const previewStore = perSession(() =>
  createStore<{ request: PreviewRequest | null }>(() => ({ request: null })),
);
