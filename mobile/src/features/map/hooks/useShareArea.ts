// Offers a link to an area. It says nothing of the sharer, not even whether they are there.
import { areaPath, type Area } from '@hereabouts/common';
import { useTranslation } from 'react-i18next';
import { showFailure } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { useAreaWords } from '../../area';

export function useShareArea(): (area: Area) => void {
  const { t } = useTranslation();
  const { areaName } = useAreaWords();
  const { links } = useSession().adapters;

  return (area) => {
    links
      .share(t('map.shareText', { area: areaName(area) }), areaPath(area.geohash))
      .catch(showFailure);
  };
}
