// The fixtures. Each test has its own server and database, so none can disturb another.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as base, expect, type Page } from '@playwright/test';
import sirv from 'sirv';
import { watchConsole, type ConsoleWatch } from './console';
import { addMember, type Member } from './members';
import { openPhone, type Phone, type PhoneOptions } from './phone';
import { startServer, type TestServer } from './server';
import { shoot, type Shot } from './shoot';
import { WEB_EXPORT } from './web-export';

export { expect };
export { UNREACHABLE } from './console';
export { HOME } from './members';
export { SERVER_FAILURE } from './server';
export { signIn } from './sign-in';
export type { Member, Phone };

interface Fixtures {
  server: TestServer;
  /** `allow(pattern)` names a console error or warning that this test causes on purpose. */
  complaints: ConsoleWatch;
  member: (fields?: object) => Promise<Member>;
  phone: (options?: PhoneOptions) => Promise<Phone>;
  shoot: (page: Page, name: string, shot?: Shot) => Promise<void>;
  picturesFolder: string | undefined;
}

export const test = base.extend<Fixtures, { appUrl: string }>({
  appUrl: [
    async ({}, use) => {
      const files = createServer(sirv(WEB_EXPORT, { single: true, etag: true })).listen(
        0,
        '127.0.0.1',
      );
      await once(files, 'listening');
      await use(`http://127.0.0.1:${files.address().port}`);
      files.close();
    },
    { scope: 'worker' },
  ],

  async server({ appUrl }, use) {
    const server = await startServer(appUrl);
    await use(server);
    await server.dispose();
  },

  async complaints({}, use) {
    const complaints = watchConsole();
    await use(complaints);
    expect(complaints.unexpected(), 'errors and warnings in the browser').toEqual([]);
  },

  async member({ server }, use) {
    const members: Member[] = [];
    await use(async (fields) => {
      const member = await addMember(server, fields);
      members.push(member);
      return member;
    });
    for (const { socket } of members) socket.close();
  },

  async phone({ browser, server, complaints }, use) {
    await use((options) => openPhone({ browser, server, complaints }, options));
    await Promise.all(browser.contexts().map((context) => context.close()));
  },

  picturesFolder: [undefined, { option: true }],
  shoot: ({ picturesFolder }, use) =>
    use((page, name, shot) => shoot(page, name, shot, picturesFolder)),
});
