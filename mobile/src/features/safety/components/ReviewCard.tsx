// One reported message: who wrote it where, why it was reported, and what can be done.
import { REPORT_REASONS, type ReviewQueue } from '@hereabouts/common';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../../core/theme';
import { useFormat } from '../../../i18n';
import { MemberAvatar, MessagePhoto } from '../../photos';
import { Tag } from './Tag';
import { Verdicts } from './Verdicts';

export function ReviewCard({ message, reasons }: ReviewQueue['cases'][number]) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { author } = message;

  return (
    <View role="article" style={styles.card}>
      <Touchable
        disabled={!author}
        onPress={author && (() => navigation.navigate('UserProfile', { userId: author.id }))}
        style={styles.author}
      >
        <MemberAvatar user={author} size={40} />
        <View style={styles.byline}>
          <Text variant="bodyStrong">{author?.username ?? t('common.deletedUser')}</Text>
          <Text variant="small" tone="muted">
            <Text variant="smallStrong" tone="accent" mono>
              {message.geohash}
            </Text>
            {` · ${format.relativeTime(message.createdAt)}`}
          </Text>
        </View>
      </Touchable>

      <View style={styles.message}>
        {message.imageUrl !== null && (
          <View style={styles.photo}>
            <MessagePhoto message={message} />
          </View>
        )}
        {message.text !== null && <Text selectable>{message.text}</Text>}
      </View>

      <View style={styles.tags}>
        {REPORT_REASONS.filter((reason) => reasons[reason] > 0).map((reason) => (
          <Tag
            key={reason}
            danger
            icon={Flag}
            label={`${t(`safety.reasons.${reason}.name`)} · ${reasons[reason]}`}
          />
        ))}
        {message.status === 'hidden' ? (
          <Tag icon={EyeOff} label={t('safety.review.hidden')} />
        ) : (
          <Tag icon={Eye} label={t('safety.review.visible')} />
        )}
      </View>

      <Verdicts message={message} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.border,
  },
  author: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    opacity: 1,
  },
  byline: { flex: 1 },
  message: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.canvas,
  },
  photo: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
