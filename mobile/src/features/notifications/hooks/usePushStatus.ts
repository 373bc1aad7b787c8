// Whether a push can reach this phone, and the step that would let it.
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession, type Session } from '../../../core/session';
import { aboutQuery } from '../../../services/about';
import type { PushPermission } from '../../../services/push';

export type PushStatus = PushPermission | 'noRelay' | 'noCredentials' | 'unknown';

function permissionQuery({ adapters }: Session) {
  return queryOptions({
    queryKey: ['pushPermission'],
    queryFn: adapters.push?.permission ?? skipToken,
    // It may have changed in the system's settings each time the app returns.
    staleTime: 0,
  });
}

export function usePushStatus(): PushStatus {
  const session = useSession();
  const { data: about } = useQuery(aboutQuery(session.api));
  const { data: permission } = useQuery(permissionQuery(session));

  if (!about) return 'unknown';
  if (!about.pushAvailable) return 'noRelay';
  if (!session.adapters.push) return 'noCredentials';
  return permission ?? 'unknown';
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
  const { adapters } = useSession();
  const status = usePushStatus();
  const ask = useAskForPushes();

  if (status === 'unasked') return { label: t('notifications.turnOn'), onPress: ask };
  if (status !== 'blocked') return null;
  return { label: t('common.openSettings'), onPress: adapters.openSettings };
}
