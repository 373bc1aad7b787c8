// Zoom for one thumb: a step in, a step out, and all the way out.
import Globe from 'lucide-react-native/icons/globe';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { IconButton } from '../../../components/ui';
import { ICON_SIZE, space } from '../../../core/theme';
import type { Camera, ZoomLimits } from '../../../services/mapSurface';
import { Floating } from './Floating';

const ROUNDING = 0.01;

interface Props {
  camera: StoreApi<Camera>;
  limits: ZoomLimits;
  onZoom: (destination: Camera) => void;
  onWorld: () => void;
}

export function ZoomButtons({ camera, limits: { min, max }, onZoom, onWorld }: Props) {
  const { t } = useTranslation();
  const closest = useStore(camera, ({ zoom }) => zoom > max - ROUNDING);
  const farthest = useStore(camera, ({ zoom }) => zoom < min + ROUNDING);

  function step(by: number) {
    const now = camera.getState();
    onZoom({ ...now, zoom: Math.max(min, Math.min(max, now.zoom + by)) });
  }

  return (
    <View style={styles.stack}>
      <Floating>
        <IconButton
          icon={Plus}
          size={ICON_SIZE}
          tone="default"
          label={t('map.zoomIn')}
          disabled={closest}
          onPress={() => step(1)}
        />
        <IconButton
          icon={Minus}
          size={ICON_SIZE}
          tone="default"
          label={t('map.zoomOut')}
          disabled={farthest}
          onPress={() => step(-1)}
        />
      </Floating>
      {!farthest && (
        <Floating>
          <IconButton icon={Globe} size={ICON_SIZE} label={t('map.world')} onPress={onWorld} />
        </Floating>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm, marginLeft: 'auto' } });
