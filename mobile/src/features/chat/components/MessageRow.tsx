// One message that the server has.
import type { Message } from '@hereabouts/common';
import Check from 'lucide-react-native/icons/check';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useMe } from '../../../core/session';
import { useFormat } from '../../../i18n';
import { MessagePhoto } from '../../photos';
import { useChat } from '../hooks/useChat';
import type { RowTaps } from '../hooks/useRowTaps';
import { useSpokenMessage } from '../hooks/useSpokenMessage';
import { spansOf } from '../rules/text';
import { Arrival } from './Arrivals';
import { Bubble } from './Bubble';
import { MessageText } from './MessageText';
import { QuoteCard } from './QuoteCard';
import { RowFrame } from './RowFrame';
import { Signed } from './Signed';
import { Votes } from './Votes';
import { Withheld } from './Withheld';

interface Props {
  message: Message;
  now: number;
  online: boolean;
  /** A quote has just led here. */
  lit: boolean;
  taps: RowTaps;
}

export const MessageRow = memo(function MessageRow({ message, now, online, lit, taps }: Props) {
  const { id, seq, status, author, text, replyTo, imageUrl, createdAt } = message;
  const me = useMe();
  const own = author?.id === me.id;
  const time = useFormat().relativeTime(createdAt, now);
  const spans = useMemo(() => spansOf(text ?? '', me.username), [text, me.username]);
  const tally = useStore(useChat().votes.store, (wanted) => wanted[id]) ?? message;
  const canVote = online && !own && status === 'visible';
  const spoken = useSpokenMessage({ message, spans, tally, time, canVote, taps });
  const showActions = () => taps.showActions({ id, seq });

  if (status === 'deleted') {
    return (
      <RowFrame {...spoken}>
        <View style={styles.unsigned}>
          <Withheld status={status} />
        </View>
      </RowFrame>
    );
  }

  return (
    <RowFrame {...spoken} lit={lit} onMenu={showActions}>
      <Arrival seq={own ? undefined : seq}>
        <Signed
          author={author}
          own={own}
          time={time}
          mark={own ? Check : undefined}
          onPressAuthor={taps.showProfile}
        >
          {status === 'hidden' ? (
            <Withheld status={status} onLongPress={showActions} />
          ) : (
            <>
              <Bubble
                own={own}
                onLongPress={showActions}
                quote={
                  replyTo && (
                    <QuoteCard
                      quoted={replyTo}
                      own={own}
                      onPress={() => taps.showOriginal(replyTo)}
                      onLongPress={showActions}
                    />
                  )
                }
                photo={imageUrl && <MessagePhoto message={message} onLongPress={showActions} />}
              >
                <MessageText
                  spans={spans}
                  own={own}
                  onPressLink={taps.openLink}
                  onUnfold={taps.unfold}
                  onLongPress={showActions}
                />
              </Bubble>
              <Votes
                tally={tally}
                own={own}
                disabled={!online}
                onVote={(value) => taps.vote(message, value)}
              />
            </>
          )}
        </Signed>
      </Arrival>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  // It has lost its author, so it belongs to neither side.
  unsigned: { alignItems: 'center' },
});
