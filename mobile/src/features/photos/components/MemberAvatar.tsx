// A member's profile photo, in the smallest size that stays sharp, or else their initial.
import type { Author } from '@hereabouts/common';
import { Avatar } from '../../../components/ui';
import { useImageSource } from '../hooks/useImageSource';

const LARGEST_IN_LISTS = 56;

interface Props {
  /** Null for a deleted account. */
  user: (Omit<Author, 'username'> & { username: string | null }) | null;
  size: number;
}

export function MemberAvatar({ user, size }: Props) {
  const source = useImageSource(
    user?.photoUrl ?? null,
    size > LARGEST_IN_LISTS ? 'preview' : 'avatar',
  );
  return <Avatar id={user?.id ?? null} name={user?.username ?? null} size={size} source={source} />;
}
