// Starting and ending sessions.
import formbody from '@fastify/formbody';
import { accessTokenSchema, OAUTH_CLIENT_ID } from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { redeemGrant } from './grants';
import { endOtherSessions, endSession } from './sessions';

// Not strict: OAuth has a server ignore the parameters that it does not know.
const tokenRequest = z.object({
  grant_type: z.literal('authorization_code'),
  client_id: z.literal(OAUTH_CLIENT_ID),
  code: z.string(),
  code_verifier: z.string(),
  redirect_uri: z.string(),
});

export async function sessionRoutes(http: Http, core: Core): Promise<void> {
  await http.register(async (withForms: Http) => {
    await withForms.register(formbody);
    withForms.post(
      '/auth/token',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Trade an authorization code for a session token',
          consumes: ['application/x-www-form-urlencoded', 'application/json'],
          body: tokenRequest,
          response: { 200: accessTokenSchema },
        },
      },
      async ({ body }) => ({
        access_token: await redeemGrant(core, {
          code: body.code,
          codeVerifier: body.code_verifier,
          redirectUri: body.redirect_uri,
        }),
        token_type: 'Bearer' as const,
      }),
    );
  });

  http.post(
    '/auth/sign-out',
    {
      config: { access: 'session' },
      schema: { summary: 'End this session', response: { 204: z.undefined() } },
    },
    async ({ caller }, reply) => {
      await endSession(core, caller);
      return reply.status(204).send();
    },
  );

  http.delete(
    '/me/sessions',
    {
      config: { access: 'session' },
      schema: { summary: 'Sign out every other device', response: { 204: z.undefined() } },
    },
    async ({ caller }, reply) => {
      await endOtherSessions(core, caller);
      return reply.status(204).send();
    },
  );
}
