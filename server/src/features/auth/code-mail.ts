// The e-mail that carries a code. It loads nothing, so opening it tells nobody.
import type { Language } from '@hereabouts/common';
import { html } from '@remix-run/html-template';
import { translator } from '../../core/i18n';
import type { Mail } from '../../core/mail';
import { DARK, LIGHT, MONO_FONT, SYSTEM_FONT } from '../pages/stylesheet';
import { CODE_MINUTES, type CodePurpose } from './email-codes';

// Many mail programs drop stylesheets, so the light look is inline and only the dark one is not.
const INLINE = {
  body: `margin:0; padding:24px 16px; background:${LIGHT.canvas}`,
  card: `max-width:380px; margin:0 auto; padding:32px 24px; border:1px solid ${LIGHT.border}; border-radius:24px; background:${LIGHT.surface}; color:${LIGHT.secondary}; font:16px/1.5 ${SYSTEM_FONT}; text-align:center`,
  name: `margin:0; color:${LIGHT.text}; font-size:22px`,
  code: `margin:24px 0; padding:16px 0; border-radius:12px; background:${LIGHT.tint}; color:${LIGHT.accent}; font:700 32px/1.25 ${MONO_FONT}; letter-spacing:6px`,
  note: `margin:12px 0 0; font-size:14px`,
};

const DARK_STYLE = html.raw`<style>
  @media (prefers-color-scheme: dark) {
    body { background: ${DARK.canvas} !important }
    h1 { color: ${DARK.text} !important }
    .card { border-color: ${DARK.border} !important; background: ${DARK.surface} !important; color: ${DARK.secondary} !important }
    .code { background: ${DARK.tint} !important; color: ${DARK.accent} !important }
  }
</style>`;

export function codeMail(language: Language, purpose: CodePurpose, code: string): Omit<Mail, 'to'> {
  const t = translator(language);
  const subject = t(`${purpose}.mailSubject`, { code });
  const intro = t(`${purpose}.mailIntro`);
  const notes = [t('codeMail.validity', { minutes: CODE_MINUTES }), t('codeMail.notYou')];

  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${subject}</title>
        ${DARK_STYLE}
      </head>
      <body style="${INLINE.body}">
        <div class="card" role="main" style="${INLINE.card}">
          <h1 style="${INLINE.name}">Hereabouts</h1>
          <p>${intro}</p>
          <p class="code" style="${INLINE.code}">${code}</p>
          ${notes.map((note) => html`<p style="${INLINE.note}">${note}</p>`)}
        </div>
      </body>
    </html>`;
  return { subject, text: [intro, code, ...notes].join('\n\n'), html: String(page) };
}
