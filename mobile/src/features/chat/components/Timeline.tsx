// The list of messages, newest at the bottom.
import type { Area } from '@hereabouts/common';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { Arrivals } from './Arrivals';
import { DayHeading } from './DayHeading';
import { JumpToLatest } from './JumpToLatest';
import { MessageRow } from './MessageRow';
import { TimelineStart } from './TimelineStart';
import { UnsentRow } from './UnsentRow';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };

interface Props {
  area: Area;
  log: RoomLog | null;
  unsent: Unsent[];
  looking: boolean;
  onShowActions: (message: MessageRef) => void;
}

export function Timeline({ area, log, unsent, looking, onShowActions }: Props) {
  const { openRoom } = useChat();
  const me = useMe();
  const now = useNow();
  const online = useConnection() === 'online';
  const list = useRef<FlashListRef<Row>>(null);
  const rows = useMemo(() => rowsOf(log, unsent), [log, unsent]);

  const place = useReadingPlace(list, log?.messages.at(-1)?.seq ?? 0);
  const { goToOriginal, seeking, litId } = useGoToOriginal(list, area.geohash, place.hold);
  const taps = useRowTaps({ showActions: onShowActions, showOriginal: goToOriginal });
  const older = useMutation({ mutationFn: () => openRoom.loadOlder() });

  const markRead = useMarkRead(area);
  useEffect(() => {
    if (looking && place.seenSeq > 0) markRead(place.seenSeq);
  }, [looking, markRead, place.seenSeq]);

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
    <View style={styles.fill}>
      <Arrivals after={place.seenSeq}>
        <FlashList
          ref={list}
          testID="timeline"
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={kindOf}
          maintainVisibleContentPosition={FROM_THE_BOTTOM}
          keyboardShouldPersistTaps="handled"
          onStartReached={() => log?.floor && online && older.mutate()}
          onStartReachedThreshold={1}
          ListHeaderComponent={
            <TimelineStart
              hasOlder={Boolean(log?.floor)}
              status={older.status}
              online={online}
              onLoad={() => older.mutate()}
            />
          }
          {...place.listProps}
        />
      </Arrivals>
      {(!place.following || seeking) && (
        <JumpToLatest
          unseen={unseenCount(log, place.seenSeq, me.id)}
          busy={seeking}
          onPress={place.goToNewest}
        />
      )}
    </View>
  );
}

const keyOf = (row: Row) => row.key;
const kindOf = (row: Row) => row.kind;

const styles = StyleSheet.create({ fill: { flex: 1 } });
