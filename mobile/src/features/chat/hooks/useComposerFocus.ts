// When the composer takes the keyboard by itself.
import { SECOND } from '@hereabouts/common';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { MessageRef } from '../sync/roomLog';

const SHORT_OUTAGE = 10 * SECOND;
// Android runs a focus command ahead of the change that enables the field.
const TIME_TO_ENABLE_MS = 100;

export function useComposerFocus(replyTo: MessageRef | null, offline: boolean) {
  const navigation = useNavigation();
  const input = useRef<TextInput>(null);

  // Choosing Reply brings up the keyboard; a reply restored with the draft does not.
  const restoredReply = useRef(replyTo);
  useEffect(() => {
    if (replyTo && replyTo !== restoredReply.current) input.current?.focus();
  }, [replyTo]);

  // Going offline disables the field under a typist, who gets it back if the outage is short.
  const interruptedAt = useRef(0);
  useLayoutEffect(() => {
    if (offline) interruptedAt.current = input.current?.isFocused() ? Date.now() : 0;
  }, [offline]);
  useEffect(() => {
    const stillWaiting = Date.now() - interruptedAt.current < SHORT_OUTAGE;
    if (offline || !stillWaiting || !navigation.isFocused()) return;
    const timer = setTimeout(() => input.current?.focus(), TIME_TO_ENABLE_MS);
    return () => clearTimeout(timer);
  }, [offline, navigation]);

  return input;
}
