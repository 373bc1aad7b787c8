// A labelled input, with its hint or error below and its length beside the label.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, MONO_FONT, radius, space, typeScale, useTheme } from '../../core/theme';
import { Problem } from './Problem';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  counter?: { length: number; max: number };
  mono?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  counter,
  mono,
  style,
  onFocus,
  onBlur,
  ...input
}: Props) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <Text variant="secondaryStrong" style={styles.grow}>
          {label}
        </Text>
        {counter && (
          <Text variant="small" tone={counter.length > counter.max ? 'danger' : 'muted'}>
            {`${counter.length}/${counter.max}`}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          mono && styles.mono,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...input}
      />
      {error ? (
        <View style={styles.line}>
          <CircleAlert size={16} color={colors.danger} style={styles.errorIcon} />
          <Problem text={error} style={styles.grow} />
        </View>
      ) : (
        hint !== undefined && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  line: { flexDirection: 'row', gap: 6 },
  grow: { flex: 1 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.canvas,
    color: colors.text,
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  mono: { fontFamily: MONO_FONT },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  errorIcon: { marginTop: 1 },
}));
