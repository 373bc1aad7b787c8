// Under an empty chat: the nearest wider range where people are talking, if there is one.
import type { Area } from '@hereabouts/common';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, Text, Touchable } from '../../../components/ui';
import { makeStyles, radius, space, useTheme } from '../../../core/theme';
import { useAreaWords, useGoToArea } from '../../area';
import { useBusierRange } from '../hooks/useBusierRange';
import { useCountWords } from '../hooks/useCountWords';

export function BusierRangeHint({ area }: { area: Area }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { rangeName } = useAreaWords();
  const countWords = useCountWords();
  const goToArea = useGoToArea();
  const busier = useBusierRange(area);
  if (!busier) return null;

  return (
    <Touchable onPress={() => goToArea(busier.area)} style={styles.card}>
      <IconTile icon={Radar} />
      <View style={styles.words}>
        <Text variant="bodyStrong">
          {t('map.busier.title', { range: rangeName(busier.area.precision) })}
        </Text>
        <Text variant="small" tone="muted">
          {t('map.busier.detail', { messages: countWords(busier.count) })}
        </Text>
      </View>
      <ChevronRight size={18} color={colors.secondary} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
}));
