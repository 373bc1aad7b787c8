// Timeouts on outgoing calls that run out when a test says so, and not before the call arrives.
import { onTestFinished, vi } from 'vitest';

export function holdTimeouts() {
  const timeouts = new AbortController();
  const spy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeouts.signal);
  onTestFinished(() => spy.mockRestore());
  return { runOut: () => timeouts.abort() };
}
