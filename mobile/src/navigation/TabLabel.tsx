// A tab's name and then its badge, in the order that they are spoken. The tab bar's own badge comes first.
import { StyleSheet, View } from 'react-native';
import { Badge, Text } from '../components/ui';
import { space } from '../core/theme';

export function TabLabel({ title, color, count }: { title: string; color: string; count: number }) {
  return (
    <>
      <Text numberOfLines={1} allowFontScaling={false} style={[styles.title, { color }]}>
        {title}
      </Text>
      <View style={styles.badge}>
        <Badge count={count} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // It may use its tab's padding, which German needs on a small phone.
  title: {
    maxWidth: 120,
    marginHorizontal: -space.xs,
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '500',
  },
  badge: { position: 'absolute', top: space.xxs, left: '50%', marginLeft: space.xs },
});
