// Changes a preference at once, and puts it back if the server does not take it.
import type { MeChanges } from '@hereabouts/common';
import { useMutation } from '@tanstack/react-query';
import { showFailure } from '../../../components/ui';
import { meQuery, useSession } from '../../../core/session';
import { changeAccount } from '../../../services/account';

const mutationKey = ['preferences'];

export function useSavePreference(): (changes: MeChanges) => void {
  const { api, queries } = useSession();
  const { queryKey } = meQuery(api);

  return useMutation({
    mutationKey,
    // One at a time, so that the server ends on the last choice.
    scope: { id: 'preferences' },
    mutationFn: (changes: MeChanges) => changeAccount(api, changes),
    onMutate: async (changes) => {
      await queries.cancelQueries({ queryKey });
      const before = queries.getQueryData(queryKey);
      queries.setQueryData(queryKey, before && { ...before, ...changes });
      return before;
    },
    onError: (error, changes, before) => {
      const earlier = Object.entries(before ?? {}).filter(([name]) => name in changes);
      queries.setQueryData(queryKey, (me) => me && { ...me, ...Object.fromEntries(earlier) });
      showFailure(error);
    },
    onSettled: () => {
      if (queries.isMutating({ mutationKey }) === 1) void queries.invalidateQueries({ queryKey });
    },
  }).mutate;
}
