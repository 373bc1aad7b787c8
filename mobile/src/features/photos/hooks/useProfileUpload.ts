// Uploads a profile photo as soon as it is chosen, and keeps it at hand until that has worked.
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../../../core/session';
import { useErrorText } from '../../../i18n';
import type { PreparedPhoto } from '../../../services/photos/prepare';
import { discardPhoto, uploadPhoto } from '../store/drafts';

export function useProfileUpload(onUploaded: (imageUrl: string) => void) {
  const session = useSession();
  const errorText = useErrorText();
  const [photo, setPhoto] = useState<PreparedPhoto | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const [progress, setProgress] = useState(0);
  const uploading = photo !== null && failure === null;

  function replace(next: PreparedPhoto | null) {
    setPhoto(next);
    setFailure(null);
    setProgress(0);
  }

  const finish = useEffectEvent((imageUrl: string) => {
    onUploaded(imageUrl);
    replace(null);
  });

  useEffect(() => {
    if (photo) return () => discardPhoto(session, photo);
  }, [session, photo]);

  useEffect(() => {
    if (!uploading) return;
    const upload = new AbortController();
    const { signal } = upload;
    uploadPhoto(session, { ...photo, covers: [] }, { signal, onProgress: setProgress }).then(
      ({ imageUrl }) => {
        if (!signal.aborted) finish(imageUrl);
      },
      (error: unknown) => {
        if (!signal.aborted) setFailure(error);
      },
    );
    return () => upload.abort();
  }, [session, photo, uploading]);

  return {
    photo,
    uploading,
    progress,
    failure: failure === null ? null : errorText(failure),
    start: replace,
    retry: () => replace(photo),
    cancel: () => replace(null),
  };
}
