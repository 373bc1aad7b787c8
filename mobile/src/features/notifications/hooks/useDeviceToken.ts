// Keeps the server told of this phone's token, for as long as pushes are allowed.
import { HOUR } from '@hereabouts/common';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useSession } from '../../../core/session';
import { saveDeviceToken, type PushGateway } from '../../../services/push';
import { usePushStatus } from './usePushStatus';

export function useDeviceToken(): void {
  const { api, adapters } = useSession();
  const gateway = usePushStatus() === 'granted' ? adapters.push : undefined;

  async function register({ platform, register: fetchToken }: PushGateway) {
    const token = await fetchToken();
    await saveDeviceToken(api, { token, platform });
    return token;
  }

  // As a query it runs again after a failure, a reconnect or a return: the OS replaces tokens.
  useQuery({
    queryKey: ['deviceToken'],
    queryFn: gateway ? () => register(gateway) : skipToken,
    staleTime: HOUR,
    retry: 3,
  });
}
