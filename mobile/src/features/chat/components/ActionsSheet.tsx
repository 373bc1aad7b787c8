// The one long-press sheet for the whole list, and the report sheet that it leads to.
import type { Area, Message } from '@hereabouts/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListGroup, ListRow, Sheet, Text } from '../../../components/ui';
import { space } from '../../../core/theme';
import { useFormat } from '../../../i18n';
import { ReportSheet } from '../../safety';
import { useMessage } from '../hooks/useChat';
import { useMessageActions } from '../hooks/useMessageActions';
import { useQuoteWords } from '../hooks/useQuoteWords';
import type { MessageRef } from '../sync/roomLog';
import { Bubble } from './Bubble';
import { Signed } from './Signed';

interface Props {
  area: Area;
  pressed: MessageRef | null;
  onClose: () => void;
}

export function ActionsSheet({ area, pressed, onClose }: Props) {
  const { t } = useTranslation();
  const [reportedId, setReportedId] = useState<string | null>(null);
  const message = useMessage(area.geohash, pressed);
  const actions = useMessageActions(message, setReportedId);
  const open = actions.length > 0;

  // The message was deleted meanwhile, or its author blocked.
  useEffect(() => {
    if (pressed && !open) onClose();
  }, [pressed, open, onClose]);

  return (
    <>
      <Sheet open={open} onClose={onClose} label={t('chat.actions.title')}>
        {message && <Reminder message={message} />}
        <ListGroup>
          {actions.map(({ run, ...row }) => (
            <ListRow
              key={row.label}
              {...row}
              onPress={() => {
                onClose();
                run();
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
      <ReportSheet messageId={reportedId} onClose={() => setReportedId(null)} />
    </>
  );
}

function Reminder({ message }: { message: Message }) {
  const time = useFormat().relativeTime(message.createdAt);
  const { excerpt } = useQuoteWords()(message);

  return (
    <Signed author={message.author} own={false} time={time}>
      <Bubble own={false}>
        <Text numberOfLines={3} style={styles.excerpt}>
          {excerpt}
        </Text>
      </Bubble>
    </Signed>
  );
}

const styles = StyleSheet.create({
  excerpt: { marginHorizontal: space.md, marginVertical: space.sm },
});
