// The way back to the own cell.
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import {
  CAPPED_SCALE,
  ICON_SIZE,
  makeStyles,
  space,
  TOUCH_TARGET,
  useTheme,
} from '../../../core/theme';
import { Floating } from './Floating';

export function MyLocationButton({ busy, onPress }: { busy: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Floating style={styles.corner}>
      <Touchable aria-busy={busy} onPress={onPress} style={styles.button}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.ownCell} />
        ) : (
          <LocateFixed size={ICON_SIZE} color={colors.ownCell} />
        )}
        <Text variant="secondaryStrong" maxFontSizeMultiplier={CAPPED_SCALE} style={styles.label}>
          {t('map.myLocation')}
        </Text>
      </Touchable>
    </Floating>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  corner: { marginLeft: 'auto' },
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
  },
  label: { color: colors.ownCell },
}));
