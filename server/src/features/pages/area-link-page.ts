// Where a shared link lands. Messengers make only web addresses tappable, so it leads on to the app.
import { APP_SCHEME, areaPath, geohashSchema } from '@hereabouts/common';
import { html } from '@remix-run/html-template';
import { z } from 'zod';
import type { Http } from '../../core/http/http';
import { translator } from '../../core/i18n';
import { languageOf, pageRoute, sendPage } from './pages';

/** Open to all, so it shows the code and nothing of the room. */
export function areaLinkPage(pages: Http): void {
  const params = z.object({ geohash: geohashSchema });

  pages.get(areaPath(':geohash'), pageRoute({ params }), (request, reply) => {
    const code = request.params.geohash;
    const language = languageOf(request);
    const t = translator(language);
    return sendPage(reply, {
      language,
      title: t('areaLink.title', { code }),
      intro: t('areaLink.intro'),
      content: html`<a class="button" href="${APP_SCHEME}:/${areaPath(code)}"
          >${t('areaLink.open')}</a
        >
        <p class="hint">${t('areaLink.hint', { code })}</p>`,
    });
  });
}
