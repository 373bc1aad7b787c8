// The title of a sheet or a dialog, with an optional line of explanation.
import { StyleSheet, View } from 'react-native';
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

const styles = StyleSheet.create({ heading: { gap: 6 } });
