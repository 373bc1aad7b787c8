// A spinner that screen readers can name. On a phone, ActivityIndicator ignores `aria-label`.
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  label: string;
  color: string;
  style: StyleProp<ViewStyle>;
}

export function Spinner({ label, color, style }: Props) {
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.frame, style]}>
      <ActivityIndicator aria-hidden color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { justifyContent: 'center' } });
