// Signs a sample member in as a person would: the server's forms, and the code from the inbox.
import { APP_REDIRECT_URI, OAUTH_CLIENT_ID, Refusal } from '@hereabouts/common';
import type { Http } from '@hereabouts/server/core/http/http';
import { randomToken, sha256 } from '@hereabouts/server/core/secrets';
import type { Inbox } from './inbox';

const CLIENT = { client_id: OAUTH_CLIENT_ID, redirect_uri: APP_REDIRECT_URI };

export async function signInByMail(http: Http, inbox: Inbox, email: string): Promise<string> {
  async function submit(url: string, fields: Record<string, string>) {
    const reply = await http.inject({
      method: 'POST',
      url,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: String(new URLSearchParams({ ...CLIENT, ...fields })),
    });
    if (reply.statusCode >= 400) throw new Refusal('invalid_grant');
    return reply;
  }

  const verifier = randomToken();
  const challenge = { code_challenge: sha256(verifier), code_challenge_method: 'S256' };
  const codeForm = await submit('/auth/authorize', { ...challenge, email });
  const redirect = await submit('/auth/authorize/code', {
    ...challenge,
    ticket: /name="ticket" value="([^"]+)"/.exec(codeForm.body)?.[1] ?? '',
    sentTo: email,
    code: inbox.lastCodeFor(email) ?? '',
  });
  const grant = await submit('/auth/token', {
    grant_type: 'authorization_code',
    code: new URL(String(redirect.headers.location)).searchParams.get('code') ?? '',
    code_verifier: verifier,
  });
  return grant.json<{ access_token: string }>().access_token;
}
