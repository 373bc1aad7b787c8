// A member on a list, with the one action that takes them off it.
import type { Author } from '@hereabouts/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ListRow } from '../../../components/ui';
import { TOUCH_TARGET } from '../../../core/theme';
import { useFormat } from '../../../i18n';
import { MemberAvatar } from '../../photos';

interface Props {
  user: Author | null;
  since: string;
  action: string;
  busy: boolean;
  onPress: () => void;
}

export function MemberRow({ user, since, action, busy, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = user?.username ?? t('common.deletedUser');

  return (
    <ListRow
      left={<MemberAvatar user={user} size={40} />}
      label={name}
      labelLines={1}
      detail={t('safety.since', { date: format.date(since) })}
      right={
        <Button
          label={action}
          aria-label={`${action} ${name}`}
          variant="ghost"
          size="small"
          busy={busy}
          onPress={onPress}
          style={styles.action}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: '45%', minWidth: TOUCH_TARGET, paddingHorizontal: 0 },
});
