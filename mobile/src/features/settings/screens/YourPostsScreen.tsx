// Where the member has posted, and their controls over that trail.
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../../components/DetailScreen';
import { LoadedList } from '../../../components/LoadedList';
import { EmptyState, ListGroup } from '../../../components/ui';
import { ExportRow } from '../components/ExportRow';
import { PostedAreaList } from '../components/PostedAreaList';
import { PostLifetimeRow } from '../components/PostLifetimeRow';
import { SignOutOthersRow } from '../components/SignOutRows';
import { usePostedAreas } from '../hooks/useOwnPosts';

export function YourPostsScreen() {
  const { t } = useTranslation();
  const query = usePostedAreas();

  return (
    <DetailScreen title={t('settings.posts.title')}>
      <ListGroup>
        <PostLifetimeRow />
        <ExportRow />
        <SignOutOthersRow />
      </ListGroup>
      <LoadedList
        query={query}
        empty={
          <EmptyState
            icon={Footprints}
            title={t('settings.posts.empty')}
            body={t('settings.posts.emptyBody')}
          />
        }
      >
        {(areas) => <PostedAreaList areas={areas} />}
      </LoadedList>
    </DetailScreen>
  );
}
