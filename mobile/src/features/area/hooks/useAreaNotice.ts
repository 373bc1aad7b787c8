// The one thing worth saying about location above an open chat, if any.
import { areaOf, type Area } from '@hereabouts/common';
import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../../core/session';
import { locatingStore, whereaboutsStore } from '../store/stores';
import { useAreaWords } from './useAreaWords';
import { useGoToArea } from './useGoToArea';
import { useLocationTrouble, type Notice, type NoticeAction } from './useLocationTrouble';
import { useWhereabouts } from './useWhereabouts';

export function useAreaNotice(open: Area): (Notice & { alternatives: NoticeAction[] }) | null {
  const { t } = useTranslation();
  const { rangeName } = useAreaWords();
  const navigation = useNavigation();
  const goToArea = useGoToArea();
  const session = useSession();
  const trouble = useLocationTrouble();
  const { ownCell, moved } = useWhereabouts((whereabouts) => whereabouts);
  const { outcome, dismissed } = useStore(locatingStore(session));

  const stay = (onPress: () => void) => ({ label: t('area.stay'), onPress });
  const dismiss = (kind: string) =>
    stay(() => locatingStore(session).setState({ dismissed: [...dismissed, kind] }));

  if (trouble && !dismissed.includes(trouble.kind)) {
    const map = {
      label: t('area.useMap'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
    };
    return { ...trouble, alternatives: [dismiss(trouble.kind), map] };
  }
  if (!ownCell) return null;

  const inOwnArea = ownCell.startsWith(open.geohash);
  if (moved && !inOwnArea) {
    const here = areaOf(ownCell, open.precision);
    return {
      kind: 'moved',
      icon: Footprints,
      title: t('area.moved.title'),
      body: t('area.moved.body', { code: open.geohash }),
      action: { label: t('area.moved.go', { code: here.geohash }), onPress: () => goToArea(here) },
      alternatives: [stay(() => whereaboutsStore(session).setState({ moved: false }))],
    };
  }

  const tooRough = outcome?.status === 'located' && outcome.fittingRange < open.precision;
  if (tooRough && inOwnArea && !dismissed.includes('rough')) {
    return {
      kind: 'rough',
      icon: Radar,
      title: t(outcome.approximate ? 'area.rough.approximate' : 'area.rough.title'),
      body: t('area.rough.body'),
      action: {
        label: t('area.rough.switch', { range: rangeName(outcome.fittingRange) }),
        onPress: () => goToArea(areaOf(ownCell, outcome.fittingRange)),
      },
      alternatives: [dismiss('rough')],
    };
  }
  return null;
}
