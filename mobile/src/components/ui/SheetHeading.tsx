// The title of a sheet, with an optional line of explanation.
import { StyleSheet, View } from 'react-native';
import { space } from '../../core/theme';
import { Text } from './Text';

export function SheetHeading({ title, body }: { title: string; body?: string }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="barTitle">
        {title}
      </Text>
      {body !== undefined && (
        <Text variant="secondary" tone="secondary">
          {body}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.xs } });
