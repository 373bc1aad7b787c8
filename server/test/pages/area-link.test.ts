import { expect, test } from 'vitest';
import { serverForFile } from '../support/server';

const { stranger, logLines } = await serverForFile();

test('a shared link leads anyone on to the app, and its area is not logged', async () => {
  const { status, body } = await stranger.get('/area/U33D9K?utm_source=friend&ui_locales=de');

  expect(status).toBe(200);
  expect(body).toMatch(/href="hereabouts:\/\/area\/u33d9k"\s*>\s*In Hereabouts öffnen/);
  expect(logLines.join()).not.toMatch(/u33d9k/i);
});

test('a damaged link gets a page that says so', async () => {
  const { status, headers, body } = await stranger.get('/area/%3Cscript%3E');

  expect([status, headers.get('content-type')]).toEqual([400, 'text/html; charset=utf-8']);
  expect(body).not.toContain('<script>');
});
