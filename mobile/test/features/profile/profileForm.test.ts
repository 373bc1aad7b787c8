import { Refusal } from '@hereabouts/common';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createPhone, ME } from '../../support/phone';

const press = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

test('setup explains each refusal, keeps what was typed, and sends tidy values', async () => {
  const patch = jest
    .fn(({ body }) => ({ ...ME, ...body }))
    .mockRejectedValueOnce(new Refusal('username_taken'))
    .mockRejectedValueOnce(new Refusal('unavailable'));
  createPhone({ me: { username: null }, routes: { 'PATCH /me': patch } }).launch();

  await press('Allow');
  await type('Username', 'no spaces');
  await type('Bio', '🦊'.repeat(161));
  await press('Save');
  await screen.findByText('Use 3 to 20 letters (a–z), digits or underscores.');
  expect(screen.getByText('A bio can have up to 160 characters.')).toBeOnTheScreen();
  expect(screen.getByText('161/160')).toBeOnTheScreen();
  expect(patch).not.toHaveBeenCalled();

  await type('Username', ' river_fox ');
  await type('Bio', '🦊'.repeat(160));
  await press('Save');
  await screen.findByText('That username is taken.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'That username is taken.',
  );
  await press('Save');
  await screen.findByText(/^Can't reach the server/);
  await press('Save');

  await screen.findByText('Settings');
  expect(patch.mock.lastCall[0].body).toEqual({ username: 'river_fox', bio: '🦊'.repeat(160) });
});

test('the editor asks before losing edits, and saves only what changed', async () => {
  const patch = jest.fn(({ body }) => ({ ...ME, ...body }));
  createPhone({ routes: { 'PATCH /me': patch } }).launch();
  fireEvent.press(await screen.findByText('Settings'));
  await press(/Edit/);

  await type('Bio', 'Owns a ladder.');
  await press('Back');
  await press('Keep editing');
  await press('Save');
  await screen.findByText('Profile saved.');
  expect(patch.mock.lastCall[0].body).toEqual({ bio: 'Owns a ladder.' });

  fireEvent.press(await screen.findByText('Settings'));
  await press(/Edit/);
  await type('Bio', 'Lost the ladder.');
  await press('Back');
  await press('Discard');
  expect(await screen.findByText('Owns a ladder.')).toBeOnTheScreen();
  expect(patch).toHaveBeenCalledTimes(1);
});
