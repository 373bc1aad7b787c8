// The HTTP server that features add their routes to.
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { parseOrRefuse, Refusal, SECOND } from '@hereabouts/common';
import fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z, type ZodType } from 'zod';
import type { Core } from '../core';
import { toRefusal } from '../errors';

const BODY_BYTES = 16_384;
const noFields = z.strictObject({});

export type Http = Awaited<ReturnType<typeof createHttp>>['http'];

export async function createHttp({ settings, log, metrics }: Core, corsOrigins: string[]) {
  const http = fastify({
    bodyLimit: BODY_BYTES,
    return503OnClosing: false,
    trustProxy: settings.TRUST_PROXY ?? false,
    // Fastify's own reply to a malformed path repeats the path.
    frameworkErrors: (_error, _request, reply) => refuse(reply, new Refusal('invalid_request')),
  }).withTypeProvider<ZodTypeProvider>();

  http.setSerializerCompiler(serializerCompiler);
  http.setValidatorCompiler<ZodType>(({ schema }) => (input) => ({
    value: parseOrRefuse(schema, input),
  }));
  // An API route that declares no query takes none, so a position cannot be smuggled in.
  http.addHook('onRoute', (route) => {
    if (route.config?.access === 'public' || route.method === 'OPTIONS') return;
    route.schema = { querystring: noFields, ...route.schema };
  });
  // Likewise with a body.
  http.addHook('preValidation', (request, _reply, done) => {
    if (!request.routeOptions.schema?.body && !request.is404) {
      parseOrRefuse(noFields, request.body ?? {});
    }
    done();
  });
  // Clients name a content type even when they send nothing, which Fastify would refuse.
  http.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const sendsNothing = !headers['transfer-encoding'] && !Number(headers['content-length']);
    if (sendsNothing) delete headers['content-type'];
    done();
  });

  http.setNotFoundHandler((_request, reply) => refuse(reply, new Refusal('not_found')));
  http.setErrorHandler((failure, _request, reply) =>
    refuse(reply, malformedRequest(failure) ?? toRefusal(failure, log)),
  );
  http.addHook('onResponse', (request, reply, done) => {
    // The route's template: the address itself would hold an area.
    const route = request.routeOptions.url;
    const labels = { method: request.method, route, status: reply.statusCode };
    log.info({ ...labels, ms: Math.round(reply.elapsedTime) }, 'Request');
    metrics.requests.observe(labels, reply.elapsedTime / SECOND);
    done();
  });

  // An opener policy would cut a browser's sign-in window off from the app that opened it.
  await http.register(helmet, { crossOriginOpenerPolicy: false });
  await http.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 600,
  });
  // Phones keep an HTTP cache on disk that sign-out cannot wipe.
  http.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  refuseWhileDraining(http);

  // Wrapped, because awaiting a Fastify instance unwraps it to a plainer type.
  return { http };
}

// Fastify's own refusal has another shape than ours.
function refuseWhileDraining(http: FastifyInstance): void {
  let draining = false;
  http.addHook('preClose', (done) => {
    draining = true;
    // A connection that is answering now would otherwise idle for over a minute afterwards.
    http.server.keepAliveTimeout = 1;
    done();
  });
  http.addHook('onRequest', (_request, _reply, done) =>
    done(draining ? new Refusal('unavailable') : undefined),
  );
}

function refuse(reply: FastifyReply, refusal: Refusal): void {
  void reply
    .status(refusal.status)
    .type('application/json')
    .send(JSON.stringify({ error: refusal.toWire() }));
}

/** What Fastify and its plugins refuse before a route runs. */
export function malformedRequest(failure: unknown): Refusal | undefined {
  if (failure instanceof Refusal || !(failure instanceof Error && 'statusCode' in failure)) return;
  if (failure.statusCode === 413) return new Refusal('payload_too_large');
  if (Number(failure.statusCode) < 500) return new Refusal('invalid_request');
}
