// Asks before any way out of the screen loses unsaved edits.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../components/ui';

export function useDiscardGuard(unsaved: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: t('profile.discard.question'),
      body: t('profile.discard.effect'),
      confirmLabel: t('profile.discard.action'),
      cancelLabel: t('profile.discard.keep'),
      danger: true,
    }).then((discard) => {
      if (discard) navigation.dispatch(data.action);
    });
  });
}
