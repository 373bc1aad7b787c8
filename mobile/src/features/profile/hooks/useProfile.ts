// A member's profile, as anyone may see it.
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../../core/session';
import { fetchProfile } from '../../../services/account';

export const profileKey = (userId: string) => ['profile', userId];

export function useProfile(userId: string) {
  const { api } = useSession();
  return useQuery({
    queryKey: profileKey(userId),
    queryFn: () => fetchProfile(api, userId),
    staleTime: 0,
  });
}
