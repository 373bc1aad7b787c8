// The member as others see them, leading to the profile editor.
import type { Me } from '@hereabouts/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { space } from '../../../core/theme';
import { MemberAvatar } from '../../photos';

export function OwnProfileLink({ me, onPress }: { me: Me; onPress: () => void }) {
  const { t } = useTranslation();
  const user = { ...me, username: me.username ?? '' };

  return (
    <Touchable onPress={onPress} style={styles.link}>
      <MemberAvatar user={user} size={56} />
      <View style={styles.words}>
        <Text variant="barTitle" numberOfLines={1}>
          {me.username}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {me.bio || t('settings.noBio')}
        </Text>
      </View>
      <Text variant="secondaryStrong" tone="accent">
        {t('settings.edit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
});
