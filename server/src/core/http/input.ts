// A route takes what its schemas list and nothing else, so a position cannot be smuggled in.
import { parseOrRefuse } from '@hereabouts/common';
import type { FastifyInstance } from 'fastify';
import { z, type ZodType } from 'zod';

const noFields = z.strictObject({});

export function checkInput(http: FastifyInstance): void {
  http.setValidatorCompiler<ZodType>(({ schema }) => (input) => ({
    value: parseOrRefuse(schema, input),
  }));

  // An API route that declares no query takes none.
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
}
