// An upload's progress, drawn around the button that cancels it.
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { IconButton } from '../../../components/ui';
import { makeStyles, radius, useTheme } from '../../../core/theme';

const SIZE = 56;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 23 };
const ROUND = 2 * Math.PI * RING.r;

export function UploadRing({ progress, onCancel }: { progress: number; onCancel: () => void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={styles.disc}>
      <View
        accessible
        role="progressbar"
        aria-label={t('photos.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        style={[StyleSheet.absoluteFill, styles.fromTheTop]}
      >
        <Svg width={SIZE} height={SIZE} fill="none" stroke={colors.onPhoto} strokeWidth={3}>
          <Circle {...RING} strokeOpacity={0.3} />
          <Circle {...RING} strokeLinecap="round" strokeDasharray={[ROUND * progress, ROUND]} />
        </Svg>
      </View>
      <IconButton
        icon={X}
        tone="onAction"
        label={t('photos.cancelUpload')}
        onPress={() => onCancel()}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.photoScrim,
  },
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
}));
