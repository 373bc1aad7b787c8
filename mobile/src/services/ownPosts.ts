// The member's own posts, gathered by area.
import type { Geohash, OwnPosts, PostedAreas } from '@hereabouts/common';
import type { Api } from './api';

export async function fetchPostedAreas(api: Api) {
  return (await api.get<PostedAreas>('/me/areas')).data.areas;
}

export async function fetchOwnPosts(api: Api, geohash: Geohash, before: string | null) {
  return (await api.get<OwnPosts>('/me/messages', { params: { geohash, before } })).data;
}

/** In one area, or with no area given, everywhere. */
export async function deleteOwnPosts(api: Api, geohash?: Geohash): Promise<void> {
  await api.delete('/me/messages', { params: { geohash } });
}
