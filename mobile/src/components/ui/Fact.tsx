// A short statement with an icon and a line or two of explanation.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../core/theme';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function Fact({ icon, title, body }: { icon: LucideIcon; title: string; body: string }) {
  return (
    <View accessible style={styles.fact}>
      <IconTile icon={icon} />
      <View style={styles.words}>
        <Text variant="secondaryStrong">{title}</Text>
        <Text variant="secondary" tone="secondary">
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.md + space.xxs },
  words: { flex: 1 },
});
