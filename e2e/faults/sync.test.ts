// The seed fixes what is done and which faults strike. The timing is the computer's own.
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';
import { areaOf } from '@hereabouts/common';
import { eraseMessage } from '@hereabouts/mobile/src/services/messages';
import { systemClock } from '@hereabouts/server/core/clock';
import { connect } from '@hereabouts/server/core/database/connect';
import { createLog } from '@hereabouts/server/core/logging';
import { createMember } from '@hereabouts/server/test/support/members';
import { createScratchDatabase } from '@hereabouts/server/tools/local-postgres';
import { freePort, startServerProcess } from '@hereabouts/server/tools/server-process';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startDevice } from './device';
import { startProxy } from './proxy';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const ROOMS = ['u33d9k', 'u33d'];
const ROUNDS = 6;
const CHANGES_A_ROUND = 200;
const SERVER = ['--import', 'tsx', `${import.meta.dirname}/hurried-server.ts`];

function seeded(seed: number) {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}
const random = seeded(SEED);
const oneOf = (items) => items[Math.floor(random() * items.length)];

/** Four members, of whom the first has two phones, each phone behind a proxy of its own. */
async function setUp() {
  const database = await createScratchDatabase();
  const { db } = connect(database.url, createLog());
  const settings = { DATABASE_URL: database.url, PORT: await freePort(), DATA_FOLDER: tmpdir() };
  let server = await startServerProcess(SERVER, settings);

  const newMember = () => createMember({ db, clock: systemClock }, server.url);
  const members = await Promise.all(Array.from({ length: 4 }, newMember));
  const phones = await Promise.all(
    [await members[0].anotherDevice(), ...members].map(async ({ id, token }, index) => {
      const proxy = await startProxy(Number(settings.PORT), seeded(SEED * 100 + index));
      const device = await startDevice(proxy.url, token, ROOMS[0]);
      return Object.assign(device, { userId: id, proxy, written: [], lastVotes: new Map() });
    }),
  );

  onTestFinished(async () => {
    phones.forEach((phone) => (phone.kill(), phone.proxy.close()));
    await server.stop('SIGKILL');
    await db.destroy();
    await database.drop();
  });
  return {
    db,
    phones,
    killServer: () => server.stop('SIGKILL'),
    startServer: async () => void (server = await startServerProcess(SERVER, settings)),
  };
}

/** Does one thing at random, and tells whether that was a send, a vote or a delete. */
async function act(phone, erased: Map<string, string>): Promise<boolean> {
  const { outbox, votes, openRoom } = phone.chat;
  const shown = (phone.log()?.messages ?? []).filter(({ status }) => status === 'visible');
  const message = oneOf(random() < 0.5 ? shown.slice(-5) : shown);
  const [dice, coin] = [random(), random() < 0.5];

  if (dice < 0.1) {
    if (dice < 0.03) phone.proxy.cut();
    else if (dice < 0.07) openRoom.loadOlder().catch(() => {});
    else if (dice < 0.09) phone.open(ROOMS[Number(coin)]);
    else await (phone.kill(), phone.launch());
    return false;
  }
  if (message && message.authorId !== phone.userId && dice < 0.65) {
    votes.tap(message, coin ? 1 : -1);
    phone.lastVotes.set(message.id, votes.store.getState()[message.id].myVote);
  } else if (message?.authorId === phone.userId && dice < 0.4) {
    erased.set(message.id, message.text);
    eraseMessage(phone.api, message.id).catch(() => {});
  } else {
    const text = randomUUID();
    const replyTo = coin && message ? { id: message.id, seq: message.seq } : null;
    phone.written.push({ room: phone.room, text });
    outbox.send({ clientId: randomUUID(), area: areaOf(phone.room), text, replyTo });
  }
  return true;
}

const unanswered = ({ chat }) => [
  ...chat.outbox.store.getState().unsent,
  ...Object.keys(chat.votes.store.getState()),
];

const onScreen = (phone) =>
  phone
    .log()
    ?.messages.map(({ id, seq, status, text, likeCount, dislikeCount, myVote, replyTo }) => ({
      ...{ id, seq, status, text, likeCount, dislikeCount },
      myVote: (status === 'visible' && myVote) || null,
      quoted: replyTo?.text ?? null,
    }));

const inDatabase = (db, room: string, userId: string, floor = 0) =>
  db
    .selectFrom('messages as m')
    .leftJoin('messages as original', 'original.id', 'm.replyToId')
    .leftJoin('votes', (on) =>
      on.onRef('votes.messageId', '=', 'm.id').on('votes.userId', '=', userId),
    )
    .select(['m.id', 'm.seq', 'm.status', 'm.text', 'm.likeCount', 'm.dislikeCount'])
    .select(['votes.value as myVote', 'original.text as quoted'])
    .where('m.geohash', '=', room)
    .where('m.seq', '>=', floor)
    .orderBy('m.seq')
    .execute();

async function expectInStep(db, phone) {
  await vi.waitFor(async () => {
    const truth = await inDatabase(db, phone.room, phone.userId, phone.log()?.floor ?? 0);
    expect(onScreen(phone)).toEqual(truth);
  }, 30_000);
}

test(`through cuts, lost answers and crashes, every phone ends equal to the database (seed ${SEED})`, async () => {
  const { db, phones, killServer, startServer } = await setUp();
  const erased = new Map<string, string>();

  for (let round = 1; round <= ROUNDS; round++) {
    for (let changes = 0; changes < CHANGES_A_ROUND;) {
      const phone = oneOf(phones);
      // As on a return to the foreground, which spares the test most of the backoff.
      if (random() < 0.2) phone.realtime.connect();
      if (!(await act(phone, erased))) continue;
      changes++;
      if (round % 2 === 0 && changes === 100) await killServer();
      if (round % 2 === 0 && changes === 110) await startServer();
      await pause(random() * 14);
    }

    // A last cut ends the wait for answers that were lost.
    for (const { proxy } of phones) {
      proxy.faults.active = false;
      proxy.cut();
    }
    await pause(50);
    for (const phone of phones) phone.realtime.connect();
    await expect.poll(() => phones.flatMap(unanswered)).toEqual([]);
    await Promise.all(phones.map((phone) => expectInStep(db, phone)));
    for (const { proxy } of phones) proxy.faults.active = round < ROUNDS;
  }

  for (const room of ROOMS) {
    for (const [index, phone] of phones.entries()) {
      phone.open(room);
      phone.chat.openRoom.placeReader(Infinity);
      do await phone.chat.openRoom.loadOlder();
      while (phone.log().floor);
      const truth = await inDatabase(db, room, phone.userId);
      expect(onScreen(phone)).toEqual(truth);

      // What it wrote is there once, in the room it was written in, and in the order written.
      const texts = truth.map(({ id, text }) => text ?? erased.get(id));
      const own = texts.filter((text) => phone.written.some((written) => written.text === text));
      expect(own).toEqual(phone.written.filter((one) => one.room === room).map(({ text }) => text));

      const onlyPhone = index > 1;
      for (const { id, status, myVote } of onlyPhone ? truth : []) {
        if (status === 'visible') expect(myVote).toBe(phone.lastVotes.get(id) || null);
      }
    }
  }

  const struck = (fault) => phones.reduce((sum, { proxy }) => sum + proxy.faults[fault], 0);
  expect(
    Math.min(struck('cuts'), struck('lostAcknowledgements'), struck('lostReplies'), erased.size),
  ).toBeGreaterThan(5);
});
