// Every way a call can be refused. The app translates the code; the message is for developers.
import type { ZodType } from 'zod';
import { LIMITS } from './limits';

const REFUSALS = {
  invalid_request: [400, 'The request is not valid.'],
  invalid_area: [400, 'An area is a geohash of 3 to 6 characters, with its length as precision.'],
  invalid_grant: [400, 'The authorization code is wrong, used or expired.'],
  invalid_characters: [400, 'The text holds control characters.'],
  message_empty: [400, 'A message needs visible text or an image.'],
  message_too_long: [400, `A message has at most ${LIMITS.messageLength} characters.`],
  reply_unavailable: [400, 'The quoted message is not in this room.'],
  username_invalid: [
    400,
    `A username has ${LIMITS.usernameMinLength} to ${LIMITS.usernameMaxLength} letters (a-z), digits or underscores.`,
  ],
  bio_too_long: [400, `A bio has at most ${LIMITS.bioLength} characters.`],
  label_too_long: [400, `A label has at most ${LIMITS.favoriteLabelLength} characters.`],
  image_alt_too_long: [400, `A description has at most ${LIMITS.imageAltLength} characters.`],
  image_unavailable: [400, 'The image is not an unused upload of yours, or has expired.'],
  blocked_word: [400, 'The text holds a word that is not allowed here.'],
  self_block: [400, 'You cannot block yourself.'],
  unauthorized: [401, 'The session is not valid.'],
  forbidden: [403, 'You are not allowed to do that.'],
  profile_required: [403, 'Choose a username first.'],
  suspended: [403, 'This account is suspended.'],
  own_message: [403, 'You cannot do that to your own message.'],
  not_found: [404, 'There is no such thing.'],
  username_taken: [409, 'That username is taken.'],
  favorite_exists: [409, 'That area is already a favourite.'],
  favorites_full: [409, `You can keep at most ${LIMITS.favorites} favourites.`],
  already_reported: [409, 'You have already reported that message.'],
  payload_too_large: [413, 'The request is too large.'],
  image_too_large: [413, `An image is at most ${LIMITS.imageBytes / 1e6} MB.`],
  image_too_many_pixels: [413, `An image has at most ${LIMITS.imagePixels / 1e6} megapixels.`],
  image_unsupported: [415, 'The file is not a JPEG, PNG or HEIC image.'],
  image_damaged: [415, 'The image is truncated or damaged.'],
  rate_limited: [429, 'Slow down.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The server cannot answer right now.'],
  weather_unavailable: [503, 'Weather unavailable.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof REFUSALS;
export const ERROR_CODES = Object.keys(REFUSALS) as ErrorCode[];

/** The `error` field of a failed REST reply or socket acknowledgement. */
export interface WireError {
  code: ErrorCode;
  message: string;
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(REFUSALS, value);
}

/** An expected "no", thrown by the server's rules and again by the app's services. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = REFUSALS[code][1]) {
    super(message);
    this.code = code;
  }

  get status(): number {
    return REFUSALS[this.code][0];
  }

  toWire(): WireError {
    return { code: this.code, message: this.message };
  }
}

/**
 * Parses input or throws its Refusal. A schema names a code by using it as its issue's message.
 * The refusal names the field but never repeats the input, which may be private.
 */
export function parseOrRefuse<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const { issues } = result.error;
  const code = issues.map((issue) => issue.message).find(isErrorCode);
  if (code) throw new Refusal(code);
  if (issues.some((issue) => issue.code === 'unrecognized_keys')) {
    throw new Refusal('invalid_request', 'The request has an unknown field.');
  }
  const field = issues[0]?.path.join('.');
  throw new Refusal('invalid_request', field ? `"${field}" is missing or not valid.` : undefined);
}
