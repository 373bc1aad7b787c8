// The areas in which the member has posts, and the way to delete them all.
import type { PostedAreas } from '@hereabouts/common';
import { useNavigation } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { IconTile, ListGroup, ListRow, Text } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { useAreaWords } from '../../area';
import { useDeletePosts } from '../hooks/useOwnPosts';

export function PostedAreaList({ areas }: PostedAreas) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { rangeName } = useAreaWords();
  const { deletePosts, busy } = useDeletePosts();

  return (
    <>
      <ListGroup title={t('settings.posts.byArea')} footnote={t('settings.posts.note')}>
        {areas.map(({ count, lastPostedAt, ...area }) => (
          <ListRow
            key={area.geohash}
            chevron
            left={<IconTile icon={Grid3x3} />}
            label={
              <>
                {rangeName(area.precision)}{' '}
                <Text variant="secondaryStrong" tone="accent" mono>
                  {area.geohash}
                </Text>
              </>
            }
            detail={`${t('settings.posts.count', { count })} · ${format.relativeTime(lastPostedAt)}`}
            onPress={() => navigation.navigate('AreaPosts', { area })}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          danger
          icon={Trash2}
          label={t('settings.posts.deleteAll')}
          disabled={busy}
          onPress={deletePosts}
        />
      </ListGroup>
    </>
  );
}
