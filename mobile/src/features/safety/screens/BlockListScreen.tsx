// The people whom the member has blocked.
import type { BlockList } from '@hereabouts/common';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../../components/DetailScreen';
import { LoadedList } from '../../../components/LoadedList';
import { EmptyState, ListGroup } from '../../../components/ui';
import { MemberRow } from '../components/MemberRow';
import { useBlocks, useUnblock } from '../hooks/useBlocks';

export function BlockListScreen() {
  const { t } = useTranslation();
  const query = useBlocks();

  return (
    <DetailScreen title={t('safety.blocked.title')}>
      <LoadedList
        query={query}
        empty={
          <EmptyState
            icon={Ban}
            title={t('safety.blocked.empty')}
            body={t('safety.blocked.howTo')}
          />
        }
      >
        {(blocks) => (
          <ListGroup footnote={t('safety.blocked.note')}>
            {blocks.map((block) => (
              <BlockRow key={block.blockedId} {...block} />
            ))}
          </ListGroup>
        )}
      </LoadedList>
    </DetailScreen>
  );
}

function BlockRow({ user, createdAt }: BlockList['blocks'][number]) {
  const { t } = useTranslation();
  const { unblock, busy } = useUnblock(user);

  return (
    <MemberRow
      user={user}
      since={createdAt}
      action={t('safety.unblock.action')}
      busy={busy}
      onPress={unblock}
    />
  );
}
