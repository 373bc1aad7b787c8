// The notifications group of Settings: what to be told about, and whether it can arrive.
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Toggle } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { useOpenArea } from '../../area';
import { useSavePreference } from '../../profile';
import { useAskForPushes, usePushRemedy, usePushStatus } from '../hooks/usePushStatus';

export function NotificationToggles() {
  const { t } = useTranslation();
  const me = useMe();
  const area = useOpenArea();
  const save = useSavePreference();
  const status = usePushStatus();
  const remedy = usePushRemedy();
  const ask = useAskForPushes();

  function setArea(notifyCurrentArea: boolean) {
    save({ notifyCurrentArea, lastArea: notifyCurrentArea ? area?.geohash : undefined });
    if (notifyCurrentArea) ask();
  }

  function setFavorites(notifyFavorites: boolean) {
    save({ notifyFavorites });
    if (notifyFavorites) ask();
  }

  return (
    <ListGroup title={t('notifications.title')} footnote={t('notifications.footnote')}>
      <ListRow
        icon={MessageCircle}
        label={t('notifications.area')}
        detail={t('notifications.areaDetail')}
        right={
          <Toggle label={t('notifications.area')} value={me.notifyCurrentArea} onChange={setArea} />
        }
      />
      <ListRow
        icon={Star}
        label={t('notifications.favorites')}
        right={
          <Toggle
            label={t('notifications.favorites')}
            value={me.notifyFavorites}
            onChange={setFavorites}
          />
        }
      />
      {status !== 'unknown' && (
        <ListRow
          icon={status === 'on' ? Bell : BellOff}
          label={t(`notifications.status.${status}`)}
          value={remedy?.label}
          onPress={remedy?.onPress}
          chevron={remedy !== null}
        />
      )}
    </ListGroup>
  );
}
