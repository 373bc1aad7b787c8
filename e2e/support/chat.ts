// The chat screen's parts, and a room's past.
import { randomUUID } from 'node:crypto';
import { areaOf, LIMITS } from '@hereabouts/common';
import { createMember } from '@hereabouts/server/test/support/members';
import type { Page } from '@playwright/test';
import { HOME } from './members';
import type { TestServer } from './server';

export const composer = (app: Page) => app.getByRole('textbox', { name: 'Message', exact: true });
export const sendButton = (app: Page) => app.getByRole('button', { name: 'Send', exact: true });
export const timeline = (app: Page) => app.getByTestId('timeline');

/** The row of the message with just this text. A reply that quotes it does not count. */
export const row = (app: Page, text: string) => app.getByRole('article', { name: `, ${text},` });

export async function say(app: Page, text: string) {
  await composer(app).fill(text);
  await sendButton(app).click();
}

export async function openActions(app: Page, text: string) {
  const sheet = app.getByRole('dialog', { name: 'Message actions' });
  await row(app, text).getByText(text, { exact: true }).hover();
  await app.mouse.down();
  await sheet.waitFor();
  await app.mouse.up();
  return sheet;
}

export async function chooseAction(app: Page, text: string, action: string) {
  const sheet = await openActions(app, text);
  await sheet.getByRole('button', { name: action }).click();
  await sheet.waitFor({ state: 'detached' });
}

/** Posts "Message <first>" and on, from as many members as the rate limit calls for. */
export async function fillRoom(
  server: TestServer,
  count: number,
  { first = 1, geohash = HOME, uneven = false } = {},
) {
  const posted = [];
  let author;
  for (let index = 0; index < count; index++) {
    if (index % LIMITS.messagesPerMinute === 0) author = await createMember(server, server.url);
    const draft = { ...areaOf(geohash), clientId: randomUUID(), text: `Message ${first + index}` };
    // Quotes make some rows taller than the list expects.
    if (uneven && index % 7 < 3) draft.replyToId = posted[0]?.id;
    posted.push(await server.app.messaging.post(author.id, draft));
  }
  return posted;
}
