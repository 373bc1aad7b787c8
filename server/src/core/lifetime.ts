// What ends a server process, and what must not.
import { SECOND } from '@hereabouts/common';
import { isOutage } from './errors';
import type { Log } from './logging';

const DEADLINE = 20 * SECOND;
const SIGNALS = ['SIGTERM', 'SIGINT'];

/** Lets the work under way finish, but not for ever. */
export function closeOnSignal(log: Log, close: () => Promise<void>): void {
  function drain() {
    // With no listener left, a second signal ends the process at once.
    for (const signal of SIGNALS) process.off(signal, drain);
    log.info('Draining');
    setTimeout(() => {
      log.error('Draining took too long');
      process.exit(1);
    }, DEADLINE).unref();
    void close();
  }
  for (const signal of SIGNALS) process.on(signal, drain);
}

/** Node's own report of a crash would print the error's message, which may quote a member. */
export function handleCrashes(log: Log): void {
  process.on('uncaughtException', (failure, origin) => {
    // graphile-worker does not await its note that a job is done. The job is simply run again.
    if (origin === 'unhandledRejection' && isOutage(failure)) {
      log.warn({ failure }, 'Background work met an outage');
      return;
    }
    log.fatal({ failure }, 'The process crashed');
    process.exit(1);
  });
}
