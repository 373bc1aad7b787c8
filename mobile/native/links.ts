// The system's share sheet, and the links that the system opens the app with.
import { Linking, Share } from 'react-native';
import type { Links } from '../src/services/links';

export function phoneLinks(serverUrl: string): Links {
  return {
    async share(text, path) {
      // Android ignores a separate `url`.
      await Share.share({ message: `${text} ${serverUrl}${path}` });
    },
    onOpen(handle) {
      void Linking.getInitialURL().then((url) => {
        if (url) handle(url);
      });
      const subscription = Linking.addEventListener('url', ({ url }) => handle(url));
      return () => subscription.remove();
    },
  };
}
