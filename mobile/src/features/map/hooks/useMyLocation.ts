// "My location": takes a fix, then shows the own cell at the selected range or says why it cannot.
import { enclosingCell, type Geohash } from '@hereabouts/common';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { useLocate, useOwnCell, useRange } from '../../area';

export function useMyLocation(show: (cell: Geohash) => void) {
  const { t } = useTranslation();
  const { adapters } = useSession();
  const { request } = useLocate();
  const lastCell = useOwnCell();
  const range = useRange();

  // A mutation calls its newest callbacks, so a range chosen during a slow fix is the one used.
  const { mutate, isPending } = useMutation({
    mutationFn: request,
    onMutate() {
      if (lastCell) show(enclosingCell(lastCell, range));
    },
    onSuccess(outcome) {
      if (outcome.status === 'located') {
        show(enclosingCell(outcome.cell, range));
        return;
      }
      const settings = { label: t('common.openSettings'), onPress: adapters.openSettings };
      showToast({
        text: t(`area.${outcome.status}.title`),
        action: outcome.status === 'denied' ? settings : undefined,
      });
    },
  });

  return { busy: isPending, onPress: () => mutate() };
}
