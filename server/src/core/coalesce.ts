// Turns any number of requests for some work into as few runs as still follow the last request.
import type { Log } from './logging';

/** Runs at once when idle. Requests made during a run cause one more run after it. */
export function coalesce(log: Log, work: () => Promise<void>): () => void {
  let running = false;
  let wanted = false;

  async function run() {
    running = true;
    while (wanted) {
      wanted = false;
      await work().catch((failure: unknown) => log.warn({ failure }, 'Background work failed'));
    }
    running = false;
  }

  return () => {
    wanted = true;
    if (!running) void run();
  };
}
