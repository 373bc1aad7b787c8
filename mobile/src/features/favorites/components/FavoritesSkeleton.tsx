// The shape of the list while it loads.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/ui';
import { radius, space } from '../../../core/theme';
import { useCardStyles } from './FavoriteCard';

const NAME_WIDTHS = ['45%', '30%', '55%'] as const;

export function FavoritesSkeleton() {
  const { t } = useTranslation();
  const { card, summary } = useCardStyles();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={card}>
          <View style={summary}>
            <Skeleton width={40} height={40} radius={radius.control} />
            <View style={styles.lines}>
              <Skeleton width={width} />
              <Skeleton width="65%" height={10} />
            </View>
            <Skeleton width={44} height={26} radius={radius.full} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.lg },
  lines: { flex: 1, gap: space.sm },
});
