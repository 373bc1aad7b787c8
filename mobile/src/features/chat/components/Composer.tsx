// Where a message is written. It alone draws again as the member types.
import { LIMITS, textLength, type Area } from '@hereabouts/common';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, MessageField, Problem, Text } from '../../../components/ui';
import { useConnection } from '../../../core/network';
import { makeStyles, space } from '../../../core/theme';
import { useErrorText } from '../../../i18n';
import { AttachPhotoButton } from '../../photos';
import { useMessage } from '../hooks/useChat';
import { useComposer } from '../hooks/useComposer';
import { useComposerFocus } from '../hooks/useComposerFocus';
import { useEnterToSend } from '../hooks/useEnterToSend';
import { ReplyBar } from './ReplyBar';

const COUNT_FROM = LIMITS.messageLength - 100;

export function Composer({ area }: { area: Area }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const styles = useStyles();
  const connection = useConnection();
  const { text, replyTo, refusal, type, cancelReply, send, attaching } = useComposer(area);
  const quoted = useMessage(area.geohash, replyTo);

  const offline = connection === 'offline';
  const length = textLength(text);
  const tooLong = length > LIMITS.messageLength;
  const problem = tooLong ? 'message_too_long' : refusal;
  const canSend = connection === 'online' && length > 0 && !tooLong;
  const enterToSend = useEnterToSend(() => connection === 'online' && send());
  const input = useComposerFocus(replyTo, offline);

  return (
    <View style={styles.composer}>
      {replyTo && <ReplyBar quoted={quoted} onCancel={cancelReply} />}
      {(problem !== undefined || length >= COUNT_FROM) && (
        <View style={styles.notes}>
          {problem !== undefined && <Problem text={errorText(problem)} style={styles.problem} />}
          {length >= COUNT_FROM && (
            <Text variant="small" tone={tooLong ? 'danger' : 'muted'}>
              {`${length}/${LIMITS.messageLength}`}
            </Text>
          )}
        </View>
      )}
      <View style={styles.line}>
        <AttachPhotoButton area={area} disabled={offline} {...attaching} />
        <MessageField
          ref={input}
          value={text}
          onChangeText={type}
          disabled={offline}
          label={t('chat.composer.label')}
          placeholder={t('chat.composer.placeholder', { code: area.geohash })}
          {...enterToSend}
        />
        <IconButton
          icon={Send}
          label={t('chat.composer.send')}
          tone={canSend ? 'onAction' : 'secondary'}
          size={canSend ? 20 : 22}
          disabled={!canSend}
          onPress={send}
          style={canSend && styles.ready}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  composer: {
    gap: space.xs,
    padding: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  notes: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.md,
    paddingHorizontal: space.sm,
  },
  problem: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  ready: { backgroundColor: colors.action },
}));
