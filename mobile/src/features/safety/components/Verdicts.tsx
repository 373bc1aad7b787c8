// What a moderator can do about a reported message.
import type { Message } from '@hereabouts/common';
import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { radius, space } from '../../../core/theme';
import { useDecide, type Verdict } from '../hooks/useModeration';

const ICONS = { restore: Check, remove: Trash2, suspend: UserRoundX };

export function Verdicts({ message }: { message: Message }) {
  const { t } = useTranslation();
  const me = useMe();
  const { decide, pending } = useDecide(message);
  const suspendable = message.authorId !== null && message.authorId !== me.id;
  const verdicts: Verdict[] = suspendable
    ? ['restore', 'remove', 'suspend']
    : ['restore', 'remove'];

  const labelOf = (verdict: Verdict) =>
    verdict === 'restore' && message.status === 'visible'
      ? t('safety.review.keep')
      : t(`safety.review.${verdict}.action`);

  return (
    <View style={styles.verdicts}>
      {verdicts.map((verdict) => (
        <Button
          key={verdict}
          label={labelOf(verdict)}
          icon={ICONS[verdict]}
          variant={verdict === 'restore' ? 'secondary' : 'caution'}
          size="small"
          busy={pending === verdict}
          disabled={pending !== null}
          onPress={() => decide(verdict)}
          style={styles.verdict}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  verdicts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  verdict: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
