// Whether anyone is signed in, and the steps between.
import { createStore } from 'zustand';
import type { Adapters } from '../../services/adapters';
import { createSignInPages } from '../../services/signIn';
import { forgetSignIn, readSignIn, saveSignIn } from './savedSignIn';
import { closeSession, openSession, type Session } from './session';

export interface SignInState {
  serverUrl: string;
  /** `failed` is signed out after a sign-in that went wrong, or after a 401. */
  status: 'restoring' | 'signedOut' | 'signingIn' | 'failed' | 'signedIn';
  session: Session | null;
  restore: () => Promise<void>;
  signIn: (language: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Signs out where the server has no session left to end. */
  forgetAccount: () => Promise<void>;
}

export function createSignInStore(adapters: Adapters) {
  return createStore<SignInState>((set, get) => {
    async function begin(token: string) {
      const session = await openSession(adapters, token, () => {
        if (get().session === session) void end('failed');
      });
      set({ status: 'signedIn', session });
    }

    async function end(status: 'signedOut' | 'failed', { tokenIsDead = false } = {}) {
      const { session } = get();
      if (session) closeSession(session);
      set({ status, session: null });
      await forgetSignIn(adapters, tokenIsDead).catch(adapters.reportCrash);
    }

    async function signInWith(answer: Promise<string | null>) {
      set({ status: 'signingIn' });
      try {
        const token = await answer;
        if (token === null) {
          set({ status: 'signedOut' });
          return;
        }
        await saveSignIn(adapters, token);
        await begin(token);
      } catch {
        set({ status: 'failed' });
      }
    }

    const pages = createSignInPages(adapters, (token) => void signInWith(token));

    return {
      serverUrl: adapters.serverUrl,
      status: 'restoring',
      session: null,

      async restore() {
        try {
          const token = await readSignIn(adapters);
          // Ending also finishes a wipe that was cut short.
          await (token ? begin(token) : end('signedOut'));
        } catch (error) {
          adapters.reportCrash(error);
          set({ status: 'failed' });
        }
      },

      signIn: (language) => signInWith(pages.open(language)),
      signOut: () => end('signedOut'),
      forgetAccount: () => end('signedOut', { tokenIsDead: true }),
    };
  });
}
