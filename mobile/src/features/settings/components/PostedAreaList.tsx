// The areas in which the member has posts, and the way to delete them all.
import type { PostedAreas } from '@hereabouts/common';
import { useNavigation } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { IconTile, ListGroup, ListRow } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { useDeletePosts } from '../hooks/useOwnPosts';
import { InlineAreaName } from '../../area';

export function PostedAreaList({ areas }: PostedAreas) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { deletePosts, busy } = useDeletePosts();

  return (
    <>
      <ListGroup title={t('settings.posts.byArea')} footnote={t('settings.posts.note')}>
        {areas.map(({ count, lastPostedAt, ...area }) => (
          <ListRow
            key={area.geohash}
            chevron
            left={<IconTile icon={Grid3x3} />}
            label={<InlineAreaName area={area} />}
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
