// The member's own posts: where they are, what they say, and deleting them.
import type { Geohash } from '@hereabouts/common';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirm, showFailure, showToast } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { deleteOwnPosts, fetchOwnPosts, fetchPostedAreas } from '../../../services/ownPosts';

const OWN_POSTS = 'own-posts';

export function usePostedAreas() {
  const { api } = useSession();
  return useQuery({ queryKey: [OWN_POSTS], queryFn: () => fetchPostedAreas(api), gcTime: 0 });
}

export function useOwnPosts(geohash: Geohash) {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [OWN_POSTS, geohash],
    queryFn: ({ pageParam }) => fetchOwnPosts(api, geohash, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.messages),
    gcTime: 0,
  });
}

/** In one area, or with no area given, everywhere. Asks first. */
export function useDeletePosts(geohash?: Geohash, onDeleted?: () => void) {
  const { t } = useTranslation();
  const { api, queries } = useSession();

  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteOwnPosts(api, geohash),
    onSuccess: () => showToast({ text: t('settings.posts.deleted') }),
    onError: showFailure,
    onSettled: () => queries.invalidateQueries({ queryKey: [OWN_POSTS] }),
  });

  async function ask() {
    const confirmed = await confirm({
      title: geohash
        ? t('settings.posts.deleteHereQuestion', { code: geohash })
        : t('settings.posts.deleteAllQuestion'),
      body: t('settings.posts.deleteEffect'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) mutate(undefined, { onSuccess: onDeleted });
  }

  return { deletePosts: () => void ask(), busy: isPending };
}
