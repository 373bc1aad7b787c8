// The frame of a screen: keeps its content clear of the system bars and the keyboard.
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';
import { makeStyles } from '../../core/theme';

// Leaves room for a field's error above the keyboard.
const KEYBOARD_CLEARANCE = 72;

interface Props {
  children: ReactNode;
  /** Stays in place above content that scrolls. */
  header?: ReactNode;
  background?: 'surface' | 'canvas';
  /** A tab's screen takes only `top`: the tab bar covers the bottom. */
  edges?: readonly Edge[];
  scroll?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  background = 'surface',
  edges = ['top', 'bottom'],
  scroll,
  contentStyle,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inset = (edge: Edge) => (edges.includes(edge) ? insets[edge] : 0);

  return (
    <View
      style={[
        styles.fill,
        styles[background],
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.surface, { paddingTop: inset('top') }]}>{header}</View>
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, { paddingBottom: inset('bottom') }]}
        >
          <View style={[styles.grow, contentStyle]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, { marginBottom: inset('bottom') }, contentStyle]}>
          {children}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  surface: { backgroundColor: colors.surface },
  canvas: { backgroundColor: colors.canvas },
}));
