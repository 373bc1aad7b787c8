// An area's weather, ready to show.
import { MINUTE, type Area, type Weather } from '@hereabouts/common';
import { useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../../core/network';
import { useSession } from '../../../core/session';
import { useFormat } from '../../../i18n';
import { isOutage } from '../../../services/api';
import { fetchWeather } from '../../../services/weather';
import { inLocalUnits } from '../units';

export interface WeatherWords {
  /** "14°" */
  brief: string;
  /** "14 °C" */
  temperature: string;
  humidity: string;
  wind: string;
  fetchedAt: string;
}

export interface AreaWeather {
  words: WeatherWords | null;
  loading: boolean;
  offline: boolean;
  refresh: () => void;
}

export function useWeather({ geohash }: Area): AreaWeather {
  const { api } = useSession();
  const offline = useConnection() === 'offline';
  const toWords = useWeatherWords();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['weather', geohash],
    queryFn: () => fetchWeather(api, geohash),
    enabled: !offline,
    refetchInterval: 10 * MINUTE,
  });

  // The last reading outlasts a lost connection, but not the server's word that there is none.
  const usable = data && (!error || isOutage(error));
  return {
    words: usable ? toWords(data) : null,
    loading: isFetching,
    offline,
    refresh() {
      if (!offline) void refetch({ cancelRefetch: false });
    },
  };
}

function useWeatherWords(): (weather: Weather) => WeatherWords {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ regionCode }] = useLocales();

  return (weather) => {
    const { degrees, scale, speed, speedUnit } = inLocalUnits(weather, regionCode);
    return {
      brief: `${format.number(degrees)}°`,
      temperature: t(`weather.${scale}`, { value: format.number(degrees) }),
      humidity: t('weather.percent', { value: format.number(weather.humidity) }),
      wind: t(`weather.${speedUnit}`, { value: format.number(speed, 1) }),
      fetchedAt: weather.fetchedAt,
    };
  };
}
