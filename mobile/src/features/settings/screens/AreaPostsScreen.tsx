// The member's own posts in one area, newest first.
import type { Area } from '@hereabouts/common';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailScreen } from '../../../components/DetailScreen';
import { LoadedList } from '../../../components/LoadedList';
import { Button, EmptyState, ListGroup, ListRow, showFailure } from '../../../components/ui';
import { space } from '../../../core/theme';
import { InlineAreaName } from '../../area';
import { OwnPost } from '../components/OwnPost';
import { useDeletePosts, useOwnPosts } from '../hooks/useOwnPosts';

export function AreaPostsScreen({ route }: StaticScreenProps<{ area: Area }>) {
  const { area } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnPosts(area.geohash);
  const { deletePosts, busy } = useDeletePosts(area.geohash, () => navigation.goBack());
  const showOlder = () => void query.fetchNextPage({ throwOnError: true }).catch(showFailure);

  return (
    <DetailScreen title={<InlineAreaName area={area} />}>
      <LoadedList
        query={query}
        empty={<EmptyState icon={Footprints} title={t('settings.posts.noneHere')} />}
      >
        {(posts) => (
          <>
            <ListGroup>
              <ListRow
                danger
                icon={Trash2}
                label={t('settings.posts.deleteHere')}
                disabled={busy}
                onPress={deletePosts}
              />
            </ListGroup>
            <View style={styles.posts}>
              {posts.map((post) => (
                <OwnPost key={post.id} post={post} />
              ))}
            </View>
          </>
        )}
      </LoadedList>
      {query.hasNextPage && (
        <Button
          label={t('settings.posts.older')}
          variant="secondary"
          busy={query.isFetchingNextPage}
          onPress={showOlder}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ posts: { gap: space.sm } });
