// Says so while the server cannot be reached.
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../core/network';
import { Banner } from './ui';

export function OfflineBanner() {
  const { t } = useTranslation();
  return useConnection() === 'offline' && <Banner icon={WifiOff} text={t('common.offline')} />;
}
