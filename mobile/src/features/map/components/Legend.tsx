// What the shades mean. They pulse in grey while the counts load.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton, Text } from '../../../components/ui';
import { space, useTheme } from '../../../core/theme';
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
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
        {t('map.legend.title')}
      </Text>
      <View style={styles.scale}>
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
          1
        </Text>
        {colors.activity.map((shade) =>
          loading ? (
            <Skeleton key={shade} style={styles.swatch} />
          ) : (
            <View key={shade} style={[styles.swatch, { backgroundColor: shade }]} />
          ),
        )}
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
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
