import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { describe, expect, test } from 'vitest';
import { createHandlers } from '../../src/features/live/handlers';
import { suspend } from '../../src/features/safety/suspensions';
import { serverForFile } from '../support/server';
import { connect } from '../support/sockets';
import { accessTable, CALLERS, type Call } from './access-table';

// HEAD shares its GET's options, and OPTIONS is only the CORS preflight.
const added = [];
const noteRoutes = ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (!['HEAD', 'OPTIONS'].includes(method)) added.push({ fastify, route: `${method} ${url}` });
  });

const weather = async () => ({ tempC: 14, humidity: 60, windMs: 3 });
subscribe('fastify.initialization', noteRoutes);
const server = await serverForFile({ adapters: { weather } });
unsubscribe('fastify.initialization', noteRoutes);
const { routes, events } = accessTable(server);

async function become(kind: string) {
  if (kind === 'stranger') return { ...server.stranger, url: server.url };
  const member = await server.member(
    { noProfile: { username: null }, moderator: { moderator: true } }[kind],
  );
  if (kind === 'suspended') await suspend(server.db, member.id, server.clock.now());
  return member;
}

async function request(route: string, kind: string, alter = (call: Call) => call) {
  const [method, template] = route.split(' ');
  const { param, query = '', body } = alter((await routes[route][1]?.()) ?? {});
  const path = `${template.replace(/:\w+/, param)}?${query}`;
  const reply = await (await become(kind))[method.toLowerCase()](path, body);
  return reply.status < 400 ? 'ok' : (reply.body.error?.code ?? reply.status);
}

async function emit(event: string, kind: string, extra = {}) {
  const input = { ...(await events[event][1]?.()), ...extra };
  return connect(await become(kind)).then(
    async (device) => (await device.call(event, input)).error?.code ?? 'ok',
    (refused) => refused.data.code,
  );
}

async function expectAnswers(answers: string[], call: (kind: string) => Promise<string>) {
  for (const [index, kind] of CALLERS.entries())
    expect.soft(await call(kind), kind).toBe(answers[index]);
}

function withLatitude(body?: object) {
  if (!(body instanceof FormData)) return { ...body, latitude: 52.516 };
  body.append('latitude', '52.516');
  return body;
}

test('the table has every route and every socket event', () => {
  const served = added.filter(({ fastify }) => fastify === server.http).map(({ route }) => route);
  expect(Object.keys(routes).sort()).toEqual(served.sort());
  expect(Object.keys(events).sort()).toEqual(Object.keys(createHandlers(server.core, {})).sort());
});

describe('each kind of caller gets the answer in the table', () => {
  test.each(Object.entries(routes))('%s', (route, [answers]) =>
    expectAnswers(answers, (kind) => request(route, kind)),
  );
  test.each(Object.entries(events))('%s', (event, [answers]) =>
    expectAnswers(answers, (kind) => emit(event, kind)),
  );
});

// Public routes are exempt: OAuth has unknown parameters ignored, and shared links pick some up.
const guarded = Object.keys(routes).filter((route) => routes[route][0].includes('unauthorized'));

describe('an unknown field is refused', () => {
  test.each(guarded)('in the query of %s', async (route) => {
    const alter = (call: Call) => ({ ...call, query: `latitude=52.516&${call.query ?? ''}` });
    expect(await request(route, 'moderator', alter)).toBe('invalid_request');
  });

  test.each(guarded.filter((route) => !route.startsWith('GET')))(
    'in the body of %s',
    async (route) => {
      const alter = (call: Call) => ({ ...call, body: withLatitude(call.body) });
      expect(await request(route, 'moderator', alter)).toBe('invalid_request');
    },
  );

  test.each(Object.keys(events))('in the event %s', async (event) => {
    expect(await emit(event, 'moderator', { latitude: 52.516 })).toBe('invalid_request');
  });
});

test('OpenAPI describes every guarded route, from the schemas that check it', async () => {
  const { paths } = (await server.stranger.get('/openapi.json')).body;
  for (const route of guarded) {
    const [method, template] = route.split(' ');
    expect(paths[template.replace(/:(\w+)/, '{$1}')]?.[method.toLowerCase()], route).toMatchObject({
      summary: expect.any(String),
      security: [{ session: [] }],
    });
  }
  expect(paths['/me'].patch.requestBody.content['application/json'].schema).toMatchObject({
    properties: { bio: { maxLength: 160 } },
    additionalProperties: false,
  });
});
