// What to tell a member about a failure.
import { isErrorCode, LIMITS, Refusal } from '@hereabouts/common';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { i18n } from './instance';

const STATED_LIMITS = {
  ...LIMITS,
  imageMegabytes: LIMITS.imageBytes / 1e6,
  imageMegapixels: LIMITS.imagePixels / 1e6,
};

function explain(t: TFunction, error: unknown): string {
  const code = error instanceof Refusal ? error.code : error;
  return t(`errors.${isErrorCode(code) ? code : 'unknown'}`, STATED_LIMITS);
}

/** Takes a Refusal, or the bare code that a form's schema gives as its message. */
export function errorText(error: unknown): string {
  return explain(i18n.t, error);
}

/** The same, for text that stays on screen and so must follow a change of language. */
export function useErrorText(): typeof errorText {
  const { t } = useTranslation();
  return (error) => explain(t, error);
}
