import { expect, HOME, test } from '../support';

test.use({ viewport: { width: 390, height: 844 } });

const SIGN_IN = new URLSearchParams({
  client_id: 'hereabouts',
  redirect_uri: 'hereabouts://auth',
  code_challenge: 'A'.repeat(43),
  code_challenge_method: 'S256',
});

// These pages keep the language that they were asked for in, so they are asked in the wordiest.
test('the server’s pages and its e-mail, in German', async ({ page, server, shoot }) => {
  await page.goto(`${server.url}/auth/authorize?${SIGN_IN}&ui_locales=de`);
  const send = page.getByRole('button', { name: 'Code senden' });
  // The content security policy has let the stylesheet in.
  await expect(send).toHaveCSS('background-color', 'rgb(207, 69, 0)');
  await shoot(page, 'page-sign-in');

  await page.getByRole('textbox').fill('ana@example.org');
  await send.click();
  await page.getByRole('button', { name: 'Erneut senden' }).click();
  await expect(page.getByText('neuen Code')).toBeVisible();
  expect(server.inbox.mails).toHaveLength(2);
  await page.getByRole('textbox').fill('123');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('6 Ziffern');
  await shoot(page, 'page-code');

  for (const path of ['delete-account', 'privacy', `area/${HOME}`]) {
    await page.goto(`${server.url}/${path}?ui_locales=de`);
    await shoot(page, `page-${path.split('/')[0]}`);
  }

  await page.goto('about:blank');
  await page.setContent(server.inbox.mails.at(-1).html);
  await shoot(page, 'page-mail');
});
