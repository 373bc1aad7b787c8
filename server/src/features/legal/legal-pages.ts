// The terms and the privacy policy, which the app and the app stores link to.
import { PAGE_PATHS, type Language } from '@hereabouts/common';
import { html } from '@remix-run/html-template';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import type { Page } from '../pages/layout';
import { languageOf, pageRoute, sendPage } from '../pages/pages';
import de from './locales/de.json' with { type: 'json' };
import en from './locales/en.json' with { type: 'json' };
import es from './locales/es.json' with { type: 'json' };
import fr from './locales/fr.json' with { type: 'json' };

const TEXTS: Record<Language, typeof en> = { en, es, de, fr };
const DOCUMENTS = ['terms', 'privacy'] as const;

export function legalPages(pages: Http, { settings }: Core): void {
  for (const name of DOCUMENTS) {
    pages.get(PAGE_PATHS[name], pageRoute({}), (request, reply) =>
      sendPage(reply, legalPage(name, languageOf(request), settings.CONTACT_EMAIL)),
    );
  }
}

function legalPage(
  name: (typeof DOCUMENTS)[number],
  language: Language,
  contactEmail: string,
): Page {
  const { title, intro, sections } = TEXTS[language][name];
  const { contact } = TEXTS[language];
  return {
    language,
    title,
    intro,
    content: html`<article>
      ${sections.map(
        ({ heading, points }) =>
          html`<section>
            <h2>${heading}</h2>
            <ul>
              ${points.map((point) => html`<li>${point}</li>`)}
            </ul>
          </section>`,
      )}
      <section>
        <h2>${contact.heading}</h2>
        <p>${contact.body} <a href="mailto:${contactEmail}">${contactEmail}</a></p>
        <p>
          <a href="${PAGE_PATHS.deleteAccount}?ui_locales=${language}">${contact.deleteAccount}</a>
        </p>
      </section>
    </article>`,
  };
}
