// The HTTP server that features add their routes to.
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { Refusal, SECOND } from '@hereabouts/common';
import fastify from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Core } from '../core';
import { checkInput } from './input';
import { refuse, refuseWhileDraining, toHttpRefusal } from './refusals';

const BODY_BYTES = 16_384;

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
  checkInput(http);

  http.setNotFoundHandler((_request, reply) => refuse(reply, new Refusal('not_found')));
  http.setErrorHandler((failure, _request, reply) => refuse(reply, toHttpRefusal(failure, log)));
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
