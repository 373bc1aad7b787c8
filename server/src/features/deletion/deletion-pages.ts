// Deleting your account from the web, for someone who no longer has the app.
import { PAGE_PATHS, parseOrRefuse } from '@hereabouts/common';
import { html } from '@remix-run/html-template';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { translator } from '../../core/i18n';
import type { Mailer } from '../../core/mail';
import { codeFlowRoutes } from '../auth/code-flow';
import { sendPage } from '../pages/pages';
import { deleteAccount } from './deletion';

const choicesSchema = z.object({ deleteMessages: z.enum(['on', 'off']).default('off') });

export function deletionPages(pages: Http, core: Core, mailer: Mailer): void {
  codeFlowRoutes(pages, core, mailer, {
    purpose: 'deletion',
    path: PAGE_PATHS.deleteAccount,
    carry: (fields) => parseOrRefuse(choicesSchema, fields),

    ask: (language, { deleteMessages }) =>
      html`<label class="choice">
        <input type="checkbox" name="deleteMessages" ${deleteMessages === 'on' ? 'checked' : ''} />
        ${translator(language)('deletion.alsoMessages')}
      </label>`,

    async finish(reply, { authSubject, language, carried }) {
      const account = await core.db
        .selectFrom('users')
        .select('id')
        .where('authSubject', '=', authSubject)
        .executeTakeFirst();
      const deleteMessages = carried.deleteMessages === 'on';
      if (account) await deleteAccount(core, { userId: account.id, deleteMessages });

      const t = translator(language);
      const outcome = account ? 'done' : 'noAccount';
      return sendPage(reply, {
        language,
        title: t(`deletion.${outcome}.title`),
        intro: t(`deletion.${outcome}.body`),
      });
    },
  });
}
