// One of the member's own posts, with its age.
import type { Message } from '@hereabouts/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { makeStyles, radius, space } from '../../../core/theme';
import { useFormat } from '../../../i18n';
import { MessagePhoto } from '../../photos';

export function OwnPost({ post }: { post: Message }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View role="article" style={styles.card}>
      {post.imageUrl !== null && (
        <View style={styles.photo}>
          <MessagePhoto message={post} />
        </View>
      )}
      {post.status === 'hidden' && <Text tone="muted">{t('settings.posts.hidden')}</Text>}
      {post.text !== null && <Text selectable>{post.text}</Text>}
      <Text variant="caption" tone="muted">
        {format.relativeTime(post.createdAt)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    gap: 6,
    padding: space.md,
  },
  photo: { alignSelf: 'flex-start', borderRadius: radius.small, overflow: 'hidden' },
}));
