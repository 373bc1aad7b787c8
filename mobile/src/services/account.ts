// The member's own account, other members' profiles, and who runs the server.
import type { Me, MeChanges, Profile } from '@hereabouts/common';
import type { Api } from './api';

export async function changeAccount(api: Api, changes: MeChanges): Promise<Me> {
  return (await api.patch<Me>('/me', changes)).data;
}

export async function deleteAccount(api: Api, deleteMessages: boolean): Promise<void> {
  await api.delete('/me', { params: { deleteMessages } });
}

export async function signOutOtherDevices(api: Api): Promise<void> {
  await api.delete('/me/sessions');
}

/** All that the server holds about the member, as JSON laid out for reading. */
export async function fetchExport(api: Api): Promise<string> {
  return JSON.stringify((await api.get<unknown>('/me/export')).data, null, 2);
}

export async function fetchProfile(api: Api, userId: string): Promise<Profile> {
  return (await api.get<Profile>(`/users/${userId}`)).data;
}
