// The Map tab.
import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { IconButton, Screen, Text } from '../../../components/ui';
import { makeStyles, space } from '../../../core/theme';
import type { Size } from '../../../services/mapSurface';
import { RangeChips } from '../../area';
import { CellMap } from '../components/CellMap';
import { GoToCodeDialog } from '../components/GoToCodeDialog';

export function MapScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  const [askingCode, setAskingCode] = useState(false);

  function measure({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A tab in the background may measure nothing.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <Screen
      edges={['top']}
      background="canvas"
      header={
        <View style={styles.header}>
          <View style={styles.bar}>
            <Text role="heading" variant="title">
              {t('tabs.map')}
            </Text>
            <IconButton
              icon={Hash}
              label={t('map.code.title')}
              onPress={() => setAskingCode(true)}
            />
          </View>
          <RangeChips />
        </View>
      }
    >
      <View testID="map" onLayout={measure} style={styles.map}>
        {size && <CellMap size={size} />}
      </View>
      <GoToCodeDialog open={askingCode} onClose={() => setAskingCode(false)} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.border },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  map: { flex: 1 },
}));
