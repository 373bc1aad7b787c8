// Nothing about a sign-in is kept once it has expired.
import type { Core } from '../../core/core';
import { dropUnusedSessions } from './sessions';

export function sweepSignIns(core: Core): void {
  core.jobs.repeat('sweep-sign-ins', '*/10 * * * *', async () => {
    for (const table of ['emailCodes', 'codeCounters', 'grants'] as const) {
      await core.db.deleteFrom(table).where('expiresAt', '<=', core.clock.now()).execute();
    }
    await dropUnusedSessions(core);
  });
}
