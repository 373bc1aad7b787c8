// The list of messages, newest at the bottom.
import type { Area } from '@hereabouts/common';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useFadeIn } from '../../../components/ui';
import { useConnection } from '../../../core/network';
import { useMe } from '../../../core/session';
import { useMarkRead } from '../../favorites';
import { useChat } from '../hooks/useChat';
import { useGoToOriginal } from '../hooks/useGoToOriginal';
import { useNow } from '../hooks/useNow';
import { useReadingPlace } from '../hooks/useReadingPlace';
import { useRowTaps } from '../hooks/useRowTaps';
import { rowsOf, unseenCount, type Row } from '../rules/rows';
import type { Unsent } from '../sync/outbox';
import type { MessageRef, RoomLog } from '../sync/roomLog';
import { ActionsSheet } from './ActionsSheet';
import { Arrivals } from './Arrivals';
import { DayHeading } from './DayHeading';
import { EarlierMessages } from './EarlierMessages';
import { JumpToLatest } from './JumpToLatest';
import { MessageRow } from './MessageRow';
import { UnsentRow } from './UnsentRow';

// What the list draws ahead on a phone. In a browser it would draw twice as much.
const DRAW_DISTANCE = 250;
const FROM_THE_BOTTOM = { startRenderingFromBottom: true };

interface Props {
  area: Area;
  log: RoomLog | null;
  unsent: Unsent[];
  looking: boolean;
}

export function Timeline({ area, log, unsent, looking }: Props) {
  const { openRoom } = useChat();
  const me = useMe();
  const now = useNow();
  const online = useConnection() === 'online';
  const rows = useMemo(() => rowsOf(log, unsent), [log, unsent]);

  const [pressed, setPressed] = useState<MessageRef | null>(null);
  const { follower, following, seenSeq, atOldest, onViewableItemsChanged } = useReadingPlace(log);
  const { attach, hold, goToRow, goToNewest, listProps } = follower;
  const { goToOriginal, seeking, litId } = useGoToOriginal(area.geohash, log, goToRow);
  const taps = useRowTaps({ showActions: setPressed, showOriginal: goToOriginal, unfold: hold });
  const older = useMutation({ mutationFn: () => openRoom.loadOlder() });
  const canLoadOlder = online && Boolean(log?.floor);

  // In a crowd, the window would otherwise be trimmed from under a search or the open sheet.
  const readerAt = following && !seeking && !pressed ? null : seenSeq;
  useEffect(() => openRoom.placeReader(readerAt), [openRoom, readerAt]);

  const markRead = useMarkRead(area);
  useEffect(() => {
    if (looking && seenSeq > 0) markRead(seenSeq);
  }, [looking, markRead, seenSeq]);

  // The list's first frame has only its last row. With no rows it never reports that it has loaded.
  const [drawn, setDrawn] = useState(false);
  const fadeIn = useFadeIn(drawn || rows.length === 0);

  const renderRow = useCallback(
    ({ item }: { item: Row }) => {
      if (item.kind === 'day') return <DayHeading day={item.day} now={now} />;
      if (item.kind === 'unsent') return <UnsentRow unsent={item.unsent} online={online} />;
      return (
        <MessageRow
          message={item.message}
          now={now}
          online={online}
          lit={item.key === litId}
          taps={taps}
        />
      );
    },
    [now, online, litId, taps],
  );

  return (
    <Animated.View style={[styles.fill, fadeIn]}>
      <Arrivals after={seenSeq}>
        <FlashList
          ref={attach}
          testID="timeline"
          tabIndex={0}
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={kindOf}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={FROM_THE_BOTTOM}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          onLoad={() => setDrawn(true)}
          onStartReached={() => canLoadOlder && older.mutate()}
          onStartReachedThreshold={1}
          onViewableItemsChanged={onViewableItemsChanged}
          {...listProps}
        />
      </Arrivals>
      {canLoadOlder && atOldest && <EarlierMessages status={older.status} onLoad={older.mutate} />}
      {(!following || seeking) && (
        <JumpToLatest
          unseen={unseenCount(log, seenSeq, me.id)}
          busy={seeking}
          onPress={goToNewest}
        />
      )}
      <ActionsSheet area={area} pressed={pressed} onClose={() => setPressed(null)} />
    </Animated.View>
  );
}

const keyOf = (row: Row) => row.key;
const kindOf = (row: Row) => row.kind;

const styles = StyleSheet.create({ fill: { flex: 1 } });
