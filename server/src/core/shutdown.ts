// SIGTERM and SIGINT let the work under way finish, but not for ever.
import { SECOND } from '@hereabouts/common';
import type { Log } from './logging';

const DEADLINE = 20 * SECOND;
const SIGNALS = ['SIGTERM', 'SIGINT'];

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
