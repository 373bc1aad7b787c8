// A small fact about a reported message.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import { radius, space, useTheme } from '../../../core/theme';

export function Tag({
  icon: Icon,
  label,
  danger,
}: {
  icon: LucideIcon;
  label: string;
  danger?: boolean;
}) {
  const { colors } = useTheme();
  const tone = danger ? 'danger' : 'secondary';

  return (
    <View style={[styles.tag, { backgroundColor: danger ? colors.dangerTint : colors.subtle }]}>
      <Icon size={13} color={colors[tone]} />
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
});
