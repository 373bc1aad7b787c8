// What a quote says, given what is left of its original.
import type { Message, Quote } from '@hereabouts/common';
import { useTranslation } from 'react-i18next';
import { tamed } from '../rules/text';

/** Undefined stands for an original that is not on the phone. */
export type Quoted = Pick<Quote | Message, 'status' | 'author' | 'text'> | undefined;

export function useQuoteWords(): (quoted: Quoted) => { name?: string; excerpt: string } {
  const { t } = useTranslation();

  return (quoted) => {
    if (!quoted) return { excerpt: t('chat.quote.earlier') };
    if (quoted.status !== 'visible') return { excerpt: t(`chat.gone.${quoted.status}`) };
    return {
      name: quoted.author?.username ?? t('common.deletedUser'),
      excerpt: quoted.text ? tamed(quoted.text).replace(/\s+/g, ' ') : t('chat.photo'),
    };
  };
}
