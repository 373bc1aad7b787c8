// The draft behind each recent upload, by its address. A posted photo goes on showing its draft,
// which is still in the image cache, until the server's preview is there to replace it.
import type { Cover } from '@hereabouts/common';
import { createStore } from 'zustand';
import { perSession } from '../../../core/session';

export interface CoveredFile {
  file: string;
  covers: Cover[];
}

export const justUploadedStore = perSession(() =>
  createStore<Partial<Record<string, CoveredFile>>>(() => ({})),
);
