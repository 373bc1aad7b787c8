// One of the nine areas of the area sheet.
import type { Direction, Geohash } from '@hereabouts/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton, Text, Touchable } from '../../../components/ui';
import { radius, space, useTheme } from '../../../core/theme';
import { outlineOf, shadeOf } from '../grid/paint';
import { useCountWords } from '../hooks/useCountWords';

// Six characters still fit a third of the narrowest phone.
const LARGEST_CODE = 1.5;

interface Props {
  geohash: Geohash;
  /** Null for the open area in the middle. */
  direction: Direction | null;
  own: boolean;
  count: number | null;
  loading: boolean;
  onPress: () => void;
}

export function NeighborTile({ geohash, direction, own, count, loading, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const activity = useCountWords()(count);
  const open = direction === null;
  const outline = outlineOf({ own, open }, colors);
  const mark = own ? t('map.own') : open && t('map.open');
  const bearing = direction && t(`map.compass.${direction}`);
  const facts = [bearing, mark, geohash, activity];

  return (
    <Touchable
      aria-label={facts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: count ? shadeOf(count, colors) : colors.canvas }]}
    >
      {outline && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: outline }]} />
      )}
      <Text variant="caption" center>
        {mark || bearing}
      </Text>
      <Text variant="secondaryStrong" mono maxFontSizeMultiplier={LARGEST_CODE}>
        {geohash}
      </Text>
      {loading && <Skeleton width={56} height={10} style={styles.skeleton} />}
      {!loading && activity !== null && (
        <Text variant="caption" center>
          {activity}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 74,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  outline: { borderWidth: 2, borderRadius: radius.card },
  skeleton: { marginVertical: 3 },
});
