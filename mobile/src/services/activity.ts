// How many messages cells have had in the last 24 hours.
import type { Activity, ActivityQuery } from '@hereabouts/common';
import type { Api } from './api';

export async function fetchActivity(
  api: Api,
  { precision, parents }: ActivityQuery,
): Promise<Activity> {
  const params = { precision, parents: parents.join(',') };
  return (await api.get<Activity>('/activity', { params })).data;
}
