// Removes a favourite, and offers to put it back as it was.
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import type { Starred } from '../store/edits';
import { useEditFavorites } from './useEditFavorites';

export function useUnstar(): (favorite: Starred) => void {
  const { t } = useTranslation();
  const { mutate: edit } = useEditFavorites();

  return ({ geohash, precision, label, notify, lastReadSeq }) => {
    edit({ kind: 'remove', geohash });
    showToast({
      text: t('favorites.removed'),
      action: {
        label: t('common.undo'),
        onPress: () => edit({ kind: 'add', geohash, precision, label, notify, lastReadSeq }),
      },
    });
  };
}
