// A push that comes while the app is on screen is shown under its area's label.
import type { PushData } from '@hereabouts/common';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useSession } from '../../../core/session';
import { FAVORITES_KEY } from '../../../services/favorites';
import { resolvePush } from '../../../services/push';
import { useAreaWords } from '../../area';

export function usePushArrivals(): void {
  const { t } = useTranslation();
  const { api, queries, adapters } = useSession();
  const { areaName } = useAreaWords();

  const receive = useEffectEvent(async (push: PushData) => {
    void queries.invalidateQueries({ queryKey: FAVORITES_KEY });
    const subject = await resolvePush(api, push).catch(() => null);
    // The phone may have been locked while the server answered.
    const named = subject !== null && AppState.currentState !== 'background';
    const title = named ? subject.label || areaName(subject) : t('notifications.someArea');
    await adapters.push?.show({ id: push.id, title, body: t('notifications.newMessages') });
  });

  useEffect(
    () => adapters.push?.onReceive((push) => void receive(push).catch(adapters.reportCrash)),
    [adapters],
  );
}
