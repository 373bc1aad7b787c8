// For moderators: the suspensions in force.
import type { SuspensionList } from '@hereabouts/common';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../../components/DetailScreen';
import { LoadedList } from '../../../components/LoadedList';
import { EmptyState, ListGroup } from '../../../components/ui';
import { MemberRow } from '../components/MemberRow';
import { useLiftSuspension, useSuspensions } from '../hooks/useModeration';

export function SuspensionsScreen() {
  const { t } = useTranslation();
  const query = useSuspensions();

  return (
    <DetailScreen title={t('safety.suspensions.title')}>
      <LoadedList
        query={query}
        empty={
          <EmptyState
            icon={UserRoundCheck}
            title={t('safety.suspensions.empty')}
            body={t('safety.suspensions.howTo')}
          />
        }
      >
        {(suspensions) => (
          <ListGroup footnote={t('safety.suspensions.note')}>
            {suspensions.map((suspension) => (
              <SuspensionRow key={suspension.id} {...suspension} />
            ))}
          </ListGroup>
        )}
      </LoadedList>
    </DetailScreen>
  );
}

function SuspensionRow({ id, user, createdAt }: SuspensionList['suspensions'][number]) {
  const { t } = useTranslation();
  const { lift, busy } = useLiftSuspension(id);

  return (
    <MemberRow
      user={user}
      since={createdAt}
      action={t('safety.suspensions.lift')}
      busy={busy}
      onPress={lift}
    />
  );
}
