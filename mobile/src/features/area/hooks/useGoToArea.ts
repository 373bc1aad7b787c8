// Opens an area and shows its chat, from any screen.
import type { Area } from '@hereabouts/common';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '../../../core/session';
import { whereaboutsStore } from '../store/stores';
import { withArea } from '../store/whereabouts';

export function useGoToArea(): (area: Area) => void {
  const session = useSession();
  const navigation = useNavigation();
  return useCallback(
    (area) => {
      whereaboutsStore(session).setState((before) => withArea(before, area));
      navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true });
    },
    [session, navigation],
  );
}
