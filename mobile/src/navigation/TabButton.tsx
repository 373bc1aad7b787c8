// A tab with its badge after its name, as they are spoken. The tab bar's own badge comes first.
import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/ui';
import { space } from '../core/theme';

export function TabButton({
  count,
  children,
  ...button
}: BottomTabBarButtonProps & { count: number }) {
  return (
    <PlatformPressable {...button}>
      {children}
      <View style={styles.badge}>
        <Badge count={count} />
      </View>
    </PlatformPressable>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: space.xxs, left: '50%', marginLeft: space.xs },
});
