// A message as one screen-reader stop: all that it shows as a sentence, all its taps as actions.
import type { Message } from '@hereabouts/common';
import { useTranslation } from 'react-i18next';
import type { Spoken } from '../components/RowFrame';
import type { Span } from '../rules/text';
import type { Tally } from '../sync/votes';
import { useQuoteWords } from './useQuoteWords';
import type { RowTaps } from './useRowTaps';

interface Shown {
  message: Message;
  spans: Span[];
  tally: Tally;
  time: string;
  canVote: boolean;
  taps: RowTaps;
}

export function useSpokenMessage({ message, spans, tally, time, canVote, taps }: Shown): Spoken {
  const { t } = useTranslation();
  const quoteWords = useQuoteWords();
  const { status, author, replyTo, imageUrl, imageAlt } = message;
  if (status === 'deleted') return { sentence: [t('chat.gone.deleted')], actions: [] };

  const quote = replyTo && Object.values(quoteWords(replyTo)).join(': ');
  const content = [
    quote && t('chat.spoken.replyTo', { quote }),
    imageUrl && t('chat.photo'),
    imageAlt,
    spans.map(({ text }) => text).join(''),
    time,
    t('chat.votes.likes', { count: tally.likeCount }),
    t('chat.votes.dislikes', { count: tally.dislikeCount }),
    tally.myVote === 1 && t('chat.votes.liked'),
    tally.myVote === -1 && t('chat.votes.disliked'),
  ];
  const vote = (value: 1 | -1, label: string) =>
    canVote && {
      label: tally.myVote === value ? t('chat.votes.takeBack') : label,
      run: () => taps.vote(message, value),
    };

  return {
    sentence: [
      author?.username ?? t('common.deletedUser'),
      ...(status === 'hidden' ? [t('chat.gone.hidden')] : content),
    ],
    actions: [
      { label: t('chat.actions.title'), run: () => taps.showActions(message) },
      vote(1, t('chat.votes.like')),
      vote(-1, t('chat.votes.dislike')),
      imageUrl !== null && {
        label: t('chat.spoken.openPhoto'),
        run: () => taps.showPhoto(message),
      },
      replyTo?.status === 'visible' && {
        label: t('chat.quote.show'),
        run: () => taps.showOriginal(replyTo),
      },
      ...spans.map(
        (span) =>
          span.kind === 'link' && {
            label: t('chat.spoken.openLink', { address: span.text }),
            run: () => taps.openLink(span.href),
          },
      ),
      author && { label: t('chat.profileOf', author), run: () => taps.showProfile(author.id) },
    ],
  };
}
