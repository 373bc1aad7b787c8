// The frame around every page. The `html` tag escapes whatever is put into it.
import { createHash } from 'node:crypto';
import { PAGE_PATHS, type Language } from '@hereabouts/common';
import { html, type SafeHtml } from '@remix-run/html-template';
import { translator } from '../../core/i18n';
import { STYLESHEET } from './stylesheet';

export interface Page {
  language: Language;
  title: string;
  intro: string | SafeHtml;
  content?: SafeHtml;
}

const LOGO = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">' +
    '<linearGradient id="glow" x2="1" y2="1"><stop stop-color="#f97316"/><stop offset="1" stop-color="#e11d48"/></linearGradient>' +
    '<rect width="64" height="64" rx="15" fill="url(#glow)"/>' +
    '<path d="M17 0v64M47 0v64M0 17h64M0 43h64" stroke="#fff" stroke-opacity=".35" stroke-width="1.5"/>' +
    '<path d="M23 17h18a6 6 0 0 1 6 6v14a6 6 0 0 1-6 6H27l-10 8V23a6 6 0 0 1 6-6z" fill="#fff"/>' +
    '</svg>',
)}`;

const STYLE = html.raw`<style>${STYLESHEET}</style>`;
/** What a content security policy must allow for the inline stylesheet. */
export const STYLE_SOURCE = `'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`;

export function layout({ language, title, intro, content }: Page): SafeHtml {
  const t = translator(language);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Hereabouts</title>
        <link rel="icon" href="${LOGO}" />
        ${STYLE}
      </head>
      <body>
        <main>
          <header>
            <img src="${LOGO}" alt="Hereabouts" width="56" height="56" />
            <h1>${title}</h1>
            <p>${intro}</p>
          </header>
          ${content}
        </main>
        <footer class="links">
          <a href="${PAGE_PATHS.terms}?ui_locales=${language}" target="_blank"
            >${t('pages.terms')}</a
          >
          <a href="${PAGE_PATHS.privacy}?ui_locales=${language}" target="_blank"
            >${t('pages.privacy')}</a
          >
        </footer>
      </body>
    </html>`;
}
