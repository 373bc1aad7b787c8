// The signed-in member's own account.
import type { Me } from '@hereabouts/common';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from '../../services/api';
import { requiredContext } from '../requiredContext';
import { SAVED_QUERY } from './queries';

export function meQuery(api: Api) {
  return queryOptions({
    ...SAVED_QUERY,
    queryKey: ['me'],
    queryFn: async () => (await api.get<Me>('/me')).data,
  });
}

export const [MeContext, useMe] = requiredContext<Me>('the account');
