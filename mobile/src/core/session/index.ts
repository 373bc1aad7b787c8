export { MeContext, meQuery, useMe } from './me';
export { perSession, savedStore } from './perSession';
export { SAVED_QUERY } from './queries';
export type { Session } from './session';
export { SessionProvider, useSession } from './SessionProvider';
export { SignInProvider, useSignInState } from './SignInProvider';
