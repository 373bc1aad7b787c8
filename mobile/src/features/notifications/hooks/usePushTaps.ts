// A tap on a notification opens its chat.
import { areaOf, Refusal, type PushData } from '@hereabouts/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { errorText } from '../../../i18n';
import { resolvePush } from '../../../services/push';
import { useGoToArea } from '../../area';
import { claimTap } from '../store/taps';

export function usePushTaps(): void {
  const { t } = useTranslation();
  const session = useSession();
  const goToArea = useGoToArea();

  useEffect(() => {
    async function open(push: PushData) {
      try {
        goToArea(areaOf((await resolvePush(session.api, push)).geohash));
      } catch (error) {
        // It was meant for an account that has since signed out.
        if (error instanceof Refusal && error.code === 'not_found') return;
        const retry = { label: t('common.retry'), onPress: () => void open(push) };
        showToast({ text: errorText(error), action: retry });
      }
    }

    return session.adapters.push?.onOpen((push) => {
      if (claimTap(session, push)) void open(push);
    });
  }, [session, goToArea, t]);
}
