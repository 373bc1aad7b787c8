// What to tell a member about a failure.
import { isErrorCode, LIMITS, Refusal } from '@hereabouts/common';
import { i18n } from './instance';

const STATED_LIMITS = {
  ...LIMITS,
  imageMegabytes: LIMITS.imageBytes / 1e6,
  imageMegapixels: LIMITS.imagePixels / 1e6,
};

/** Takes a Refusal, or the bare code that a form's schema gives as its message. */
export function errorText(error: unknown): string {
  const code = error instanceof Refusal ? error.code : error;
  return i18n.t(`errors.${isErrorCode(code) ? code : 'unknown'}`, STATED_LIMITS);
}
