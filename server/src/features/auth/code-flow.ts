// The steps that prove an address: ask for it, mail a code, check the code.
import type { Language } from '@hereabouts/common';
import type { SafeHtml } from '@remix-run/html-template';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import type { Mailer } from '../../core/mail';
import type { Page } from '../pages/layout';
import { languageOf, pageRoute, sendPage } from '../pages/pages';
import { authSubjectOf, parseAddress } from './addresses';
import { codeMail } from './code-mail';
import { codePage, emailPage, type Form } from './code-pages';
import { issueCode, parseCode, redeemCode, type CodePurpose } from './email-codes';
import { admitCode, forgiveAddress, giveCodeBack } from './throttle';

interface CodeFlow<Carried> {
  purpose: CodePurpose;
  path: string;
  /** Picks what the forms must pass on out of a request's fields. Runs at every step. */
  carry: (fields: unknown) => Carried;
  /** Shows the carried fields on the first page, which otherwise hides them. */
  ask?: (language: Language, carried: Carried) => SafeHtml;
  finish: (
    reply: FastifyReply,
    proof: { authSubject: string; language: Language; carried: Carried },
  ) => Promise<FastifyReply>;
}

const text = z.string().default('');
const startFields = z.looseObject({ login_hint: text });
const emailFields = z.looseObject({ email: text, sentTo: text });
const codeFields = z.looseObject({ code: text, ticket: z.string(), sentTo: z.string() });

export function codeFlowRoutes<Carried extends Record<string, string>>(
  pages: Http,
  core: Core,
  mailer: Mailer,
  { purpose, path, carry, ask, finish }: CodeFlow<Carried>,
): void {
  function step(request: FastifyRequest, reply: FastifyReply) {
    const language = languageOf(request);
    const carried = carry(request.body ?? request.query);
    const form: Form = { language, purpose, path, carried, questions: ask?.(language, carried) };
    const show = (status: number, page: Page) =>
      sendPage(reply.status(status), page, carried.redirect_uri);
    return { language, carried, form, show };
  }

  pages.get(path, pageRoute({ querystring: startFields }), (request, reply) => {
    const { form, show } = step(request, reply);
    return show(200, emailPage(form, request.query.login_hint));
  });

  // Accounts are not looked up here, so the reply cannot tell whether the address has one.
  pages.post(path, pageRoute({ body: emailFields }), async (request, reply) => {
    const { language, form, show } = step(request, reply);
    const { email, sentTo } = request.body;
    const address = parseAddress(email || sentTo);
    if (!address) return show(400, emailPage(form, email, 'invalid'));

    const asker = { authSubject: authSubjectOf(core.settings.SECRET, address), ip: request.ip };
    if (!(await admitCode(core, asker))) return show(429, emailPage(form, address, 'throttled'));

    const { ticket, code } = await issueCode(core, purpose, asker.authSubject);
    try {
      await mailer.send({ to: address, ...codeMail(language, purpose, code) });
    } catch (failure) {
      core.log.error({ failure }, 'A code could not be mailed');
      await giveCodeBack(core, asker);
      return show(503, emailPage(form, address, 'unsent'));
    }
    return show(200, codePage(form, { ticket, sentTo: address }, sentTo ? 'resent' : undefined));
  });

  pages.post(`${path}/code`, pageRoute({ body: codeFields }), async (request, reply) => {
    const { language, carried, form, show } = step(request, reply);
    const sent = request.body;
    const code = parseCode(sent.code);
    if (!code) return show(400, codePage(form, sent, 'malformed'));

    const outcome = await redeemCode(core, { purpose, ticket: sent.ticket, code });
    if (outcome === 'wrong') return show(400, codePage(form, sent, 'wrong'));
    if (outcome === 'dead') return show(400, emailPage(form, sent.sentTo, 'dead'));

    await forgiveAddress(core, { ...outcome, ip: request.ip });
    return finish(reply, { ...outcome, language, carried });
  });
}
