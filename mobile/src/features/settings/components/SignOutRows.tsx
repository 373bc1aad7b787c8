// Signing out, of this phone or of all the others. Both ask first.
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';
import { confirm, ListRow, showFailure, showToast } from '../../../components/ui';
import { useSession, useSignInState } from '../../../core/session';
import { signOutOtherDevices } from '../../../services/account';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSignInState();

  async function ask() {
    const confirmed = await confirm({
      title: t('settings.signOut.question'),
      body: t('settings.signOut.effect'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (confirmed) await signOut();
  }

  return <ListRow icon={LogOut} label={t('settings.signOut.action')} onPress={() => void ask()} />;
}

export function SignOutOthersRow() {
  const { t } = useTranslation();
  const { api } = useSession();
  const { mutate, isPending } = useMutation({
    mutationFn: () => signOutOtherDevices(api),
    onSuccess: () => showToast({ text: t('settings.otherDevices.done') }),
    onError: showFailure,
  });

  async function ask() {
    const confirmed = await confirm({
      title: t('settings.otherDevices.question'),
      body: t('settings.otherDevices.effect'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (confirmed) mutate();
  }

  return (
    <ListRow
      icon={MonitorSmartphone}
      label={t('settings.otherDevices.action')}
      disabled={isPending}
      onPress={() => void ask()}
    />
  );
}
