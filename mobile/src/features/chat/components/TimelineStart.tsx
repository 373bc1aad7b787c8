// The top of the list. Its height never changes, since that would shift the messages under it.
import type { MutationStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spinner, Text, Touchable } from '../../../components/ui';
import { space, TOUCH_TARGET, useTheme } from '../../../core/theme';

interface Props {
  hasOlder: boolean;
  status: MutationStatus;
  online: boolean;
  onLoad: () => void;
}

export function TimelineStart({ hasOlder, status, online, onLoad }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (!hasOlder) return <View style={styles.slot} />;
  if (status === 'pending') {
    return <Spinner label={t('common.loading')} color={colors.muted} style={styles.slot} />;
  }
  return (
    <Touchable disabled={!online} onPress={onLoad} style={styles.slot}>
      <Text
        variant="smallStrong"
        tone="accent"
        center
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {t(status === 'error' ? 'chat.older.failed' : 'chat.older.load')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { height: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.lg },
});
