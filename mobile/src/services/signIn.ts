// The OAuth code flow with PKCE, through the server's own pages.
import { OAUTH_CLIENT_ID, Refusal } from '@hereabouts/common';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import type { Adapters } from './adapters';
import { createApi } from './api';

/** Resolves to a session token, or to null when the member closed the pages. */
export async function requestToken(
  { serverUrl, redirectUri }: Adapters,
  language: string,
): Promise<string | null> {
  const client = { clientId: OAUTH_CLIENT_ID, redirectUri };
  const request = new AuthRequest({ ...client, extraParams: { ui_locales: language } });
  const result = await request.promptAsync(
    { authorizationEndpoint: `${serverUrl}/auth/authorize` },
    // The pages use no cookies, and this spares iOS users a question about sharing them.
    { preferEphemeralSession: true },
  );
  if (result.type === 'error') throw new Refusal('invalid_grant');
  if (result.type !== 'success') return null;

  const { accessToken } = await exchangeCodeAsync(
    {
      ...client,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    { tokenEndpoint: `${serverUrl}/auth/token` },
  );
  // expo-auth-session takes any reply without an `error` field for a success.
  if (!accessToken) throw new Refusal('unavailable');
  return accessToken;
}

/** Resolves to whether the token is now dead. */
export function revokeToken(serverUrl: string, token: string): Promise<boolean> {
  return createApi(serverUrl, token)
    .post('/auth/sign-out')
    .then(
      () => true,
      (error: unknown) => error instanceof Refusal && error.code === 'unauthorized',
    );
}
