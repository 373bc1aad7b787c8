// An image on our server, as expo-image needs it: with the session's token.
import type { ImageSize } from '@hereabouts/common';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useSession } from '../../../core/session';
import { bearerHeader } from '../../../services/api';

export function useImageSource(imageUrl: string | null, size: ImageSize): ImageSource | null {
  const { token, adapters } = useSession();
  const uri = imageUrl && `${adapters.serverUrl}${imageUrl}?size=${size}`;
  // A browser fetches the image again whenever this is a new object.
  return useMemo(() => (uri ? { uri, headers: bearerHeader(token) } : null), [uri, token]);
}
