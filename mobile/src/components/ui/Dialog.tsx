// A card over the dimmed screen, for a question that needs an answer before going on.
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '../../core/theme';
import { Layer } from './Layer';
import { SheetHeading } from './SheetHeading';
import { useFadeIn } from './useFadeIn';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  body?: string;
  /** Fields, then buttons. */
  children: ReactNode;
}

export function Dialog({ open, ...dialog }: Props) {
  return (
    open && (
      <Layer onClose={dialog.onClose}>
        <DialogCard {...dialog} />
      </Layer>
    )
  );
}

function DialogCard({ onClose, title, body, children }: Omit<Props, 'open'>) {
  const styles = useStyles();
  const fadeIn = useFadeIn();

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeIn]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <SafeAreaView style={[styles.frame, styles.centred]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={styles.card}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <View style={styles.words}>
                <SheetHeading title={title} body={body} />
              </View>
              {children}
            </ScrollView>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, pointerEvents: 'box-none' },
  centred: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  card: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 12px 32px ${colors.shadow}`,
  },
  content: { gap: space.sm, padding: 20 },
  words: { paddingBottom: space.md },
}));
