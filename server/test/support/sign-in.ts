// A browser without scripts or cookies, walking through the server's forms.
import { randomToken, sha256 } from '../../src/core/secrets';
import { restClient } from './members';
import type { TestServer } from './server';

const unescape = (text: string) =>
  text
    .replaceAll('&quot;', '"')
    .replaceAll('&#39;', "'")
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');

/** What a page's form sends: its hidden fields, and what was typed. */
export function fieldsOf(page: { body: string }, typed: object) {
  const hidden = [...page.body.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
  const fields = Object.fromEntries(hidden.map(([, name, value]) => [name, unescape(value)]));
  return new URLSearchParams({ ...fields, ...typed });
}

export function submit(server: TestServer, page: { body: string }, typed: object, action?: string) {
  return server.stranger.post(
    action ?? page.body.match(/ action="([^"]+)"/)[1],
    fieldsOf(page, typed),
  );
}

export const lastCode = (server: TestServer) => server.mails.at(-1).text.match(/\d{6}/)[0];

export async function openSignIn(server: TestServer, parameters = {}) {
  const verifier = randomToken();
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: 'hereabouts',
    redirect_uri: 'hereabouts://auth',
    code_challenge: sha256(verifier),
    code_challenge_method: 'S256',
    state: 'opaque',
    ...parameters,
  });
  return {
    verifier,
    query: String(query),
    page: await server.stranger.get(`/auth/authorize?${query}`),
  };
}

/** Goes as far as the redirect, and returns the fields for `/auth/token`. */
export async function authorize(server: TestServer, email: string, parameters = {}) {
  const { verifier, page } = await openSignIn(server, parameters);
  const codePage = await submit(server, page, { email });
  const redirect = await submit(server, codePage, { code: lastCode(server) });
  return {
    grant_type: 'authorization_code',
    client_id: 'hereabouts',
    redirect_uri: 'hereabouts://auth',
    code: new URL(redirect.headers.get('location')).searchParams.get('code'),
    code_verifier: verifier,
  };
}

export async function signIn(server: TestServer, email: string, parameters = {}) {
  const exchange = new URLSearchParams(await authorize(server, email, parameters));
  const token = (await server.stranger.post('/auth/token', exchange)).body.access_token;
  const client = restClient(server.url, token);
  return { ...client, url: server.url, token, id: (await client.get('/me')).body.id };
}
