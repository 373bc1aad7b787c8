// Signs in as a person does: the button, the server's pages, and the code from the mail.
import type { Page } from '@playwright/test';
import type { TestServer } from './server';

export async function signIn(page: Page, server: TestServer, email: string) {
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  const form = await opening;

  await form.getByLabel('E-mail address').fill(email);
  await form.getByRole('button', { name: 'Send code' }).click();
  const codeField = form.getByLabel('Code', { exact: true });
  await codeField.waitFor();
  await codeField.fill(server.inbox.mails.at(-1).code);
  const closing = form.waitForEvent('close');
  await form.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
  await closing;
}
