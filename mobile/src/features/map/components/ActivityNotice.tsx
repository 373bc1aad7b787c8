// Says why cells are shown without their activity.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import type { ActivityStatus } from '../hooks/useActivity';

export function ActivityNotice({
  status,
  onRetry,
}: {
  status: ActivityStatus;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  if (status === 'offline') return <Banner icon={WifiOff} text={t('map.offline')} />;
  if (status !== 'failed') return null;
  return (
    <Banner
      icon={CloudOff}
      text={t('map.failed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
