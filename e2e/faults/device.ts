// The app's own sync code, with its real REST client and socket, and no screens.
import { areaOf } from '@hereabouts/common';
import { createQueries } from '@hereabouts/mobile/src/core/session/queries';
import { loadSessionStorage } from '@hereabouts/mobile/src/core/session/sessionStorage';
import { createChat } from '@hereabouts/mobile/src/features/chat/sync/chat';
import { createApi } from '@hereabouts/mobile/src/services/api';
import { createSocketRealtime } from '@hereabouts/mobile/src/services/socketRealtime';

export async function startDevice(serverUrl: string, token: string, firstRoom: string) {
  const disk = new Map<string, string>();
  const asyncStorage = {
    getAllKeys: async () => [...disk.keys()],
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
  };

  async function launch() {
    const storage = await loadSessionStorage({ storage: asyncStorage, reportCrash: console.error });
    const session = {
      api: createApi(serverUrl, token),
      realtime: createSocketRealtime(serverUrl, token),
      queries: createQueries(storage),
      storage,
    };
    Object.assign(device, session, { chat: createChat(session, { onVoteRefused: () => {} }) });
    device.chat.openRoom.look(areaOf(device.room));
    session.realtime.connect();
  }

  const device = {
    room: firstRoom,
    log: () => device.chat.rooms.read(device.room),
    open(room: string) {
      device.chat.openRoom.close();
      device.room = room;
      device.chat.openRoom.look(areaOf(room));
    },
    /** As when the system kills the app: nothing more is saved. */
    kill() {
      device.storage.seal();
      device.realtime.disconnect();
    },
    launch,
  };
  await launch();
  return device;
}
