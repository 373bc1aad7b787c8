import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, View } from 'react-native';
import {
  confirm,
  Dialog,
  ErrorBoundary,
  Overlays,
  Sheet,
  showToast,
  Text,
} from '../../src/components/ui';

function ask(title: string) {
  let answer!: Promise<boolean>;
  act(() => void (answer = confirm({ title, confirmLabel: 'Yes' })));
  return answer;
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('a question is answered by its buttons, and declined when another replaces it', async () => {
  render(<Overlays>{null}</Overlays>);

  const [replaced, confirmed] = [ask('First?'), ask('Second?')];
  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));
  const cancelled = ask('Third?');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await Promise.all([replaced, confirmed, cancelled])).toEqual([false, true, false]);
  expect(screen.queryByText('Third?')).toBeNull();
});

test('a question is declined when the screens that asked it are gone', async () => {
  render(<Overlays key="member">{null}</Overlays>, { wrapper: View });
  const answer = ask('Block bo?');

  screen.rerender(<Overlays key="visitor">{null}</Overlays>);
  expect(screen.queryByText('Block bo?')).toBeNull();
  expect(await answer).toBe(false);
});

test('the back button closes a dialog before the sheet beneath it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => act(() => void listen.mock.lastCall![1]());
  const onClose = jest.fn();
  render(
    <Sheet open label="Actions" onClose={onClose}>
      <Text>Reply</Text>
    </Sheet>,
    { wrapper: Overlays },
  );
  await screen.findByText('Reply');
  const answer = ask('Sure?');

  pressBack();
  expect(await answer).toBe(false);
  expect(onClose).not.toHaveBeenCalled();

  pressBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a dialog is not remounted when the sheet beneath it leaves', () => {
  const layers = (sheetOpen: boolean) => (
    <>
      <Sheet open={sheetOpen} label="Actions" onClose={jest.fn()}>
        <Text>Reply</Text>
      </Sheet>
      <Dialog open title="Rename" onClose={jest.fn()}>
        {null}
      </Dialog>
    </>
  );
  render(layers(true), { wrapper: Overlays });
  const heading = screen.getByText('Rename');

  screen.rerender(layers(false));
  expect(screen.queryByText('Reply')).toBeNull();
  expect(screen.getByText('Rename') === heading).toBe(true);
});

test('a toast leaves when its action is taken, or by itself', () => {
  const onPress = jest.fn();
  render(<Overlays>{null}</Overlays>);

  act(() => showToast({ text: 'Removed', action: { label: 'Undo', onPress } }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();

  act(() => showToast({ text: 'Saved' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a crash is reported, and the screen can be tried again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }

  render(
    <ErrorBoundary onError={onError}>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(onError).toHaveBeenCalledWith(new Error('Broken'));

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
