// The weather's figures, or their outlines while they load.
import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton, Text } from '../../../components/ui';
import { CAPPED_SCALE, makeStyles, radius, space, typeScale, useTheme } from '../../../core/theme';
import { useFormat } from '../../../i18n';
import type { WeatherWords } from '../hooks/useWeather';

export function Readings({ words }: { words: WeatherWords | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();

  return (
    <View aria-busy={!words} style={styles.readings}>
      {words ? (
        <Text variant="display" maxFontSizeMultiplier={CAPPED_SCALE}>
          {words.temperature}
        </Text>
      ) : (
        <Skeleton width={150} height={typeScale.display.lineHeight} radius={radius.group} />
      )}
      <View style={styles.cards}>
        <Reading icon={Droplets} name={t('weather.humidity')} value={words?.humidity} />
        <Reading icon={Wind} name={t('weather.wind')} value={words?.wind} />
      </View>
      <Text variant="small" tone="secondary">
        {words
          ? t('weather.updated', { when: format.relativeTime(words.fetchedAt) })
          : t('common.loading')}
      </Text>
    </View>
  );
}

function Reading({ icon: Icon, name, value }: { icon: LucideIcon; name: string; value?: string }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View accessible style={styles.card}>
      <View style={styles.name}>
        <Icon size={16} color={colors.muted} />
        <Text variant="small" tone="muted">
          {name}
        </Text>
      </View>
      {value ? (
        <Text variant="title">{value}</Text>
      ) : (
        <Skeleton width={72} height={typeScale.title.lineHeight} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  readings: { gap: space.lg },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  card: {
    flexGrow: 1,
    minWidth: '45%',
    gap: space.xs,
    padding: 14,
    borderRadius: radius.group,
    backgroundColor: colors.canvas,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
