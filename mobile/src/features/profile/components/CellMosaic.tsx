// A patch of cells in a member's colour. Their id draws the pattern; it shows no real place.
import { StyleSheet, View } from 'react-native';
import { useAvatarColors } from '../../../components/ui';
import { radius, space, useTheme } from '../../../core/theme';

const ROWS = [0, 1, 2];
const COLUMNS = [0, 1, 2, 3, 4, 5, 6];
const STRENGTHS = 4;
const FAINTEST = { light: 0.06, dark: 0.16 };

export function CellMosaic({ userId }: { userId: string | null }) {
  const { scheme } = useTheme();
  const { initial } = useAvatarColors(userId);

  function shadeOf(cell: number) {
    const strength = 1 + ((userId?.charCodeAt(cell) ?? 0) % STRENGTHS);
    return { backgroundColor: initial, opacity: strength * FAINTEST[scheme] };
  }

  return (
    <View aria-hidden style={styles.mosaic}>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {COLUMNS.map((column) => (
            <View key={column} style={[styles.cell, shadeOf(row * COLUMNS.length + column)]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { gap: space.xs, borderRadius: radius.group, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: space.xs },
  cell: { flex: 1, height: 38, borderRadius: radius.small },
});
