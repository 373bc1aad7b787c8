// What the long-press sheet offers for a message.
import type { Message } from '@hereabouts/common';
import { setStringAsync } from 'expo-clipboard';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { confirm, showFailure, showToast } from '../../../components/ui';
import { useConnection } from '../../../core/network';
import { useMe, useSession } from '../../../core/session';
import { eraseMessage } from '../../../services/messages';
import { useBlockMember } from '../../safety';
import { changeDraft } from '../store/drafts';

interface MessageAction {
  label: string;
  icon: LucideIcon;
  danger?: boolean;
  disabled?: boolean;
  run: () => unknown;
}

export function useMessageActions(
  message: Message | undefined,
  onReport: (messageId: string) => void,
): MessageAction[] {
  const { t } = useTranslation();
  const session = useSession();
  const me = useMe();
  const block = useBlockMember();
  const disabled = useConnection() !== 'online';
  if (!message) return [];

  const { id, seq, geohash, author, text, status } = message;
  const own = author?.id === me.id;
  const visible = status === 'visible';

  async function copy(typed: string) {
    if (await setStringAsync(typed)) showToast({ text: t('chat.actions.copied') });
  }

  async function erase() {
    const confirmed = await confirm({
      title: t('chat.erase.question'),
      body: t('chat.erase.effect'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) await eraseMessage(session.api, id).catch(showFailure);
  }

  const reply = () => changeDraft(session, geohash, { replyTo: { id, seq } });
  const actions: (MessageAction | false)[] = [
    visible && { label: t('chat.actions.reply'), icon: Reply, disabled, run: reply },
    text !== null && { label: t('chat.actions.copy'), icon: Copy, run: () => copy(text) },
    visible &&
      !own && { label: t('chat.actions.report'), icon: Flag, disabled, run: () => onReport(id) },
    author !== null &&
      !own && {
        label: t('chat.actions.block'),
        icon: Ban,
        danger: true,
        disabled,
        run: () => block(author),
      },
    own && { label: t('common.delete'), icon: Trash, danger: true, disabled, run: erase },
  ];
  return actions.filter((action) => action !== false);
}
