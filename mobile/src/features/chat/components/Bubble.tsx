// The shape that holds a message: a quote, a photo and text, each if there is one.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { makeStyles, radius, space, useTheme } from '../../../core/theme';
import { usePhotoWidth } from '../../photos';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const LONG_PRESS_MS = 350;

interface Props {
  own: boolean;
  quote?: ReactNode;
  photo?: ReactNode;
  onLongPress?: () => void;
  children: ReactNode;
}

export function Bubble({ own, quote, photo, onLongPress, children }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const photoWidth = usePhotoWidth();

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.bubble,
        own ? styles.own : styles.other,
        Boolean(photo) && { width: photoWidth },
        pressed && onLongPress && styles.pressed,
      ]}
    >
      {own && (
        <LinearGradient colors={colors.ownBubble} {...DIAGONAL} style={StyleSheet.absoluteFill} />
      )}
      {quote}
      {photo && <View style={Boolean(quote) && styles.belowQuote}>{photo}</View>}
      {children}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bubble: { maxWidth: '100%', borderRadius: radius.card, overflow: 'hidden' },
  own: { backgroundColor: colors.action },
  other: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  belowQuote: { marginTop: space.sm },
  pressed: { opacity: 0.8 },
}));
