// The open room's messages, or the reason why there are none to show.
import type { Area } from '@hereabouts/common';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner, EmptyState, FailedState } from '../../../components/ui';
import { useConnection } from '../../../core/network';
import { useLiveUnread } from '../../favorites';
import { BusierRangeHint } from '../../map';
import { useChat, useRoomLog, useUnsent, useVisitStatus } from '../hooks/useChat';
import { useLooking } from '../hooks/useLooking';
import { LoadingRows } from './LoadingRows';
import { Timeline } from './Timeline';

export function Conversation({ area }: { area: Area }) {
  const { t } = useTranslation();
  const { revisit } = useChat().openRoom;
  const connection = useConnection();
  const looking = useLooking(area);
  const log = useRoomLog(area.geohash);
  const unsent = useUnsent(area.geohash);
  const failure = useVisitStatus(area, 'failure');
  const failed = failure !== null && connection === 'online';
  useLiveUnread(area, looking);

  if (log?.messages.length || log?.floor || unsent.length > 0) {
    return (
      <>
        {failed && (
          <Banner
            icon={CloudOff}
            text={t('chat.behind')}
            action={{ label: t('common.retry'), onPress: revisit }}
          />
        )}
        <Timeline area={area} log={log} unsent={unsent} looking={looking} />
      </>
    );
  }

  if (!log && !failed && connection !== 'offline') return <LoadingRows />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
      {failed ? (
        <FailedState error={failure} onRetry={revisit} />
      ) : log ? (
        <EmptyState icon={MessageCircle} title={t('chat.empty')} body={t('chat.openToAll')}>
          <BusierRangeHint area={area} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={WifiOff}
          title={t('chat.nothingSaved.title')}
          body={t('chat.nothingSaved.body')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
