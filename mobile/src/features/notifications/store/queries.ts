// What the system allows, and this phone's registration with the server.
import { HOUR } from '@hereabouts/common';
import { queryOptions, skipToken } from '@tanstack/react-query';
import type { Session } from '../../../core/session';
import { registerDevice } from '../../../services/push';

export function permissionQuery({ adapters: { push } }: Session) {
  return queryOptions({
    queryKey: ['pushPermission'],
    queryFn: push?.permission ?? skipToken,
    // It may have changed in the system's settings each time the app returns.
    staleTime: 0,
  });
}

/** As a query it runs again after a failure, a reconnect or a return: the OS replaces tokens. */
export function registrationQuery({ api, adapters: { push } }: Session) {
  return queryOptions({
    queryKey: ['pushRegistration'],
    queryFn: push ? () => registerDevice(api, push) : skipToken,
    staleTime: HOUR,
  });
}
