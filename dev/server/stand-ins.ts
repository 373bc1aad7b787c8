// What the dev server is handed in place of the operator's services. Keys are adapter names.
import { join } from 'node:path';
import { folderStore } from '@hereabouts/server/features/images/folder-store';
import { createInbox, type ReceivedMail } from './inbox';
import { createSampleWeather } from './sample-weather';
import { createPushTray } from './pushes';

interface Options {
  /** A folder that lasts as long as the database. */
  dataFolder: string;
  onMail?: (mail: ReceivedMail) => void;
}

export type StandIns = ReturnType<typeof createStandIns>;

export function createStandIns(options: Options) {
  return {
    imageStore: folderStore(join(options.dataFolder, 'images')),
    mailer: createInbox(options.onMail),
    weather: createSampleWeather(),
    pushSender: createPushTray(),
  };
}
