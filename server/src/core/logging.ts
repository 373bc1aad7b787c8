// The log holds no area, IP address, e-mail address, token or message text.
import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Log failures as `log.error({ failure }, 'A fixed sentence')`. */
export function createLog(destination?: DestinationStream): Log {
  return pino({ base: null, serializers: { failure: describeFailure } }, destination);
}

// Libraries quote their input in error messages, so only the kind, code and place are kept.
function describeFailure(failure: unknown) {
  if (!(failure instanceof Error)) return { kind: typeof failure };
  const frames = (failure.stack ?? '').replace(failure.message, '').match(/(?<=^ {4}at ).+/gm);
  return { kind: failure.constructor.name, code: errorCodeOf(failure), frames };
}

/** The `code` that Node, PostgreSQL and most libraries put on their errors. */
export function errorCodeOf(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return typeof code === 'string' ? code : undefined;
}

/** A failure that the log can tell apart, since it keeps the code and drops the message. */
export function codedError(message: string, code: string): Error {
  return Object.assign(new Error(message), { code });
}
