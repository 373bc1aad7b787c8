// What the taps on a row do. It is one lasting object, so that it never makes a row draw again.
import type { Message } from '@hereabouts/common';
import { useNavigation } from '@react-navigation/native';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { showFailure } from '../../../components/ui';
import type { MessageRef } from '../sync/roomLog';
import { useChat } from './useChat';

export interface RowTaps {
  vote: (message: Message, value: 1 | -1) => void;
  showActions: (message: MessageRef) => void;
  showOriginal: (original: MessageRef) => void;
  showPhoto: (message: Message) => void;
  showProfile: (userId: string) => void;
  openLink: (href: string) => void;
  /** A folded text opens downwards, so the list must stop following its end. */
  unfold: () => void;
}

export function useRowTaps({
  showActions,
  showOriginal,
  unfold,
}: Pick<RowTaps, 'showActions' | 'showOriginal' | 'unfold'>): RowTaps {
  const navigation = useNavigation();
  const { votes } = useChat();

  return useMemo(
    () => ({
      showOriginal,
      unfold,
      showActions(message) {
        showActions(message);
        void impactAsync();
      },
      showPhoto({ imageUrl, imageWidth: width, imageHeight: height, imageAlt: alt }) {
        if (imageUrl && width && height)
          navigation.navigate('PhotoViewer', { imageUrl, width, height, alt });
      },
      showProfile: (userId) => navigation.navigate('UserProfile', { userId }),
      openLink: (href) => void Linking.openURL(href).catch(showFailure),
      vote(message, value) {
        votes.tap(message, value);
        void selectionAsync();
      },
    }),
    [showActions, showOriginal, unfold, navigation, votes],
  );
}
