// More posts than a member could send within the rate limit.
import { MINUTE } from '@hereabouts/common';
import type { TestServer } from './server';
import { area } from './sockets';

export async function postMany(server: TestServer, authorId: string, room: string, count: number) {
  for (let posted = 0; posted < count; posted += 10) {
    const drafts = Array.from({ length: Math.min(10, count - posted) }, (_, index) => ({
      ...area(room),
      clientId: crypto.randomUUID(),
      text: `Post ${posted + index}`,
    }));
    await Promise.all(drafts.map((draft) => server.messaging.post(authorId, draft)));
    server.clock.advance(MINUTE);
  }
}
