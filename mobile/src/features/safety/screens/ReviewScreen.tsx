// For moderators: every reported message that waits for a decision.
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../../components/DetailScreen';
import { LoadedList } from '../../../components/LoadedList';
import { EmptyState } from '../../../components/ui';
import { ReviewCard } from '../components/ReviewCard';
import { useReviewQueue } from '../hooks/useModeration';

export function ReviewScreen() {
  const { t } = useTranslation();
  const query = useReviewQueue();

  return (
    <DetailScreen title={t('safety.review.title')}>
      <LoadedList
        query={query}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('safety.review.empty')}
            body={t('safety.review.emptyBody')}
          />
        }
      >
        {(cases) => cases.map((reported) => <ReviewCard key={reported.message.id} {...reported} />)}
      </LoadedList>
    </DetailScreen>
  );
}
