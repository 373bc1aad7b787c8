// Every failure over HTTP becomes a refusal, in one shape.
import { Refusal } from '@hereabouts/common';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { toRefusal } from '../errors';
import type { Log } from '../logging';

export function refuse(reply: FastifyReply, refusal: Refusal): void {
  void reply
    .status(refusal.status)
    .type('application/json')
    .send(JSON.stringify({ error: refusal.toWire() }));
}

/** Also knows what Fastify and its plugins refuse before a route runs. */
export function toHttpRefusal(failure: unknown, log: Log): Refusal {
  const status = failure instanceof Error && 'statusCode' in failure && Number(failure.statusCode);
  if (status === 413) return new Refusal('payload_too_large');
  return status && status < 500 ? new Refusal('invalid_request') : toRefusal(failure, log);
}

// Fastify's own refusal has another shape than ours.
export function refuseWhileDraining(http: FastifyInstance): void {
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
