import { areaOf, encodeGeohash, HOUR, Refusal, SECOND } from '@hereabouts/common';
import { QueryClient } from '@tanstack/react-query';
import { createChat } from '../../../src/features/chat/sync/chat';
import { createApi } from '../../../src/services/api';
import { memoryRest } from '../../support/memoryRest';
import { memoryRooms } from '../../support/memoryRooms';
import { memorySocket } from '../../support/memorySocket';
import { aMessage, JONAS, MARTA, quoteOf } from '../../support/messages';

const [HOME, CITY] = [areaOf('u33d9k'), areaOf('u33d')];
const PHOTO = { file: 'one.jpg', width: 1600, height: 1200, covers: [], alt: '' };
const HISTORY = 'GET /areas/:geohash/messages';
const pass = (ms = 3 * SECOND) => jest.advanceTimersByTimeAsync(ms);
const never = () => new Promise(() => {});

afterEach(() => jest.clearAllTimers());

function start(disk = new Map()) {
  const [socket, rest] = [memorySocket(), memoryRest({})];
  const server = memoryRooms({ socket, rest }, { id: 'me', username: 'river_fox' });
  const photos = { upload: jest.fn(async () => ({ imageUrl: '/images/a' })), discard: jest.fn() };
  const storage = {
    keys: () => [...disk.keys()],
    getItem: (key) => disk.get(key) ?? null,
    setItem: jest.fn((key, value) => void disk.set(key, value)),
    removeItem: (key) => void disk.delete(key),
  };
  const session = {
    api: createApi('http://127.0.0.1', ''),
    realtime: socket.realtime,
    queries: new QueryClient(),
    storage,
  };
  const chat = createChat(session, { photos, onVoteRefused: jest.fn() });
  socket.realtime.connect();

  return {
    ...{ chat, socket, rest, server, photos, disk, storage },
    log: (area = HOME) => chat.rooms.read(area.geohash),
    unsent: () => chat.outbox.store.getState().unsent,
    send: (fields) =>
      chat.outbox.send({ clientId: 'mine', area: HOME, text: 'Hello', replyTo: null, ...fields }),
    postMany: (count: number, fields = {}) =>
      Array.from({ length: count }, () => server.post(fields)),
    open(area = HOME) {
      chat.openRoom.close();
      chat.openRoom.look(area);
      return pass();
    },
  };
}

