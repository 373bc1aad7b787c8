// Who may call what. A route that says nothing is for members.
import { Refusal } from '@hereabouts/common';

/** `session` also admits accounts with no profile yet, and suspended ones. */
export type Access = 'public' | 'session' | 'member' | 'moderator';

export interface Caller {
  userId: string;
  sessionId: string;
  hasProfile: boolean;
  moderator: boolean;
  suspended: boolean;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

export function requireAccess(caller: Caller, access: Exclude<Access, 'public'>): void {
  if (access === 'session') return;
  if (caller.suspended) throw new Refusal('suspended');
  if (!caller.hasProfile) throw new Refusal('profile_required');
  if (access === 'moderator' && !caller.moderator) throw new Refusal('forbidden');
}
