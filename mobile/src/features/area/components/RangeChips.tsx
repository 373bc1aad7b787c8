// The four ranges. They scroll sideways where a language or a text size makes them too wide.
import { PRECISIONS } from '@hereabouts/common';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { space } from '../../../core/theme';
import { useAreaWords } from '../hooks/useAreaWords';
import { useRange } from '../hooks/useWhereabouts';
import { whereaboutsStore } from '../store/stores';
import { withRange } from '../store/whereabouts';

export function RangeChips() {
  const { t } = useTranslation();
  const { rangeName, rangeSize } = useAreaWords();
  const whereabouts = whereaboutsStore(useSession());
  const selected = useRange();

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.grow}
    >
      <View role="radiogroup" aria-label={t('area.range')} style={styles.chips}>
        {PRECISIONS.map((range) => (
          <Chip
            key={range}
            label={rangeName(range)}
            accessibilityHint={rangeSize(range)}
            selected={range === selected}
            onPress={() => whereabouts.setState((before) => withRange(before, range))}
            stretch
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, flexDirection: 'row', gap: 6, paddingHorizontal: space.lg },
  grow: { flexGrow: 1 },
});
