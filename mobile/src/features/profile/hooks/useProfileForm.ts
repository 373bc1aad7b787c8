// The profile form: checks it by the server's own rules, saves it, and places each refusal.
import { bioSchema, Refusal, usernameSchema, type Me, type MeChanges } from '@hereabouts/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { meQuery, useMe, useSession } from '../../../core/session';
import { changeAccount } from '../../../services/account';
import { profileKey } from './useProfile';

const fieldsSchema = z.object({
  username: usernameSchema,
  bio: bioSchema,
  photoUrl: z.string().nullable(),
});
type Fields = z.infer<typeof fieldsSchema>;

export function useProfileForm() {
  const me = useMe();
  const { api, queries } = useSession();
  const [uploading, setUploading] = useState(false);
  const form = useForm({
    resolver: zodResolver(fieldsSchema),
    defaultValues: fieldsOf(me),
    mode: 'onTouched',
  });

  const save = form.handleSubmit(async (fields) => {
    const changes = changesTo(form.formState.defaultValues, fields);
    try {
      const saved = await changeAccount(api, changes);
      await queries.cancelQueries(meQuery(api));
      queries.setQueryData(meQuery(api).queryKey, saved);
      void queries.invalidateQueries({ queryKey: profileKey(saved.id) });
    } catch (error) {
      const code = error instanceof Refusal ? error.code : undefined;
      form.setError(fieldAtFault(code, changes), { message: code }, { shouldFocus: true });
    }
  });

  return {
    control: form.control,
    setFocus: form.setFocus,
    uploading,
    setUploading,
    save: () => void save(),
  };
}

function fieldsOf({ username, bio, photoUrl }: Me): Fields {
  return { username: username ?? '', bio, photoUrl };
}

// Only what was edited is sent, so a change made meanwhile on another device survives.
function changesTo(
  before: Partial<Fields> | undefined,
  { username, bio, photoUrl }: Fields,
): MeChanges {
  return {
    ...(username !== before?.username && { username }),
    ...(bio !== before?.bio && { bio }),
    ...(photoUrl !== before?.photoUrl && { photoUrl }),
  };
}

function fieldAtFault(code: Refusal['code'] | undefined, { username, bio }: MeChanges) {
  if (code === 'username_taken') return 'username';
  // The server does not say where a blocked word is, so it is placed only when one text changed.
  if (code === 'blocked_word' && !bio) return 'username';
  if (code === 'blocked_word' && !username) return 'bio';
  return 'root';
}
