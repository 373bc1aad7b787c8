// Likes and dislikes: buttons under a neighbour's message, plain counts under the member's own.
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from '../../../core/theme';
import { useFormat } from '../../../i18n';
import type { Tally } from '../sync/votes';

const PILL_HEIGHT = 26;
export const VOTES_HEIGHT = PILL_HEIGHT + space.xs;

const SIDES = [
  { value: 1, count: 'likeCount', name: 'like', chosenName: 'liked' },
  { value: -1, count: 'dislikeCount', name: 'dislike', chosenName: 'disliked' },
] as const;

interface Props {
  tally: Tally;
  own: boolean;
  disabled: boolean;
  onVote: (value: 1 | -1) => void;
}

export function Votes({ tally, own, disabled, onVote }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.votes}>
      {SIDES.map(({ value, count, name, chosenName }) => {
        const chosen = tally.myVote === value;
        if (own) return <Count key={name} side={value} count={tally[count]} look="bare" />;
        return (
          <Touchable
            key={name}
            aria-label={`${t(`chat.votes.${chosen ? chosenName : name}`)}, ${tally[count]}`}
            disabled={disabled}
            onPress={() => onVote(value)}
            style={[styles.target, disabled && styles.stillReadable]}
          >
            <Count side={value} count={tally[count]} look={chosen ? 'chosen' : 'pill'} />
          </Touchable>
        );
      })}
    </View>
  );
}

interface CountProps {
  side: 1 | -1;
  count: number;
  look: 'bare' | 'pill' | 'chosen';
}

// Most rows show the same counts, so a recycled one can keep its icons.
const Count = memo(function Count({ side, count, look }: CountProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = side === 1 ? ThumbsUp : ThumbsDown;
  const tone = look === 'chosen' ? 'accent' : 'secondary';

  return (
    <View style={[styles.count, styles[look]]}>
      <Icon
        size={14}
        color={colors[tone]}
        fill={look === 'chosen' ? colors.accentBorder : 'none'}
      />
      <Text variant="captionStrong" tone={tone}>
        {useFormat().number(count)}
      </Text>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => {
  const pill = { paddingHorizontal: 9, borderRadius: radius.full, borderWidth: 1 };
  return {
    votes: { flexDirection: 'row', gap: 6, marginTop: space.xs },
    // A full-size target that takes no more room than its pill.
    target: {
      marginVertical: (PILL_HEIGHT - TOUCH_TARGET) / 2,
      paddingVertical: (TOUCH_TARGET - PILL_HEIGHT) / 2,
    },
    stillReadable: { opacity: 0.7 },
    count: { minHeight: PILL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 6 },
    bare: { gap: space.xs, paddingHorizontal: space.xs },
    pill: { ...pill, borderColor: colors.subtle, backgroundColor: colors.subtle },
    chosen: { ...pill, borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  };
});
