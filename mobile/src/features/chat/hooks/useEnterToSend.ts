// Enter sends from a hardware keyboard, and breaks the line on the screen's keyboard.
import type { TextInputProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** With a hardware keyboard, at most a strip of suggestions is on screen. */
const TALLEST_STRIP = 120;

/** Only a browser reports more than the key. */
interface KeyPress {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
}

export function useEnterToSend(send: () => void): TextInputProps {
  const keysOnScreen = useKeyboardState(({ height }) => height > TALLEST_STRIP);

  return {
    // Neither iOS nor Android says which keyboard a return came from.
    submitBehavior: keysOnScreen ? 'newline' : 'submit',
    onSubmitEditing: send,
    // Android picks its return key at focus, while the behaviour is still "submit".
    returnKeyType: 'none',

    onKeyPress(event) {
      const { key, shiftKey, isComposing }: KeyPress = event.nativeEvent;
      if (key !== 'Enter' || shiftKey !== false || isComposing) return;
      event.preventDefault();
      send();
    },
  };
}
