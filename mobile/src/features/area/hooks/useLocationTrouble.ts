// Why there is no fix, and the one step most likely to mend it.
import type { LucideIcon } from 'lucide-react-native';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../core/session';
import { useLocate } from './useLocate';

export interface NoticeAction {
  label: string;
  onPress: () => void;
  busy?: boolean;
}

export interface Notice {
  kind: string;
  icon: LucideIcon;
  title: string;
  body: string;
  action: NoticeAction;
}

export function useLocationTrouble(): Notice | null {
  const { t } = useTranslation();
  const { adapters } = useSession();
  const { outcome, busy, request } = useLocate();
  if (outcome === null || outcome.status === 'located') return null;

  const locating = { onPress: () => void request(), busy };
  const retry = { ...locating, label: t('common.retry') };
  const remedies = {
    unasked: { icon: MapPin, action: { ...locating, label: t('area.allow') } },
    denied: {
      icon: MapPinOff,
      action: { label: t('common.openSettings'), onPress: adapters.openSettings },
    },
    servicesOff: { icon: MapPinOff, action: retry },
    noFix: { icon: LocateOff, action: retry },
  };
  const kind = outcome.status;
  return { kind, title: t(`area.${kind}.title`), body: t(`area.${kind}.body`), ...remedies[kind] };
}
