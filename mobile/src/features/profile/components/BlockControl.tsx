// Blocks the member whose profile is open, or lifts the block.
import type { Author } from '@hereabouts/common';
import Ban from 'lucide-react-native/icons/ban';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components/ui';
import { useBlockedIds, useBlockMember, useUnblock } from '../../safety';

export function BlockControl({ user }: { user: Author }) {
  const { t } = useTranslation();
  const blocked = useBlockedIds().has(user.id);
  const block = useBlockMember();
  const { unblock, busy } = useUnblock(user);

  return blocked ? (
    <ListGroup footnote={t('profile.blockedNote')}>
      <ListRow
        icon={UserRoundCheck}
        label={t('safety.unblock.action')}
        disabled={busy}
        onPress={unblock}
      />
    </ListGroup>
  ) : (
    <ListGroup>
      <ListRow
        danger
        icon={Ban}
        label={t('safety.block.action')}
        onPress={() => void block(user)}
      />
    </ListGroup>
  );
}
