// The edits made in the preview, and the two ways out of it: send, or discard.
import { imageAltSchema, LIMITS, messageTextSchema, type Cover } from '@hereabouts/common';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showToast } from '../../../components/ui';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { useSession } from '../../../core/session';
import { useErrorText } from '../../../i18n';
import { discardPhoto } from '../store/drafts';
import type { PreviewRequest } from '../store/preview';

const wordsSchema = z.object({ caption: messageTextSchema, alt: imageAltSchema });

export function usePhotoDraft({ photo, caption: typedBefore, onSend }: PreviewRequest) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const session = useSession();
  const navigation = useNavigation();
  const [covers, setCovers] = useState<Cover[]>([]);
  const [caption, setCaption] = useState(typedBefore);
  const [alt, setAlt] = useState('');
  const sent = useRef(false);
  const words = wordsSchema.safeParse({ caption, alt });

  useDiscardGuard(covers.length > 0 || alt !== '' || caption !== typedBefore, {
    title: t('photos.discard.question'),
    body: t('photos.discard.effect'),
    kept: sent,
  });

  useEffect(
    () => () => {
      if (!sent.current) discardPhoto(session, photo);
    },
    [session, photo],
  );

  return {
    covers,
    addCover: (cover: Cover) => {
      if (covers.length < LIMITS.imageCovers) setCovers([...covers, cover]);
      else showToast({ text: t('photos.cover.full', { max: LIMITS.imageCovers }) });
    },
    undoCover: () => setCovers(covers.slice(0, -1)),
    caption,
    setCaption,
    wordsError: words.error ? errorText(words.error.issues[0]?.message) : null,
    alt,
    setAlt,
    close: () => navigation.goBack(),
    send: () => {
      if (sent.current || !words.success) return;
      sent.current = true;
      onSend({ ...photo, covers, alt: words.data.alt }, words.data.caption);
      navigation.goBack();
    },
  };
}