describe('a room', () => {
  test('shows a new name on earlier messages as soon as its owner posts', async () => {
    const { server, open, log } = start();
    server.post({ author: JONAS });
    await open();

    server.post({ author: { ...JONAS, username: 'jonas_moved' } });
    await pass();
    expect(log().messages.map(({ author }) => author.username)).toEqual([
      'jonas_moved',
      'jonas_moved',
    ]);
  });

  test('stays readable after an unblock, until it can be read again in full', async () => {
    const { chat, socket, server, open, log } = start();
    const authors = () => log().messages.map(({ authorId }) => authorId);
    chat.setBlocked(new Set([JONAS.id]));
    for (const author of [JONAS, MARTA]) server.post({ author });
    await open();

    socket.setReachable(false);
    chat.setBlocked(new Set());
    await pass();
    expect(authors()).toEqual([MARTA.id]);

    socket.setReachable(true);
    await pass();
    expect(authors()).toEqual([JONAS.id, MARTA.id]);
  });

  test('keeps a deletion that overtakes the older page it belongs to', async () => {
    const { chat, rest, server, open, log, postMany } = start();
    const [oldest] = postMany(60);
    await open();
    const answer = rest.routes[HISTORY];
    rest.routes[HISTORY] = (request) => {
      const page = answer(request);
      server.revise(oldest.id, { status: 'deleted' });
      return page;
    };
    await chat.openRoom.loadOlder();
    await pass();
    expect(log().messages[0]).toMatchObject({ id: oldest.id, status: 'deleted' });
  });

  test('moves its cursor for neither an update nor an answer, which may be ahead of a post', async () => {
    const { socket, open, log, send, postMany } = start();
    const [first] = postMany(1);
    await open();
    socket.emit('message:update', { ...first, revision: 3 });
    socket.handlers['message:send'].mockResolvedValue({ message: aMessage({ seq: 4 }) });
    send();
    await pass();
    expect(log()).toMatchObject({ cursor: 1, messages: [{ revision: 3 }, { revision: 4 }] });
  });

  test('is replaced when it is too far behind, and all rooms are in a new epoch', async () => {
    const { server, rest, open, log, postMany } = start();
    postMany(1);
    await open();
    await open(CITY);
    postMany(70);
    rest.routes['GET /areas/:geohash/changes'] = { reset: true };
    await open();
    expect(log()).toMatchObject({ floor: 22, messages: { length: 50 } });
    expect(log(CITY)).not.toBeNull();

    server.epoch = 'restored';
    await open();
    expect([log().messages.length, log(CITY)]).toEqual([50, null]);
  });

  test('is tried again after a failure, but not joined behind the back of a member who left', async () => {
    const { chat, socket, rest, open } = start();
    delete rest.routes[HISTORY];
    await open();
    expect(socket.handlers.join.mock.calls.length).toBeGreaterThan(1);
    socket.handlers.join.mockClear();
    chat.openRoom.lookAway();
    await pass(HOUR);
    expect(socket.handlers.join).not.toHaveBeenCalled();
  });

  test('takes on today’s names when it is opened again', async () => {
    const { server, rest, open, log } = start();
    server.post({ author: JONAS, replyTo: quoteOf(server.post()) });
    await open();
    const renamed = { ...MARTA, username: 'marta_new' };
    rest.routes['GET /users'] = { users: [renamed, JONAS] };
    await open();
    expect(log().messages).toMatchObject([
      { author: renamed },
      { author: JONAS, replyTo: { author: renamed } },
    ]);
  });

  test('stays bounded in a crowd, in memory and in writes, wherever the reader is', async () => {
    const { chat, storage, open, log, postMany } = start();
    async function crowd() {
      for (let tick = 0; tick < 100; tick++) await (postMany(10), pass(100));
      await pass();
    }
    await open();
    await crowd();
    expect(log().messages.length).toBeLessThanOrEqual(400);
    expect(storage.setItem.mock.calls.filter(([key]) => key === 'room/u33d9k').length).toBeLessThan(
      10,
    );

    chat.openRoom.placeReader(1000);
    const { floor } = log();
    await crowd();
    chat.openRoom.revisit();
    await pass();
    expect(log()).toMatchObject({ floor, ceiling: 1499 });

    chat.openRoom.placeReader(null);
    await pass();
    expect(log().messages.at(-1).seq).toBe(2000);
  });

  test('shows a typist a lone message at once, and a crowd when they pause', async () => {
    const { chat, open, log, postMany } = start();
    async function typeInCrowd(keys: number) {
      for (let key = 0; key < keys; key++)
        await (chat.openRoom.noteTyping(), postMany(5), pass(200));
    }
    await open();
    await typeInCrowd(20);
    expect(log().messages).toHaveLength(1);
    await pass(500);
    expect(log().messages).toHaveLength(100);

    await typeInCrowd(51);
    expect(log().messages.length).toBeGreaterThan(300);
  });

  test('loses a blocked author everywhere at once, and gets them back', async () => {
    const { chat, server, disk, open, log } = start();
    for (const area of [CITY, HOME]) {
      const rude = server.post({ geohash: area.geohash, text: 'Rude' });
      server.post({ geohash: area.geohash, author: JONAS, replyTo: quoteOf(rude) });
      await open(area);
    }
    chat.setBlocked(new Set([MARTA.id]));
    expect([...disk.values()].join()).not.toMatch(/Rude|marta/);
    server.post({ text: 'Rude again' });
    await pass();
    expect(log().messages).toMatchObject([{ author: JONAS, replyTo: { status: 'blocked' } }]);

    chat.setBlocked(new Set());
    await pass();
    expect(log().messages).toMatchObject([
      { text: 'Rude' },
      { replyTo: { text: 'Rude' } },
      { text: 'Rude again' },
    ]);
    await open(CITY);
    expect(log(CITY).messages).toMatchObject([
      { authorId: MARTA.id },
      { replyTo: { status: 'visible' } },
    ]);
  });
});

