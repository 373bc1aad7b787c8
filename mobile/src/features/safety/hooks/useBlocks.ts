// Whom the member has blocked. The list is kept on the phone, so blocks also hold offline.
import type { Author } from '@hereabouts/common';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showFailure, showToast } from '../../../components/ui';
import { SAVED_QUERY, useSession } from '../../../core/session';
import type { Api } from '../../../services/api';
import { addBlock, fetchBlocks, removeBlock } from '../../../services/safety';

function blocksQuery(api: Api) {
  return queryOptions({ ...SAVED_QUERY, queryKey: ['blocks'], queryFn: () => fetchBlocks(api) });
}

/** Asked for afresh, since a blocked member may have changed their name. */
export function useBlocks() {
  return useQuery({ ...blocksQuery(useSession().api), staleTime: 0 });
}

export function useBlockedIds(): ReadonlySet<string> {
  const { data: blocks } = useQuery(blocksQuery(useSession().api));
  return useMemo(() => new Set(blocks?.map((block) => block.blockedId)), [blocks]);
}

/** Follows the blocks made and lifted on the member's other devices. Mount it once. */
export function useFollowBlocks(): void {
  const { api, queries, realtime } = useSession();
  useEffect(
    () => realtime.on('blocks:changed', () => void queries.invalidateQueries(blocksQuery(api))),
    [api, queries, realtime],
  );
}

/** Asks first. The person is then hidden at once, and comes back if the server refuses. */
export function useBlockMember(): (user: Author) => Promise<void> {
  const { t } = useTranslation();
  const { api } = useSession();
  const list = useListEdits();

  const { mutate } = useMutation({
    mutationFn: (user: Author) => addBlock(api, user.id),
    scope: { id: 'blocks' },
    onMutate: list.add,
    onSuccess: (_, { username }) => showToast({ text: t('safety.block.done', { username }) }),
    onError: (error, user) => {
      list.remove(user);
      showFailure(error);
    },
    onSettled: list.refresh,
  });

  return async (user) => {
    const confirmed = await confirm({
      title: t('safety.block.question', { username: user.username }),
      body: t('safety.block.effect'),
      confirmLabel: t('safety.block.action'),
      danger: true,
    });
    if (confirmed) mutate(user);
  };
}

/** Waits for the server: the chat reloads on an unblock, and must find the messages back. */
export function useUnblock(user: Author) {
  const { t } = useTranslation();
  const { api } = useSession();
  const list = useListEdits();

  const { mutate, isPending } = useMutation({
    mutationFn: () => removeBlock(api, user.id),
    scope: { id: 'blocks' },
    onSuccess: () => {
      list.remove(user);
      showToast({ text: t('safety.unblock.done', { username: user.username }) });
    },
    onError: showFailure,
    onSettled: list.refresh,
  });
  return { unblock: () => mutate(), busy: isPending };
}

function useListEdits() {
  const { api, queries } = useSession();
  const { queryKey } = blocksQuery(api);

  return {
    add: async (user: Author) => {
      await queries.cancelQueries({ queryKey });
      queries.setQueryData(queryKey, (blocks = []) => [
        { blockedId: user.id, user, createdAt: new Date().toISOString() },
        ...blocks.filter((block) => block.blockedId !== user.id),
      ]);
    },
    remove: (user: Author) => {
      queries.setQueryData(queryKey, (blocks) =>
        blocks?.filter((block) => block.blockedId !== user.id),
      );
    },
    refresh: () => void queries.invalidateQueries({ queryKey }),
  };
}
