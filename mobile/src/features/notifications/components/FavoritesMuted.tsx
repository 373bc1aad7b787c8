// Says so when the favourites' bells are on, yet something the member can mend keeps them silent.
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { useSavePreference } from '../../profile';
import { usePushRemedy, usePushStatus } from '../hooks/usePushStatus';

export function FavoritesMuted() {
  const { t } = useTranslation();
  const { notifyFavorites } = useMe();
  const save = useSavePreference();
  const status = usePushStatus();
  const remedy = usePushRemedy();

  if (remedy) return <Banner icon={BellOff} text={t('notifications.offOnPhone')} action={remedy} />;
  if (notifyFavorites || status !== 'on') return null;
  return (
    <Banner
      icon={BellOff}
      text={t('notifications.offForFavorites')}
      action={{ label: t('notifications.turnOn'), onPress: () => save({ notifyFavorites: true }) }}
    />
  );
}
