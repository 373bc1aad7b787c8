// Text at a step of the type scale, in a colour role.
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { MONO_FONT, typeScale, useTheme } from '../../core/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: 'default' | 'secondary' | 'muted' | 'accent' | 'danger' | 'success' | 'onAction';
  /** For area codes. */
  mono?: boolean;
  center?: boolean;
}

export function Text({ variant = 'body', tone = 'default', mono, center, style, ...rest }: Props) {
  const color = useTheme().colors[tone === 'default' ? 'text' : tone];
  return (
    <NativeText
      style={[
        styles.text,
        styles[variant],
        { color },
        mono && styles.mono,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // As on a phone, a long word in a row breaks instead of pushing its neighbours out.
  text: { minWidth: 0 },
  mono: { fontFamily: MONO_FONT },
  center: { textAlign: 'center' },
});