describe('what is saved', () => {
  test('is bounded, with the rooms opened longest ago dropped first', async () => {
    const { disk, open, postMany } = start();
    const areas = Array.from({ length: 12 }, (_, index) => areaOf(encodeGeohash(index, 0)));
    for (const area of areas) {
      await open(area);
      postMany(150, { geohash: area.geohash, text: 'x'.repeat(1000) });
    }
    await pass();
    expect([...disk.values()].join().length).toBeLessThan(1_001_000);
    const { log } = start(disk);
    expect([log(areas[0]), log(areas[11]).messages.length]).toEqual([null, 100]);
  });

  test('is dropped when it is of another version', async () => {
    const { disk, open } = start();
    await open();
    disk.set('rooms', JSON.stringify({ ...JSON.parse(disk.get('rooms')), version: 0 }));
    expect(start(disk).log()).toBeNull();
    expect(disk.has('room/u33d9k')).toBe(false);
  });
});

describe('the outbox', () => {
  test.each([
    ['at once', 0, 1],
    ['only when asked, once it is old', HOUR, 0],
  ])('sends after a restart %s', async (_, age, sentUnasked) => {
    const before = start();
    before.socket.handlers['message:send'].mockImplementation(never);
    before.send();
    await pass(age);

    const { chat, server, open, unsent } = start(before.disk);
    await open(CITY);
    expect(server.messages()).toHaveLength(sentUnasked);
    chat.outbox.retry('mine');
    await pass();
    expect(server.messages()).toMatchObject([{ geohash: HOME.geohash, text: 'Hello' }]);
    expect(unsent()).toEqual([]);
  });

  test('uploads a photo once however often it is retried, and again when that upload has expired', async () => {
    const { chat, socket, server, photos, send, unsent } = start();
    socket.handlers['message:send']
      .mockRejectedValueOnce(new Refusal('rate_limited'))
      .mockRejectedValueOnce(new Refusal('rate_limited'))
      .mockRejectedValueOnce(new Refusal('image_unavailable'));
    send({ photo: PHOTO });
    await pass();
    chat.outbox.retry('mine');
    await pass();
    expect([unsent()[0].failure, photos.upload.mock.calls.length]).toEqual(['rate_limited', 1]);

    photos.upload.mockResolvedValue({ imageUrl: '/images/b' });
    chat.outbox.retry('mine');
    chat.outbox.retry('mine');
    await pass();
    expect(server.messages()).toMatchObject([{ imageUrl: '/images/b' }]);
    expect(photos.upload).toHaveBeenCalledTimes(2);
    expect(photos.discard.mock.calls).toEqual([[PHOTO]]);
  });

  test('lets text pass a slow upload, and posts nothing of one that is cancelled', async () => {
    const { chat, server, photos, send } = start();
    photos.upload.mockImplementation((_, { onProgress }) => {
      onProgress(0.4);
      return new Promise((resolve) => setTimeout(resolve, HOUR, { imageUrl: '/images/a' }));
    });
    send({ photo: PHOTO });
    send({ clientId: 'next', text: 'Words' });
    await pass();
    expect(chat.outbox.progress.getState().mine).toBe(0.4);

    chat.outbox.discard('mine');
    await pass(HOUR);
    expect(photos.upload.mock.calls[0][1].signal.aborted).toBe(true);
    expect(photos.discard).toHaveBeenCalledWith(PHOTO);
    expect(server.messages()).toMatchObject([{ text: 'Words' }]);
  });
});
