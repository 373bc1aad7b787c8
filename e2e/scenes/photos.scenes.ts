import { drawPicture, PICTURES } from '@hereabouts/dev/server/seed/pictures';
import { expect, test, UNREACHABLE } from '../support';
import { row } from '../support/chat';
import { button } from '../support/controls';
import { choosePhoto, drag, expectImage, holdUploads, postPhoto } from '../support/photos';

test('sending a photo', async ({ phone, member, shoot }) => {
  const app = await phone({ as: await member({ username: 'river_fox' }) });
  await button(app, 'Add a photo').click();
  await shoot(app, 'photo-source');
  await app.keyboard.press('Escape');

  await choosePhoto(app, await drawPicture('canal'));
  await app.getByRole('textbox', { name: 'Add a caption' }).fill('The canal right now');
  await shoot(app, 'photo-preview');

  await button(app, 'Cover up').click();
  await drag(app.getByRole('img', { name: 'Photo' }), [0.18, 0.76], [0.36, 0.94]);
  await shoot(app, 'photo-cover-up');

  await button(app, 'Describe').click();
  await app.getByRole('textbox', { name: 'Description' }).fill(PICTURES.canal.alt);
  await shoot(app, 'photo-describe');
  await button(app, 'Done').click();

  await shoot(app, 'photo-discard', { askedBy: button(app, 'Close') });
  await button(app, 'Keep editing').click();

  await app.goOffline();
  await expect(button(app, 'Send photo')).toBeDisabled();
  await shoot(app, 'photo-preview-offline');
  await app.goOnline();

  const upload = new Promise((resolve) => app.route('**/images', resolve));
  await button(app, 'Send photo').click();
  await expect(button(app, 'Cancel upload')).toBeVisible();
  await shoot(app, 'photo-uploading');

  await (await upload).abort('connectionreset');
  await expect(row(app, 'The canal right now')).toContainText('Not sent');
  await shoot(app, 'photo-unsent');
});

test('looking at photos', async ({ phone, member, shoot, complaints }) => {
  complaints.allow(UNREACHABLE);
  await postPhoto(await member({ username: 'kwame' }), await drawPicture('kites'));
  await postPhoto(
    await member({ username: 'mei_lin' }),
    await drawPicture('fox'),
    'It waited for green.',
  );
  let failing = /preview/;
  const app = await phone({
    as: await member(),
    before: (page) =>
      page.route('**/images/*', (route) =>
        failing?.test(route.request().url()) ? route.abort('connectionreset') : route.continue(),
      ),
  });

  const loadAgain = button(app, "Photo didn't load. Try again");
  await expect(loadAgain).toHaveCount(2);
  await shoot(app, 'photo-list-failed');

  failing = /full/;
  await loadAgain.first().click();
  await loadAgain.click();
  const fox = button(row(app, 'It waited for green.'), 'Photo');
  await expectImage(fox, 480);
  await shoot(app, 'photo-list');

  await fox.click();
  const loadFullSize = button(app, "Full size didn't load. Try again");
  await expect(loadFullSize).toBeVisible();
  await shoot(app, 'photo-viewer-failed');

  failing = undefined;
  await loadFullSize.click();
  await expectImage(app.getByRole('img', { name: 'Photo' }), 1200);
  await shoot(app, 'photo-viewer');
});

test('a profile photo', async ({ phone, member, shoot, complaints }) => {
  complaints.allow(UNREACHABLE);
  const app = await phone({ as: await member({ username: null }) });
  await button(app, 'Allow').click();
  await app.route('**/images', (route) => route.abort('connectionreset'), { times: 1 });
  await choosePhoto(app, await drawPicture('canal'));
  await expect(app.getByText("The photo wasn't uploaded.")).toBeVisible();
  await shoot(app, 'photo-profile-failed');

  const letUploadThrough = await holdUploads(app);
  await button(app, 'Try again').click();
  await expect(button(app, 'Save')).toBeDisabled();
  await shoot(app, 'photo-profile-uploading');

  letUploadThrough();
  await button(app, 'Change photo').click();
  await shoot(app, 'photo-profile-source');
});
