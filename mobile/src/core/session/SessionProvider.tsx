// Shares the session, and its server data, with the signed-in screens.
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { requiredContext } from '../requiredContext';
import type { Session } from './session';

const [SessionContext, useSession] = requiredContext<Session>('a session');
export { useSession };

export function SessionProvider({ session, children }: { session: Session; children: ReactNode }) {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
