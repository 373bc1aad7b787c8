// Where a message is written. It alone draws again as the member types.
import { LIMITS, textLength, type Area } from '@hereabouts/common';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton, Problem, Text } from '../../../components/ui';
import { useConnection } from '../../../core/network';
import { makeStyles, radius, space, TOUCH_TARGET, typeScale, useTheme } from '../../../core/theme';
import { useErrorText } from '../../../i18n';
import { AttachPhotoButton } from '../../photos';
import { useMessage } from '../hooks/useChat';
import { useComposer } from '../hooks/useComposer';
import { useEnterToSend } from '../hooks/useEnterToSend';
import { ReplyBar } from './ReplyBar';

const COUNT_FROM = LIMITS.messageLength - 100;

export function Composer({ area }: { area: Area }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { colors, scheme } = useTheme();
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

  // Choosing Reply brings up the keyboard; a reply restored with the draft does not.
  const input = useRef<TextInput>(null);
  const restoredReply = useRef(replyTo);
  useEffect(() => {
    if (replyTo && replyTo !== restoredReply.current) input.current?.focus();
  }, [replyTo]);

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
        <AttachPhotoButton
          area={area}
          disabled={offline}

          {...attaching}
        />
        <TextInput
          ref={input}
          multiline
          value={text}
          onChangeText={type}
          editable={!offline}
          aria-disabled={offline}
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.placeholder', { code: area.geohash })}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          style={[styles.input, offline && styles.disabled]}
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
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
    borderRadius: radius.pill,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.subtle,
    color: colors.text,
    fontSize: typeScale.body.fontSize,
    // A browser's field grows with its text only when told to. A phone's always does.
    fieldSizing: 'content',
  },
  disabled: { opacity: 0.45 },
  ready: { backgroundColor: colors.action },
}));
