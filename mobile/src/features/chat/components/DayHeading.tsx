// Names the day of the messages below it.
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { makeStyles, radius, space } from '../../../core/theme';
import { useFormat } from '../../../i18n';

export function DayHeading({ day, now }: { day: string; now: number }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        <Text role="heading" variant="caption" tone="secondary" style={styles.label}>
          {useFormat().dayLabel(day, now)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { alignItems: 'center', paddingVertical: space.sm },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: radius.full,
    backgroundColor: colors.subtle,
  },
  label: { fontWeight: '500' },
}));
