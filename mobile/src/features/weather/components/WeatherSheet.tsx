// Temperature, humidity and wind at the centre of an area.
import type { Area } from '@hereabouts/common';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, Sheet, Text } from '../../../components/ui';
import type { AreaWeather } from '../hooks/useWeather';
import { Readings } from './Readings';

interface Props {
  area: Area;
  weather: AreaWeather;
  open: boolean;
  onClose: () => void;
}

export function WeatherSheet({ area, weather, open, onClose }: Props) {
  const { t } = useTranslation();

  return (
    <Sheet open={open} onClose={onClose} label={t('weather.chip')}>
      <Text role="heading" variant="barTitle">
        <Trans
          t={t}
          i18nKey="weather.title"
          values={{ code: area.geohash }}
          components={{ code: <Text variant="bodyStrong" tone="accent" mono /> }}
        />
      </Text>
      {weather.words || weather.loading ? (
        <Readings words={weather.words} />
      ) : (
        <Unavailable {...weather} />
      )}
    </Sheet>
  );
}

function Unavailable({ offline, refresh }: AreaWeather) {
  const { t } = useTranslation();
  const title = t('weather.unavailable');
  if (offline) return <EmptyState icon={WifiOff} title={title} body={t('weather.offline')} />;

  return (
    <EmptyState icon={CloudOff} title={title}>
      <Button
        size="small"
        icon={RotateCw}
        label={t('common.retry')}
        onPress={refresh}
        style={styles.retry}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ retry: { alignSelf: 'center' } });
