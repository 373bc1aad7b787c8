// A patch of lit cells to head a profile. It is drawn from the member's id, and shows no real place.
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../../core/theme';

const ROWS = [0, 1, 2];
const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

export function CellMosaic({ seed }: { seed: string }) {
  const { subtle, canvas, activity } = useTheme().colors;
  const shades = [subtle, canvas, activity[0], activity[0], activity[1], activity[2]];
  const shadeAt = (index: number) =>
    shades[seed.charCodeAt(seed.length - 1 - index) % shades.length] ?? subtle;

  return (
    <View aria-hidden style={styles.mosaic}>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {COLUMNS.map((column) => (
            <View
              key={column}
              style={[styles.cell, { backgroundColor: shadeAt(row * COLUMNS.length + column) }]}
            />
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
