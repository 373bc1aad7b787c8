// Puts an avatar, a name and a time around a bubble. The member's own go on the right.
import type { Author } from '@hereabouts/common';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { space, TOUCH_TARGET, useTheme } from '../../../core/theme';
import { MemberAvatar } from '../../photos';

export const AVATAR_SIZE = 32;
const AVATAR_GAP = 10;
export const AVATAR_COLUMN = AVATAR_SIZE + AVATAR_GAP;
const AVATAR_INSET = (TOUCH_TARGET - AVATAR_SIZE) / 2;

interface Props {
  author: Author | null;
  own: boolean;
  time: string;
  /** Follows the time, to say how far an own message has got. */
  mark?: LucideIcon;
  onPressAuthor?: (userId: string) => void;
  children: ReactNode;
}

export function Signed({ author, own, time, mark: Mark, onPressAuthor, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const avatar = <MemberAvatar user={author} size={AVATAR_SIZE} />;

  return (
    <View style={own ? styles.ownRow : styles.row}>
      {author && onPressAuthor ? (
        <Touchable
          aria-label={t('chat.profileOf', author)}
          onPress={() => onPressAuthor(author.id)}
          style={styles.avatar}
        >
          {avatar}
        </Touchable>
      ) : (
        <View style={styles.avatar}>{avatar}</View>
      )}
      <View style={own ? styles.ownColumn : styles.column}>
        <View style={styles.byline}>
          <Text
            variant="smallStrong"
            tone={author ? 'default' : 'muted'}
            numberOfLines={1}
            style={styles.name}
          >
            {author?.username ?? t('common.deletedUser')}
          </Text>
          <View style={styles.stamp}>
            <Text variant="caption" tone="muted">
              {time}
            </Text>
            {Mark && <Mark size={12} color={colors.muted} />}
          </View>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: AVATAR_GAP, paddingRight: space.xxl },
  ownRow: { flexDirection: 'row-reverse', gap: AVATAR_GAP, paddingLeft: space.xxl },
  avatar: { alignSelf: 'flex-start', margin: -AVATAR_INSET, padding: AVATAR_INSET },
  column: { flex: 1, alignItems: 'flex-start' },
  ownColumn: { flex: 1, alignItems: 'flex-end' },
  byline: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: space.xxs,
  },
  name: { flexShrink: 1 },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
