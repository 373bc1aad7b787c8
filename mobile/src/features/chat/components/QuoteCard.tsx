// The message that a reply answers, inside the reply's bubble.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { makeStyles, radius, space } from '../../../core/theme';
import { useQuoteWords, type Quoted } from '../hooks/useQuoteWords';

interface Props {
  quoted: Quoted;
  own: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function QuoteCard({ quoted, own, onPress, onLongPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, excerpt } = useQuoteWords()(quoted);
  const card = [styles.card, own && styles.ownCard];
  const ink = own && styles.ownInk;

  const words = (
    <>
      {name !== undefined && (
        <Text variant="smallStrong" numberOfLines={1} style={ink}>
          {name}
        </Text>
      )}
      <Text
        variant="small"
        tone="secondary"
        numberOfLines={1}
        style={[ink, name === undefined && styles.gone]}
      >
        {excerpt}
      </Text>
    </>
  );

  if (!onPress || name === undefined) return <View style={card}>{words}</View>;
  return (
    <Touchable
      accessibilityHint={t('chat.quote.show')}
      onPress={onPress}
      onLongPress={onLongPress}
      style={card}
    >
      {words}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    marginTop: space.sm,
    marginHorizontal: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.subtle,
    overflow: 'hidden',
  },
  ownCard: { backgroundColor: colors.ownQuote },
  ownInk: { color: colors.onOwnQuote },
  gone: { fontStyle: 'italic' },
}));
