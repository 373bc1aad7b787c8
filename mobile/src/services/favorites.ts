// The areas that the member follows.
import type { Favorite, FavoriteChanges, FavoriteList, NewFavorite } from '@hereabouts/common';
import type { Api } from './api';

export const FAVORITES_KEY = ['favorites'];

export async function listFavorites(api: Api): Promise<Favorite[]> {
  return (await api.get<FavoriteList>('/favorites')).data.favorites;
}

export async function addFavorite(api: Api, favorite: NewFavorite): Promise<Favorite> {
  return (await api.post<Favorite>('/favorites', favorite)).data;
}

export async function changeFavorite(
  api: Api,
  id: string,
  changes: FavoriteChanges,
): Promise<Favorite> {
  return (await api.patch<Favorite>(`/favorites/${id}`, changes)).data;
}

export async function removeFavorite(api: Api, id: string): Promise<void> {
  await api.delete(`/favorites/${id}`);
}
