// What the shades mean. They pulse in grey while the counts load.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton, Text } from '../../../components/ui';
import { CAPPED_SCALE, space, useTheme } from '../../../core/theme';
import { BUSIEST } from '../grid/paint';
import { Floating } from './Floating';

export function Legend({ loading }: { loading: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Floating
      accessible
      role="img"
      aria-label={t('map.legend.spoken', { busiest: BUSIEST })}
      aria-busy={loading}
      style={styles.legend}
    >
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={CAPPED_SCALE}>
        {t('map.legend.title')}
      </Text>
      <View style={styles.scale}>
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={CAPPED_SCALE}>
          1
        </Text>
        {colors.activity.map((shade) =>
          loading ? (
            <Skeleton key={shade} style={styles.swatch} />
          ) : (
            <View key={shade} style={[styles.swatch, { backgroundColor: shade }]} />
          ),
        )}
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={CAPPED_SCALE}>
          {`${BUSIEST}+`}
        </Text>
      </View>
    </Floating>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: 10, paddingVertical: 6 },
  scale: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { flexGrow: 1, width: 16, height: 10, borderRadius: 3 },
});
