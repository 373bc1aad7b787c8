// Shows above the composer which message the draft answers.
import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../components/ui';
import { ICON_SIZE, space, useTheme } from '../../../core/theme';
import { useQuoteWords, type Quoted } from '../hooks/useQuoteWords';

export function ReplyBar({ quoted, onCancel }: { quoted: Quoted; onCancel: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name, excerpt } = useQuoteWords()(quoted);

  return (
    <View style={styles.bar}>
      <Reply size={ICON_SIZE} color={colors.accent} />
      <View accessible style={styles.words}>
        <Text variant="smallStrong" tone="accent" numberOfLines={1}>
          {name === undefined ? t('chat.actions.reply') : t('chat.composer.replyingTo', { name })}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {excerpt}
        </Text>
      </View>
      <IconButton
        icon={X}
        size={ICON_SIZE}
        label={t('chat.composer.cancelReply')}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  words: { flex: 1, marginLeft: space.lg, overflow: 'hidden' },
});
