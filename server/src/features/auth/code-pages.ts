// The two forms that prove an address. They need neither scripts nor cookies.
import type { Language } from '@hereabouts/common';
import { html, type SafeHtml } from '@remix-run/html-template';
import { translator } from '../../core/i18n';
import type { Page } from '../pages/layout';
import { CODE_DIGITS, CODE_MINUTES, type CodePurpose } from './email-codes';

export interface Form {
  language: Language;
  purpose: CodePurpose;
  path: string;
  /** Passed on from form to form. */
  carried: Record<string, string>;
  questions: SafeHtml | undefined;
}

type EmailProblem = 'invalid' | 'throttled' | 'unsent' | 'dead';
type CodeProblem = 'wrong' | 'malformed';

export function emailPage(form: Form, typed: string, problem?: EmailProblem): Page {
  const t = translator(form.language);
  return {
    language: form.language,
    title: t(`${form.purpose}.title`),
    intro: t(`${form.purpose}.intro`),
    content: html`<form method="post" action="${form.path}" novalidate>
      ${hiddenFields({ ui_locales: form.language })}
      ${field({
        name: 'email',
        label: t('emailForm.label'),
        hint: t('emailForm.hint'),
        problem: problem && t(`emailForm.${problem}`),
        attributes: html`type="email" autocomplete="email" autocapitalize="none" value="${typed}"`,
      })}
      ${form.questions ?? hiddenFields(form.carried)}
      <button type="submit">${t('emailForm.submit')}</button>
    </form>`,
  };
}

interface Sent {
  ticket: string;
  sentTo: string;
}

export function codePage(
  form: Form,
  { ticket, sentTo }: Sent,
  news?: CodeProblem | 'resent',
): Page {
  const t = translator(form.language);
  const facts = { digits: CODE_DIGITS, minutes: CODE_MINUTES };
  const carried = { ...form.carried, ui_locales: form.language };
  const resent = news === 'resent';
  return {
    language: form.language,
    title: t('codeForm.title'),
    intro: html`${t(resent ? 'codeForm.resent' : 'codeForm.intro', facts)}
      <strong>${sentTo}</strong>`,
    content: html`<form method="post" action="${form.path}/code" novalidate>
      ${hiddenFields({ ...carried, ticket, sentTo })}
      ${field({
        name: 'code',
        label: t('codeForm.label'),
        hint: t('codeForm.hint', facts),
        problem: news && !resent ? t(`codeForm.${news}`, facts) : undefined,
        attributes: html`type="text" inputmode="numeric" autocomplete="one-time-code"`,
      })}
      <button type="submit" class="${form.purpose}">${t(`${form.purpose}.confirm`)}</button>
      <div class="links">
        <button formaction="${form.path}">${t('codeForm.resend')}</button>
        <a href="${form.path}?${String(new URLSearchParams(carried))}"
          >${t('codeForm.otherAddress')}</a
        >
      </div>
    </form>`,
  };
}

interface Field {
  name: string;
  label: string;
  hint: string;
  problem: string | undefined;
  attributes: SafeHtml;
}

function field({ name, label, hint, problem, attributes }: Field): SafeHtml {
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      ${attributes}
      required
      autofocus
      aria-invalid="${problem !== undefined}"
      aria-describedby="note"
    />
    ${problem ? html`<p id="note" role="alert">${problem}</p>` : html`<p id="note">${hint}</p>`}
  </div>`;
}

function hiddenFields(fields: Record<string, string>): SafeHtml[] {
  return Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}
