// What routes that answer a browser share: forms, a language, a strict policy, and failures as pages.
import accepts from '@fastify/accepts';
import formbody from '@fastify/formbody';
import { pickLanguage, type Language } from '@hereabouts/common';
import type { FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { toHttpRefusal } from '../../core/http/refusals';
import { translator } from '../../core/i18n';
import { layout, STYLE_SOURCE, type Page } from './layout';

const languageChoice = z.object({ ui_locales: z.string() }).catch({ ui_locales: '' });

export async function addPages(
  http: Http,
  { log }: Core,
  addRoutes: (pages: Http) => void,
): Promise<void> {
  await http.register(async (pages: Http) => {
    await pages.register(accepts);
    await pages.register(formbody);
    pages.setErrorHandler((failure, request, reply) => {
      const { status } = toHttpRefusal(failure, log);
      return sendPage(reply.status(status), failurePage(languageOf(request), status));
    });
    addRoutes(pages);
  });
}

/** The options of a page's route: open to all, and no part of the API's description. */
export function pageRoute<Schema extends FastifySchema>(schema: Schema) {
  return { config: { access: 'public' as const }, schema: { ...schema, hide: true } };
}

export function languageOf(request: FastifyRequest): Language {
  const chosen = languageChoice.parse(request.body ?? request.query).ui_locales.split(' ');
  return pickLanguage([...chosen, ...request.languages()]);
}

/** Browsers hold a form's redirect to `form-action` too, so a form names where it may end up. */
export function sendPage(reply: FastifyReply, page: Page, formEndsAt?: string): FastifyReply {
  // This replaces helmet's policy, whose upgrade-insecure-requests breaks forms on plain http.
  const policy = [
    `default-src 'none'`,
    `style-src ${STYLE_SOURCE}`,
    `img-src data:`,
    `base-uri 'none'`,
    `frame-ancestors 'none'`,
    `form-action 'self' ${formEndsAt ? policySource(new URL(formEndsAt)) : ''}`,
  ];
  return reply
    .header('content-security-policy', policy.join('; '))
    .type('text/html; charset=utf-8')
    .send(String(layout(page)));
}

// An app's own scheme has no origin.
function policySource({ origin, protocol }: URL): string {
  return origin === 'null' ? protocol : origin;
}

function failurePage(language: Language, status: number): Page {
  const t = translator(language);
  const kind = status < 500 ? 'refused' : 'failed';
  return { language, title: t(`pages.${kind}.title`), intro: t(`pages.${kind}.body`) };
}
