// Every route and socket event: a valid call to it, and what each kind of caller is answered.
import { sealArea } from '../../src/features/notifications/push-ids';
import { suspend } from '../../src/features/safety/suspensions';
import { testCard, uploadForm } from '../support/pictures';
import type { TestServer } from '../support/server';
import { authorize, fieldsOf, lastCode, openSignIn, submit } from '../support/sign-in';
import { area } from '../support/sockets';

/** "Another member" owns nothing that is called on: that all belongs to a neighbour. */
export const CALLERS = ['stranger', 'noProfile', 'anotherMember', 'suspended', 'moderator'];

const ANYONE = ['ok', 'ok', 'ok', 'ok', 'ok'];
const ANY_SESSION = ['unauthorized', 'ok', 'ok', 'ok', 'ok'];
const NOT_SUSPENDED = ['unauthorized', 'ok', 'ok', 'suspended', 'ok'];
const MEMBERS = ['unauthorized', 'profile_required', 'ok', 'suspended', 'ok'];
const MODERATORS = ['unauthorized', 'profile_required', 'forbidden', 'suspended', 'ok'];
const ownerOnly = (code: string) => ['unauthorized', 'profile_required', code, 'suspended', code];

const ROOM = 'u33d9k';
const PHOTO = await testCard(16, 16).jpeg().toBuffer();

/** `param` fills the route's one path parameter. */
export interface Call {
  param?: string;
  query?: string;
  body?: object;
}
type Row<Input> = [answers: string[], prepare?: () => Input | Promise<Input>];

export function accessTable(server: TestServer) {
  const draft = () => ({ ...area(ROOM), clientId: crypto.randomUUID(), text: 'Hello' });
  const address = () => `${crypto.randomUUID()}@example.org`;
  const neighbour = async () => (await server.member()).id;
  const message = async () => (await server.messaging.post(await neighbour(), draft())).id;

  const favorite = async () =>
    (await (await server.member()).post('/favorites', area(ROOM))).body.id;
  const push = async () => sealArea(server.core.settings.SECRET, await neighbour(), ROOM, 'a post');

  async function reportedMessage() {
    const id = await message();
    await (await server.member()).post(`/messages/${id}/reports`, { reason: 'spam' });
    return id;
  }

  async function postedImage() {
    const author = await server.member();
    const { imageUrl } = (await author.post('/images', uploadForm(PHOTO))).body;
    await server.messaging.post(author.id, { ...draft(), imageUrl });
    return imageUrl.split('/').at(-1);
  }

  async function suspension() {
    const { id, authSubject } = await server.member();
    await suspend(server.db, id, server.clock.now());
    const theirs = server.db.selectFrom('suspensions').where('authSubject', '=', authSubject);
    return (await theirs.select('id').executeTakeFirstOrThrow()).id;
  }

  /** The two posts of a flow that mails a code. */
  const codeForms = (path: string, open: () => Promise<{ body: string }>) => ({
    [`POST ${path}`]: [
      ANYONE,
      async () => ({ body: fieldsOf(await open(), { email: address() }) }),
    ],
    [`POST ${path}/code`]: [
      ANYONE,
      async () => {
        const codePage = await submit(server, await open(), { email: address() });
        return { body: fieldsOf(codePage, { code: lastCode(server) }) };
      },
    ],
  });

  const routes: Record<string, Row<Call>> = {
    'GET /health': [ANYONE],
    'GET /openapi.json': [ANYONE],
    'GET /terms': [ANYONE],
    'GET /privacy': [ANYONE],
    'GET /area/:geohash': [ANYONE, () => ({ param: ROOM })],
    'GET /delete-account': [ANYONE],
    ...codeForms('/delete-account', () => server.stranger.get('/delete-account')),
    'GET /auth/authorize': [ANYONE, async () => ({ query: (await openSignIn(server)).query })],
    ...codeForms('/auth/authorize', async () => (await openSignIn(server)).page),
    'POST /auth/token': [ANYONE, async () => ({ body: await authorize(server, address()) })],

    'POST /auth/sign-out': [ANY_SESSION],
    'GET /about': [ANY_SESSION],
    'GET /me': [ANY_SESSION],
    'PATCH /me': [NOT_SUSPENDED, () => ({ body: { bio: 'New here' } })],
    'DELETE /me': [ANY_SESSION],
    'DELETE /me/sessions': [ANY_SESSION],
    'GET /me/export': [ANY_SESSION],
    'GET /me/areas': [MEMBERS],
    'GET /me/messages': [MEMBERS],
    'DELETE /me/messages': [MEMBERS],
    'GET /users': [MEMBERS, async () => ({ query: `ids=${await neighbour()}` })],
    'GET /users/:id': [MEMBERS, async () => ({ param: await neighbour() })],

    'GET /areas/:geohash/messages': [MEMBERS, () => ({ param: ROOM })],
    'GET /areas/:geohash/changes': [MEMBERS, () => ({ param: ROOM, query: 'since=0' })],
    'DELETE /messages/:id': [ownerOnly('forbidden'), async () => ({ param: await message() })],
    'POST /images': [NOT_SUSPENDED, () => ({ body: uploadForm(PHOTO) })],
    'GET /images/:name': [
      ['unauthorized', 'not_found', 'ok', 'not_found', 'ok'],
      async () => ({ param: await postedImage() }),
    ],
    'GET /activity': [MEMBERS, () => ({ query: 'precision=6&parents=u33d9' })],
    'GET /weather': [MEMBERS, () => ({ query: `geohash=${ROOM}` })],

    'GET /favorites': [MEMBERS],
    'POST /favorites': [MEMBERS, () => ({ body: area(ROOM) })],
    'PATCH /favorites/:id': [
      ownerOnly('not_found'),
      async () => ({ param: await favorite(), body: { label: 'Mine' } }),
    ],
    // Someone else's counts as already gone.
    'DELETE /favorites/:id': [MEMBERS, async () => ({ param: await favorite() })],
    'POST /device-tokens': [MEMBERS, () => ({ body: { token: 'a-phone', platform: 'ios' } })],
    'GET /notifications/:id': [ownerOnly('not_found'), async () => ({ param: await push() })],

    'GET /blocks': [MEMBERS],
    'PUT /blocks/:userId': [MEMBERS, async () => ({ param: await neighbour() })],
    'DELETE /blocks/:userId': [MEMBERS, async () => ({ param: await neighbour() })],
    'POST /messages/:id/reports': [
      MEMBERS,
      async () => ({ param: await message(), body: { reason: 'spam' } }),
    ],
    'GET /moderation/reports': [MODERATORS],
    'POST /moderation/messages/:id/decisions': [
      MODERATORS,
      async () => ({ param: await reportedMessage(), body: { action: 'suspend' } }),
    ],
    'GET /moderation/suspensions': [MODERATORS],
    'DELETE /moderation/suspensions/:id': [MODERATORS, async () => ({ param: await suspension() })],
  };

  const events: Record<string, Row<object>> = {
    join: [MEMBERS, () => area(ROOM)],
    leave: [MEMBERS],
    away: [MEMBERS],
    'message:send': [MEMBERS, draft],
    vote: [MEMBERS, async () => ({ messageId: await message(), value: 1 })],
  };

  return { routes, events };
}
