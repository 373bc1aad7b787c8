import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { createSmtpMailer } from '../../src/core/mail';
import { serverForFile } from '../support/server';
import { openSignIn, submit } from '../support/sign-in';

const received = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    done(null, { user: `${username}:${password}` }),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('gone') ? new Error(`No mailbox ${address}`) : null),
  async onData(stream, { user, envelope }, done) {
    received.push({
      user,
      to: envelope.rcptTo.map(({ address }) => address),
      source: await text(stream),
    });
    done();
  },
});
const listener = smtp.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => smtp.close());

const mailer = createSmtpMailer(
  `smtp://postbox:p%40ss@127.0.0.1:${listener.address().port}`,
  'Hereabouts <codes@example.org>',
);
const server = await serverForFile({ adapters: { mailer } });

test('the code that arrives over SMTP signs in', async () => {
  const { page } = await openSignIn(server);
  const codePage = await submit(server, page, { email: ' Ana@Example.org ' });

  expect(received).toMatchObject([{ user: 'postbox:p@ss', to: ['ana@example.org'] }]);
  const [{ source }] = received;
  expect(source).toContain('From: Hereabouts <codes@example.org>');
  expect(source).toMatch(/text\/plain.+text\/html/s);

  const [, code] = source.match(/^Subject: (\d{6}) is your/m);
  expect((await submit(server, codePage, { code })).status).toBe(303);
});

test('a mail that is refused is explained, and its address stays out of the log', async () => {
  const { page } = await openSignIn(server);
  const reply = await submit(server, page, { email: 'gone@example.org' });

  expect(reply).toMatchObject({ status: 503, body: expect.stringContaining('We couldn’t send') });
  expect(server.logLines.join()).toContain('A code could not be mailed');
  expect(server.logLines.join()).not.toContain('gone@');
});

test('mails that are refused use up none of the address’s allowance', async () => {
  const { page } = await openSignIn(server);
  for (let tries = 0; tries < 9; tries++) {
    expect((await submit(server, page, { email: 'gone.again@example.org' })).status).toBe(503);
  }
});
