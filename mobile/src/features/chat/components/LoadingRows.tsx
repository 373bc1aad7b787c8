// The shape of a conversation, while its first page loads.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/ui';
import { radius, space } from '../../../core/theme';
import { AVATAR_SIZE } from './Signed';

const BUBBLES = [
  { width: '55%', height: 40 },
  { width: '80%', height: 62 },
  { width: '42%', height: 40 },
  { width: '72%', height: 84 },
  { width: '62%', height: 40 },
] as const;

export function LoadingRows() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {BUBBLES.map((bubble) => (
        <View key={bubble.width} style={styles.row}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radius.full} />
          <View style={styles.words}>
            <Skeleton width={104} height={12} />
            <Skeleton {...bubble} radius={radius.card} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: space.xl,
    padding: space.lg,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 6 },
});
