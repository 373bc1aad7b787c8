// Whether a push can reach this phone, and the step that would let it.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../core/session';
import { aboutQuery } from '../../../services/about';
import { permissionQuery, registrationQuery } from '../store/queries';

type PushStatus =
  'unknown' | 'noRelay' | 'noCredentials' | 'unasked' | 'blocked' | 'unregistered' | 'on';

/** Also registers this phone as soon as pushes are allowed. */
export function usePushStatus(): PushStatus {
  const session = useSession();
  const { data: about } = useQuery(aboutQuery(session.api));
  const { data: permission = 'unknown' } = useQuery(permissionQuery(session));
  const registration = useQuery({
    ...registrationQuery(session),
    enabled: about?.pushAvailable === true && permission === 'granted',
  });

  if (!about) return 'unknown';
  if (!about.pushAvailable) return 'noRelay';
  if (!session.adapters.push) return 'noCredentials';
  if (permission !== 'granted') return permission;
  return registration.isFetched && !registration.data ? 'unregistered' : 'on';
}

/** Opens the system's prompt, unless it has been answered or no push could come anyway. */
export function useAskForPushes(): () => void {
  const session = useSession();
  const status = usePushStatus();
  return () => {
    if (status !== 'unasked') return;
    session.adapters.push
      ?.askPermission()
      .then(() => session.queries.invalidateQueries(permissionQuery(session)))
      .catch(session.adapters.reportCrash);
  };
}

export function usePushRemedy(): { label: string; onPress: () => void } | null {
  const { t } = useTranslation();
  const session = useSession();
  const ask = useAskForPushes();
  const register = () => void session.queries.invalidateQueries(registrationQuery(session));

  switch (usePushStatus()) {
    case 'unasked':
      return { label: t('notifications.turnOn'), onPress: ask };
    case 'blocked':
      return { label: t('common.openSettings'), onPress: session.adapters.openSettings };
    case 'unregistered':
      return { label: t('common.retry'), onPress: register };
    default:
      return null;
  }
}
