// A drawing of nine cells with the middle one lit.
import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import { radius, useTheme } from '../../../core/theme';

const CELL = { width: 78, height: 64 };
const GAP = 6;

/** The lit cell shows an example code, or the icon when given one. */
export function LitCell({ icon: Icon }: { icon?: LucideIcon }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [faint, warm] = colors.activity;
  const quiet = colors.subtle;
  const tints = [faint, quiet, warm, quiet, null, faint, warm, faint, quiet];

  return (
    <View aria-hidden style={styles.grid}>
      {tints.map((tint, place) =>
        tint ? (
          <View key={place} style={[styles.cell, { backgroundColor: tint }]} />
        ) : (
          <LinearGradient
            key={place}
            colors={colors.logo}
            start={[0, 0]}
            end={[1, 1]}
            style={styles.cell}
          >
            {Icon ? (
              <Icon size={28} color={colors.onAction} />
            ) : (
              <Text variant="smallStrong" tone="onAction" mono allowFontScaling={false}>
                {t('area.exampleCode')}
              </Text>
            )}
          </LinearGradient>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The spare point keeps a third cell from wrapping when sizes round to device pixels.
  grid: { width: 3 * CELL.width + 2 * GAP + 1, flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  cell: { ...CELL, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
