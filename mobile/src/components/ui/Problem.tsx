// Says what went wrong, aloud too: on a phone, the alert role alone makes no screen reader speak.
import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
}

export function Problem({ text, ...look }: Props) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Text role="alert" variant="small" tone="danger" {...look}>
      {text}
    </Text>
  );
}
