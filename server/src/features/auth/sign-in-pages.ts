// OAuth's authorization endpoint: the code flow with PKCE, ending at an exactly listed address.
import { OAUTH_CLIENT_ID, parseOrRefuse } from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import type { Mailer } from '../../core/mail';
import { codeFlowRoutes } from './code-flow';
import { issueGrant } from './grants';

export function signInPages(
  pages: Http,
  core: Core,
  { mailer, redirectUris }: { mailer: Mailer; redirectUris: string[] },
): void {
  // Not strict: OAuth has a server ignore the parameters that it does not know.
  const authorizationRequest = z.object({
    response_type: z.literal('code').default('code'),
    client_id: z.literal(OAUTH_CLIENT_ID),
    redirect_uri: z.string().refine((uri) => redirectUris.includes(uri)),
    code_challenge: z.base64url().length(43),
    code_challenge_method: z.literal('S256'),
    state: z.string().max(1024).default(''),
  });

  codeFlowRoutes(pages, core, mailer, {
    purpose: 'signIn',
    path: '/auth/authorize',
    carry: (fields) => parseOrRefuse(authorizationRequest, fields),
    async finish(reply, { authSubject, language, carried }) {
      const code = await issueGrant(core, {
        authSubject,
        language,
        redirectUri: carried.redirect_uri,
        codeChallenge: carried.code_challenge,
      });
      const back = new URL(carried.redirect_uri);
      back.searchParams.set('code', code);
      if (carried.state) back.searchParams.set('state', carried.state);
      return reply.redirect(back.href, 303);
    },
  });
}
