import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createPhone, locatedIn } from '../../support/phone';

test.each([
  ['shows above the chat', false, 1],
  ['gives way to the keyboard', true, 0],
])('a notice %s', async (_case, isVisible, shown) => {
  useKeyboardState.mockImplementation((select) => select({ isVisible, height: 0 }));
  const locate = async () => locatedIn('u33d9k', { fittingRange: 5 });
  createPhone({ adapters: { locate } }).launch();

  await screen.findByText('No messages here yet. Say hello.');
  expect(screen.queryAllByRole('button', { name: 'Stay here' })).toHaveLength(shown);
});
