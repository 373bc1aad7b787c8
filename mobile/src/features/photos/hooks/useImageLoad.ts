// Whether an image failed to load. It is tried again on request, and when the connection returns.
import { useCallback, useEffect, useState } from 'react';
import { connectionStore } from '../../../core/network';
import { useSession } from '../../../core/session';

export function useImageLoad(imageUrl: string) {
  const session = useSession();
  // The address and not a flag, because a list reuses a row for another message.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [attempt, setAttempt] = useState(0);
  const failed = failedUrl === imageUrl;

  const retry = useCallback(() => {
    setFailedUrl(null);
    setAttempt((count) => count + 1);
  }, []);

  useEffect(() => {
    if (!failed) return;
    return connectionStore(session).subscribe((connection) => {
      if (connection === 'online') retry();
    });
  }, [failed, retry, session]);

  return { attempt, failed, retry, onError: () => setFailedUrl(imageUrl) };
}
