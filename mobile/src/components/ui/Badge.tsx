// A small count of things that wait. Nothing shows for none.
import { View } from 'react-native';
import { CAPPED_SCALE, makeStyles, radius } from '../../core/theme';
import { Text } from './Text';

const MOST_SHOWN = 99;

export function badgeText(count: number): string {
  return count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count);
}

export function Badge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" tone="onAction" maxFontSizeMultiplier={CAPPED_SCALE}>
        {badgeText(count)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.full,
    backgroundColor: colors.action,
  },
}));
