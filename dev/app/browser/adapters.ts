// What the app is handed in a browser.
import { BlankGrid } from '@hereabouts/mobile/src/features/map';
import type { Adapters } from '@hereabouts/mobile/src/services/adapters';
import { multipartUpload } from '@hereabouts/mobile/src/services/photos/upload';
import { createSocketRealtime } from '@hereabouts/mobile/src/services/socketRealtime';
import { showToast } from '@hereabouts/mobile/src/components/ui';
import { RETURN_PATH, SERVER_PORT } from '../../ports';
import { blobAt, tabPhotoFiles } from './photoFiles';
import { createLocalGateway } from '../push/localGateway';
import { createDevLocator } from '../position';
import { downloadJsonFile } from './download';
import { tabStorage, tabTokenStore } from './tabStorage';
import { pageLinks } from './links';

// Each browser test has a server of its own, and leaves its address in the tab.
const serverUrl =
  sessionStorage.getItem('dev/server') ?? `http://${location.hostname}:${SERVER_PORT}`;

export const adapters: Adapters = {
  serverUrl,
  redirectUri: location.origin + RETURN_PATH,
  tokenStore: tabTokenStore,
  storage: tabStorage,
  locate: createDevLocator(tabStorage),
  createRealtime: createSocketRealtime,
  photoFiles: tabPhotoFiles,
  uploadMedia: multipartUpload(blobAt),
  MapSurface: BlankGrid,
  links: pageLinks,
  push: createLocalGateway(serverUrl, tabStorage),
  openSettings: () => showToast({ text: 'On a phone, this opens the system settings.' }),
  jsonFiles: { share: downloadJsonFile, eraseCopies: () => undefined },
  reportCrash: console.error,
};
