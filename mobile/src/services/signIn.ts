// The OAuth code flow with PKCE, through the server's own pages.
import { OAUTH_CLIENT_ID, Refusal } from '@hereabouts/common';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { Linking, type EventSubscription } from 'react-native';
import type { Adapters } from './adapters';
import { createApi } from './api';

/**
 * On Android the pages are a task of their own. Coming back from the mail app to ours reads as
 * closing them, yet they stay open. So a request stays good until it is answered: opening the
 * pages again resumes it, and finishing them unasked gives `onLateToken`.
 */
export function createSignInPages(
  { serverUrl, redirectUri }: Adapters,
  onLateToken: (token: Promise<string>) => void,
) {
  const client = { clientId: OAUTH_CLIENT_ID, redirectUri };
  let unanswered: { request: AuthRequest; links: EventSubscription } | undefined;

  function keep(request: AuthRequest): void {
    const links = Linking.addEventListener('url', ({ url }) => {
      if (!url.startsWith(redirectUri)) return;
      const result = request.parseReturnUrl(url);
      if (result.type !== 'success') return;
      takeUnanswered();
      onLateToken(redeem(request, result.params.code));
    });
    unanswered = { request, links };
  }

  function takeUnanswered(): AuthRequest | undefined {
    const { request, links } = unanswered ?? {};
    links?.remove();
    unanswered = undefined;
    return request;
  }

  async function redeem({ codeVerifier = '' }: AuthRequest, code = ''): Promise<string> {
    const { accessToken } = await exchangeCodeAsync(
      { ...client, code, extraParams: { code_verifier: codeVerifier } },
      { tokenEndpoint: `${serverUrl}/auth/token` },
    );
    // expo-auth-session takes any reply without an `error` field for a success.
    if (!accessToken) throw new Refusal('unavailable');
    return accessToken;
  }

  return {
    /** Resolves to a session token, or to null when the member left the pages. */
    async open(language: string): Promise<string | null> {
      const request =
        takeUnanswered() ?? new AuthRequest({ ...client, extraParams: { ui_locales: language } });
      const result = await request.promptAsync(
        { authorizationEndpoint: `${serverUrl}/auth/authorize` },
        // The pages use no cookies, and this spares iOS users a question about sharing them.
        { preferEphemeralSession: true },
      );
      if (result.type === 'error') throw new Refusal('invalid_grant');
      if (result.type === 'success') return redeem(request, result.params.code);
      keep(request);
      return null;
    },
  };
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
