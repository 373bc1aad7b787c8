import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { settleIn } from '../support/resident';
import { serverForFile } from '../support/server';

const server = await serverForFile();

/** Each column that points at a member, and the part of the export that shows it. */
const PARTS = {
  'blocks.blocked_id': null, // The blocker's secret.
  'blocks.blocker_id': 'blocks',
  'decisions.member_id': 'decisionsAboutYou',
  'decisions.moderator_id': 'decisionsByYou',
  'device_tokens.user_id': 'deviceTokens',
  'favorites.user_id': 'favorites',
  'images.uploader_id': 'unusedUploads',
  'last_areas.user_id': 'lastArea',
  'messages.author_id': 'messages',
  'reports.reporter_id': 'reports',
  'sessions.user_id': 'sessions',
  'votes.user_id': 'votes',
};

test('the export has a part for every column that points at a member', async () => {
  const { rows } = await sql<{ name: string }>`
    select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'users'::regclass
  `.execute(server.db);
  expect(rows.map(({ name }) => name).sort()).toEqual(Object.keys(PARTS));

  const { body } = await (await server.member()).get('/me/export');
  expect(Object.keys(body)).toEqual(expect.arrayContaining(Object.values(PARTS).filter(Boolean)));
});

test('the export holds what the member did, and none of what others did', async () => {
  const ana = await settleIn(server, 'ana');
  const { geohash } = ana.post;
  const { body, bytes } = await ana.get('/me/export');

  expect(body).toMatchObject({
    account: { id: ana.id, username: 'ana_next_door', photoUrl: expect.any(String) },
    blocks: [{ blockedId: ana.moderator.id }],
    favorites: [{ geohash, label: 'Home of ana' }],
    lastArea: geohash,
    votes: [{ messageId: ana.likedReply.id, geohash, value: 1 }],
    reports: [{ messageId: ana.likedReply.id, geohash, reason: 'other' }],
    decisionsAboutYou: [{ messageId: ana.post.id, action: 'restore' }],
    decisionsByYou: [],
    unusedUploads: [{ url: expect.any(String) }],
    sessions: [{ lastUsedAt: server.clock.now().toISOString() }],
    deviceTokens: [{ token: 'phone-of-ana', platform: 'ios' }],
  });
  expect(body.messages.map(({ text }) => text).sort()).toEqual(['Hello', 'Words of ana']);
  expect(bytes.toString()).not.toContain(ana.likedReply.text);
});
