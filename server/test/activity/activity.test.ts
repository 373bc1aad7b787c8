import { DAY, HOUR } from '@hereabouts/common';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { foldActivity, readActivity } from '../../src/features/activity/rollup';
import { hideMessages, restoreMessages, reviseRoom } from '../../src/features/messages/revising';
import { serverForFile } from '../support/server';
import { postAs } from '../support/sockets';

const server = await serverForFile();
const { core, db, clock } = server;
const member = await server.member();

async function startAfresh() {
  await sql`truncate messages, activity_steps, activity_totals cascade`.execute(db);
}
beforeEach(startAfresh);

async function counts(query: string) {
  const { body } = await member.get(`/activity?${query}`);
  return Object.fromEntries(body.cells.map(({ geohash, count }) => [geohash, count]));
}

let lastSeq = 1_000_000;
function insertMessage(into, geohash: string, createdAt = clock.now()) {
  const seq = ++lastSeq;
  return into
    .insertInto('messages')
    .values({ geohash, seq, revision: seq, text: 'Hello', createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
}

async function rowsKept() {
  const { rows } = await sql`
    select (select count(*) from activity_steps) as steps,
      (select count(*) from activity_totals) as totals
  `.execute(db);
  return rows[0];
}

test('each child of a parent counts the rooms of one range inside it', async () => {
  for (const room of ['u33d9k', 'u33d9k', 'u33d9m', 'u33db0', 'dr5reg', 'u33d9', 'u33']) {
    await postAs(member, room);
  }

  expect(await counts('precision=6&parents=u33d9')).toEqual({ u33d9k: 2, u33d9m: 1 });
  expect(await counts('precision=6&parents=U33D,u33d,dr5r')).toEqual({
    u33d9: 3,
    u33db: 1,
    dr5re: 1,
  });
  expect(await counts('precision=6')).toEqual({ u: 4, d: 1 });
  expect(await counts('precision=5&parents=u33d')).toEqual({ u33d9: 1 });
  expect(await counts('precision=4&parents=')).toEqual({});
});

test('hiding, restoring and deleting show at once', async () => {
  const author = await server.member();
  const { id, geohash } = await postAs(author, 'u33d9k');
  await postAs(author, geohash);
  await foldActivity(core);

  await reviseRoom(core, geohash, (room) => hideMessages(room, [id]));
  expect(await counts('precision=6')).toEqual({ u: 1 });
  await reviseRoom(core, geohash, (room) => restoreMessages(room, [id]));
  expect(await counts('precision=6')).toEqual({ u: 2 });
  await author.delete(`/messages/${id}`);
  expect(await counts('precision=6')).toEqual({ u: 1 });
});

test('a message counts for exactly 24 hours, and then leaves nothing behind', async () => {
  await insertMessage(db, 'u33d9k');
  clock.advance(DAY - 1);
  expect(await counts('precision=6')).toEqual({ u: 1 });
  await expect.poll(rowsKept).toEqual({ steps: 1, totals: 6 });

  clock.advance(1);
  expect(await counts('precision=6')).toEqual({});
  clock.advance(HOUR);
  await expect.poll(rowsKept).toEqual({ steps: 0, totals: 0 });
});

test('an open write holds up neither the room next door nor the fold, and is not missed', async () => {
  await db.transaction().execute(async (slowWriter) => {
    await insertMessage(slowWriter, 'u33d9k');
    await insertMessage(db, 'u33d9m');
    await foldActivity(core);
    expect(await counts('precision=6')).toEqual({ u: 1 });
  });
  await Promise.all([foldActivity(core), foldActivity(core), foldActivity(core)]);
  expect(await counts('precision=6')).toEqual({ u: 2 });
});

test('after any history, the rollup equals a count of the messages themselves', async () => {
  const event = fc.oneof(
    fc.record({ post: fc.constantFrom('u33d9k', 'u33d9m', 'u33db0', 'u33d9'), age: fc.nat(30) }),
    fc.record({ status: fc.constantFrom('visible', 'hidden', 'deleted'), nth: fc.nat(3) }),
    fc.record({ erase: fc.constant(true), nth: fc.nat(3) }),
    fc.record({ hours: fc.nat(12), fold: fc.boolean() }),
  );

  async function play(events) {
    let now = clock.now().getTime();
    const at = { db, clock: { now: () => new Date(now) } };
    const ids = [];
    for (const { post, age, status, erase, nth, hours = 0, fold } of events) {
      const id = ids[nth] ?? null;
      now += hours * HOUR;
      if (post) ids.push((await insertMessage(db, post, new Date(now - age * HOUR))).id);
      if (status) await db.updateTable('messages').set({ status }).where('id', '=', id).execute();
      if (erase) await db.deleteFrom('messages').where('id', '=', id).execute();
      if (fold) await foldActivity(at);

      const { rows } = await sql`
        select left(geohash, 5) as geohash, count(*) from messages
        where status = 'visible' and "precision" = 6 and created_at > ${new Date(now - DAY)}
        group by 1 order by 1
      `.execute(db);
      expect(await readActivity(at, { precision: 6, parents: ['u33d'] })).toEqual({ cells: rows });
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(event, { minLength: 20 }), play).beforeEach(startAfresh),
    { seed: 24, numRuns: 6 },
  );
});

test.each([
  ['precision=6&n=52.6&s=52.5&e=13.5&w=13.3', 'invalid_request'],
  [`precision=6&parents=${Array(33).fill('u')}`, 'invalid_request'],
  ['precision=6&parents=u&parents=v', 'invalid_request'],
  ['precision=4&parents=u33d', 'invalid_area'],
  ['precision=7&parents=u33d9k', 'invalid_area'],
  ['precision=6&parents=u33a', 'invalid_area'],
  ['precision=6&parents=u33,', 'invalid_area'],
  ['parents=u33', 'invalid_area'],
])('?%s is refused', async (query, code) => {
  const { status, body } = await member.get(`/activity?${query}`);
  expect([status, body.error.code]).toEqual([400, code]);
});
