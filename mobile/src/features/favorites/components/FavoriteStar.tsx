// The star in a chat's header, which follows or drops its area.
import { LIMITS, Refusal, type Area, type Geohash } from '@hereabouts/common';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, showFailure, showToast } from '../../../components/ui';
import { useConnection } from '../../../core/network';
import { useTheme } from '../../../core/theme';
import { useAskForPushes } from '../../notifications';
import { useEditFavorites } from '../hooks/useEditFavorites';
import { useFavorites } from '../hooks/useFavorites';
import { useUnstar } from '../hooks/useUnstar';
import { RenameDialog } from './RenameDialog';

export function FavoriteStar({ area: { geohash, precision } }: { area: Area }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offline = useConnection() === 'offline';
  const { data: favorites = [] } = useFavorites();
  const { mutate: edit } = useEditFavorites();
  const unstar = useUnstar();
  const askForPushes = useAskForPushes();
  const [naming, setNaming] = useState<Geohash>();
  const favorite = favorites.find((other) => other.geohash === geohash);

  function star() {
    if (favorites.length >= LIMITS.favorites) {
      showFailure(new Refusal('favorites_full'));
      return;
    }
    edit({ kind: 'add', geohash, precision });
    askForPushes();
    showToast({
      text: t('favorites.added'),
      action: { label: t('favorites.nameIt'), onPress: () => setNaming(geohash) },
    });
  }

  return (
    <>
      <IconButton
        icon={Star}
        label={t(favorite ? 'favorites.unstar' : 'favorites.star')}
        tone={favorite ? 'accent' : 'secondary'}
        fill={favorite ? colors.decoration : 'none'}
        disabled={offline}
        onPress={() => (favorite ? unstar(favorite) : star())}
      />
      <RenameDialog
        favorite={favorites.find((other) => other.geohash === naming)}
        onClose={() => setNaming(undefined)}
      />
    </>
  );
}
