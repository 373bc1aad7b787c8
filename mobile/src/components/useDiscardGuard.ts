// Asks before any way out of the screen loses unsaved edits.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from './ui';

interface Guard {
  title: string;
  body: string;
  /** Set by a screen that hands its edits on and leaves before it is drawn again. */
  kept?: RefObject<boolean>;
}

export function useDiscardGuard(unsaved: boolean, { kept, ...question }: Guard): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answers = { confirmLabel: t('common.discard'), cancelLabel: t('common.keepEditing') };

  const mayLeave = async () => kept?.current || confirm({ ...question, ...answers, danger: true });

  usePreventRemove(unsaved, ({ data }) => {
    void mayLeave().then((leave) => {
      if (leave) navigation.dispatch(data.action);
    });
  });
}
