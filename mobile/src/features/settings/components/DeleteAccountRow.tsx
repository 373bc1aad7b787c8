// Deletes the account, after asking what should become of its messages.
import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Dialog,
  ListGroup,
  ListRow,
  showFailure,
  showToast,
  Toggle,
} from '../../../components/ui';
import { useSession, useSignInState } from '../../../core/session';
import { space } from '../../../core/theme';
import { deleteAccount } from '../../../services/account';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <ListRow
        danger
        icon={Trash2}
        label={t('settings.deleteAccount.action')}
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteAccountDialog onClose={() => setAsking(false)} />}
    </>
  );
}

function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { api, realtime } = useSession();
  const { forgetAccount } = useSignInState();
  const [withMessages, setWithMessages] = useState(false);
  const alsoMessages = t('settings.deleteAccount.alsoMessages');

  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteAccount(api, withMessages),
    // Otherwise the server ends the link, which reads as a failed sign-in.
    onMutate: () => realtime.disconnect(),
    onSuccess: async () => {
      await forgetAccount();
      showToast({ text: t('settings.deleteAccount.done') });
    },
    onError: (error) => {
      realtime.connect();
      showFailure(error);
    },
  });

  return (
    <Dialog
      open
      onClose={onClose}
      title={t('settings.deleteAccount.question')}
      body={t('settings.deleteAccount.effect')}
    >
      <ListGroup
        footnote={
          withMessages
            ? t('settings.deleteAccount.messagesGo')
            : t('settings.deleteAccount.messagesStay')
        }
      >
        <ListRow
          label={alsoMessages}
          right={
            <Toggle
              label={alsoMessages}
              value={withMessages}
              disabled={isPending}
              onChange={setWithMessages}
            />
          }
        />
      </ListGroup>
      <Button
        label={t('settings.deleteAccount.action')}
        variant="danger"
        busy={isPending}
        onPress={() => mutate()}
        style={styles.confirm}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        disabled={isPending}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ confirm: { marginTop: space.md } });
