// The temperature in a chat's header, which opens the weather sheet.
import type { Area } from '@hereabouts/common';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import {
  CAPPED_SCALE,
  makeStyles,
  radius,
  space,
  TOUCH_TARGET,
  useTheme,
} from '../../../core/theme';
import { useWeather } from '../hooks/useWeather';
import { WeatherSheet } from './WeatherSheet';

const NO_READING = '–';

export function WeatherChip({ area }: { area: Area }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const weather = useWeather(area);
  const [open, setOpen] = useState(false);
  const { words } = weather;

  return (
    <>
      <Touchable
        aria-label={
          words ? t('weather.chipWith', { temperature: words.temperature }) : t('weather.chip')
        }
        onPress={() => {
          weather.refresh();
          setOpen(true);
        }}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Thermometer size={16} color={words ? colors.text : colors.secondary} />
          <Text
            center
            variant="secondaryStrong"
            tone={words ? 'default' : 'secondary'}
            maxFontSizeMultiplier={CAPPED_SCALE}
            style={styles.reading}
          >
            {words?.brief ?? NO_READING}
          </Text>
        </View>
      </Touchable>
      <WeatherSheet area={area} weather={weather} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingLeft: space.sm,
    paddingRight: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.subtle,
  },
  // As wide as most readings, so that the header holds still when one arrives.
  reading: { minWidth: 24 },
}));
