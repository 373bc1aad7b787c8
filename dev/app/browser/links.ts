// A browser has no share sheet or app scheme, so a link is this page with the path after a #.
import { showToast } from '@hereabouts/mobile/src/components/ui';
import type { Links } from '@hereabouts/mobile/src/services/links';

// The tab itself, also when the app is framed beside the dev panel.
const tab = window.parent;

export const pageLinks: Links = {
  async share(text, path) {
    await navigator.clipboard.writeText(`${text} ${location.origin}/#${path}`);
    showToast({ text: 'Link copied. On a phone, this opens the share sheet.' });
  },

  onOpen(handle) {
    function open() {
      const { hash, href, pathname, search } = tab.location;
      if (!hash) return;
      // Used up, as on a phone, so that a reload does not open it again.
      tab.history.replaceState(null, '', pathname + search);
      handle(href);
    }
    open();
    tab.addEventListener('hashchange', open);
    return () => tab.removeEventListener('hashchange', open);
  },
};
