// One message of the outbox: on its way, or held up with the reason and the ways on.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Problem, Text, Touchable } from '../../../components/ui';
import { useMe, useSession } from '../../../core/session';
import { space, TOUCH_TARGET } from '../../../core/theme';
import { useErrorText } from '../../../i18n';
import { UnsentPhoto } from '../../photos';
import { useChat, useMessage } from '../hooks/useChat';
import { spansOf } from '../rules/text';
import { restoreDraft } from '../store/drafts';
import type { Unsent } from '../sync/outbox';
import { Bubble } from './Bubble';
import { MessageText } from './MessageText';
import { QuoteCard } from './QuoteCard';
import { RowFrame } from './RowFrame';
import { AVATAR_COLUMN, Signed } from './Signed';
import { VOTES_HEIGHT } from './Votes';

interface Props {
  unsent: Unsent;
  online: boolean;
}

export const UnsentRow = memo(function UnsentRow({ unsent, online }: Props) {
  const { clientId, area, text, photo, replyTo, failure } = unsent;
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { id, username, photoUrl } = useMe();
  const session = useSession();
  const { outbox } = useChat();
  const quoted = useMessage(area.geohash, replyTo);
  const progress = useStore(outbox.progress, (uploads) => uploads[clientId] ?? null);

  const discard = () => outbox.discard(clientId);
  function edit() {
    restoreDraft(session, area.geohash, unsent);
    discard();
  }

  const state = t(failure ? 'chat.unsent.failed' : 'chat.unsent.sending');
  // After an outage it may have been posted all the same, so only a refusal allows rewording it.
  const refused = failure !== null && failure !== 'unavailable';
  const reason = failure && (refused || online) ? errorText(failure) : null;
  const choices = [
    failure && online && { label: t('chat.unsent.retry'), run: () => outbox.retry(clientId) },
    refused && !photo && { label: t('chat.unsent.edit'), run: edit },
    failure && { label: t('chat.unsent.discard'), run: discard },
  ].filter((choice) => !!choice);

  return (
    <RowFrame
      sentence={[username, photo && t('chat.photo'), text, state, reason]}
      actions={[...choices, progress !== null && { label: t('common.cancel'), run: discard }]}
    >
      <Signed
        own
        author={{ id, username: username ?? '', photoUrl }}
        time={state}
        mark={failure ? CircleAlert : Clock}
      >
        <Bubble
          own
          quote={replyTo && <QuoteCard quoted={quoted} own />}
          photo={photo && <UnsentPhoto photo={photo} progress={progress} onCancel={discard} />}
        >
          <MessageText spans={spansOf(text, username)} own />
        </Bubble>
        {reason && <Problem text={reason} style={styles.reason} />}
      </Signed>
      <View style={styles.choices}>
        {choices.map(({ label, run }) => (
          <Touchable key={label} onPress={run} style={styles.choice}>
            <Text variant="secondaryStrong" tone={run === discard ? 'secondary' : 'accent'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  reason: { marginTop: 6, textAlign: 'right' },
  // As tall as the votes that take its place, so nothing moves when the message is confirmed.
  choices: {
    minHeight: VOTES_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.lg,
    paddingRight: AVATAR_COLUMN,
  },
  choice: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
