// A ceiling on all of a member's requests together. Costly routes have lower ones of their own.
import { MINUTE } from '@hereabouts/common';
import type { Core } from '../core';
import type { Http } from './http';

export function limitRequests(http: Http, { rateLimit }: Core): void {
  const limit = rateLimit({ name: 'requests', uses: 1200, windowMs: MINUTE });
  http.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.access === 'public' || request.is404) return;
    await limit(request.caller.userId);
  });
}
