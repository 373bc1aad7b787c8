// Says why a message did not go, aloud too.
import { useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '../../../components/ui';

export function Problem({ text, style }: { text: string; style: StyleProp<TextStyle> }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  return (
    <Text role="alert" variant="small" tone="danger" style={style}>
      {text}
    </Text>
  );
}
