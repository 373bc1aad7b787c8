import { expect, test } from '../support';

test.use({ viewport: { width: 390, height: 844 } });

const SIGN_IN = new URLSearchParams({
  client_id: 'hereabouts',
  redirect_uri: 'hereabouts://auth',
  code_challenge: 'A'.repeat(43),
  code_challenge_method: 'S256',
});

test('the server’s pages and its e-mail', async ({ page, server, shoot }) => {
  await page.goto(`${server.url}/auth/authorize?${SIGN_IN}`);
  const send = page.getByRole('button', { name: 'Send code' });
  // The content security policy has let the stylesheet in.
  await expect(send).toHaveCSS('background-color', 'rgb(207, 69, 0)');
  await shoot(page, 'page-sign-in');

  await page.getByLabel('E-mail address').fill('ana@example.org');
  await send.click();
  await page.getByRole('button', { name: 'Send it again' }).click();
  await expect(page.getByText('We sent a new code to ana@example.org')).toBeVisible();
  await page.getByLabel('Code').fill('123');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter the 6 digits from the e-mail.');
  await shoot(page, 'page-code');

  for (const name of ['delete-account', 'privacy']) {
    await page.goto(`${server.url}/${name}`);
    await shoot(page, `page-${name}`);
  }

  await page.goto('about:blank');
  await page.setContent(server.inbox.mails.at(-1).html);
  await shoot(page, 'page-mail');
});
