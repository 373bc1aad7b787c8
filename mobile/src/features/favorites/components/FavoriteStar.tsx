// The star in a chat's header, which follows or drops its area.
import type { Area } from '@hereabouts/common';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, showToast } from '../../../components/ui';
import { useConnection } from '../../../core/network';
import { useTheme } from '../../../core/theme';
import { useAskForPushes } from '../../notifications';
import { useEditFavorites } from '../hooks/useEditFavorites';
import { useFavorites } from '../hooks/useFavorites';
import { useUnstar } from '../hooks/useUnstar';
import type { Starred } from '../store/edits';
import { RenameDialog } from './RenameDialog';

export function FavoriteStar({ area: { geohash, precision } }: { area: Area }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offline = useConnection() === 'offline';
  const { data: favorites = [] } = useFavorites();
  const { mutate: edit } = useEditFavorites();
  const unstar = useUnstar();
  const askForPushes = useAskForPushes();
  const [naming, setNaming] = useState<Starred>();
  const favorite = favorites.find((other) => other.geohash === geohash);

  function welcome(added: Starred | undefined) {
    askForPushes();
    showToast({
      text: t('favorites.added'),
      action: { label: t('favorites.nameIt'), onPress: () => setNaming(added) },
    });
  }

  function toggle() {
    if (favorite) unstar(favorite);
    else edit({ kind: 'add', geohash, precision }, { onSuccess: welcome });
  }

  return (
    <>
      <IconButton
        icon={Star}
        label={t(favorite ? 'favorites.unstar' : 'favorites.star')}
        tone={favorite ? 'accent' : 'secondary'}
        fill={favorite ? colors.decoration : 'none'}
        disabled={offline}
        onPress={toggle}
      />
      <RenameDialog favorite={naming} onClose={() => setNaming(undefined)} />
    </>
  );
}
