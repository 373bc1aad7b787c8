// Plays the sample conversations through the server's own rules, on a clock set to their time.
import { randomUUID } from 'node:crypto';
import { areaOf, HOUR, MINUTE } from '@hereabouts/common';
import type { Server } from '@hereabouts/server/app';
import type { Core } from '@hereabouts/server/core/core';
import { createMessaging } from '@hereabouts/server/features/messages/messaging';
import { fileReport } from '@hereabouts/server/features/safety/reports';
import { ELSEWHERE } from './elsewhere';
import { addSampleFavorites, addSampleMembers, NEIGHBOURS } from './members';
import { NEIGHBORHOOD } from './neighborhood';
import { addProfilePhotos, uploadPicture } from './photos';
import type { Line, Thread } from './script';
import { WIDER_RANGES } from './wider-ranges';

const BETWEEN_LINES = 3 * MINUTE;

export async function seed(server: Server): Promise<void> {
  const present = server.core.clock.now().getTime();
  let time = present;
  const core: Core = {
    ...server.core,
    clock: { ...server.core.clock, now: () => new Date(time) },
    // Days pass in seconds here.
    rateLimit: () => () => Promise.resolve({ giveBack: () => undefined }),
  };
  const messaging = createMessaging(core);
  const ids = await addSampleMembers(core);
  await addSampleFavorites(core, ids);
  await addProfilePhotos(server, ids);

  async function play({ room, hoursAgo, lines }: Thread) {
    const posted: string[] = [];
    for (const line of lines) {
      const [author, text, { re, picture } = {}] = line;
      time = present - hoursAgo * HOUR + posted.length * BETWEEN_LINES;
      const { id } = await messaging.post(ids[author], {
        ...areaOf(room),
        clientId: randomUUID(),
        text,
        replyToId: re === undefined ? undefined : posted[re],
        ...(picture && (await uploadPicture(server, ids[author], picture))),
      });
      posted.push(id);
      await react(id, line);
    }
  }

  async function react(messageId: string, [author, , extras]: Line) {
    const { likes = 0, dislikes = 0, reports = [] } = extras ?? {};
    const readers = NEIGHBOURS.filter((name) => name !== author).reverse();
    for (const [index, name] of readers.slice(0, likes + dislikes).entries()) {
      await messaging.vote(ids[name], { messageId, value: index < likes ? 1 : -1 });
    }
    for (const [index, name] of readers.entries()) {
      const reason = reports[index];
      if (reason) await fileReport(core, { messageId, reporterId: ids[name], reason });
    }
  }

  const threads = [...NEIGHBORHOOD, ...WIDER_RANGES, ...ELSEWHERE];
  for (const thread of threads.sort((a, b) => b.hoursAgo - a.hoursAgo)) await play(thread);
}
