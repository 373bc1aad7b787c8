// Checks the session before any route reads its request.
import type { Core } from '../../core/core';
import { requireAccess } from '../../core/http/access';
import type { Http } from '../../core/http/http';
import { bearerToken, identifyCaller } from './sessions';

export function guardRoutes(http: Http, core: Core): void {
  http.decorateRequest('caller');
  http.addHook('onRequest', async (request) => {
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    request.caller = await identifyCaller(core, bearerToken(request.headers.authorization));
    requireAccess(request.caller, access);
  });
}
