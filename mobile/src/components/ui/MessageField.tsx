// The rounded input of a message or a caption, which grows with its text.
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET, typeScale, useTheme } from '../../core/theme';

interface Props extends TextInputProps {
  /** For screen readers. */
  label: string;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

export function MessageField({ label, disabled = false, ...input }: Props) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();

  return (
    <TextInput
      multiline
      editable={!disabled}
      aria-disabled={disabled}
      aria-label={label}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      style={[styles.input, disabled && styles.disabled]}
      {...input}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
    borderRadius: radius.pill,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.subtle,
    color: colors.text,
    fontSize: typeScale.body.fontSize,
    // A browser's field grows with its text only when told to. A phone's always does.
    fieldSizing: 'content',
  },
  disabled: { opacity: 0.45 },
}));
