// A message's words, with their links and mentions. Tall text is folded until it is asked for.
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Text as Inline, useWindowDimensions } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { makeStyles, space, TOUCH_TARGET, typeScale } from '../../../core/theme';
import { runsRightToLeft, type Span } from '../rules/text';

// Folded, the last two lines give way to the button, so the row keeps its height.
const MOST_LINES = 14;
const FOLD_ABOVE = (MOST_LINES - 0.5) * typeScale.body.lineHeight;

interface Props {
  spans: Span[];
  own: boolean;
  onPressLink?: (href: string) => void;
  onUnfold?: () => void;
  onLongPress?: () => void;
}

export function MessageText({ spans, own, onPressLink, onUnfold, onLongPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const text = spans.map((span) => span.text).join('');
  const [fold, setFold] = useRecyclingState<'none' | 'closed' | 'open'>('none', [text]);
  if (text === '') return null;

  const lines = {
    none: Math.ceil(MOST_LINES / Math.min(fontScale, 1)),
    closed: Math.floor((MOST_LINES - 2) / fontScale),
    open: undefined,
  };

  return (
    <>
      <Text
        tone={own ? 'onAction' : 'default'}
        numberOfLines={lines[fold]}
        onLayout={({ nativeEvent }) => {
          if (fold === 'none' && nativeEvent.layout.height > FOLD_ABOVE) setFold('closed');
        }}
        style={[styles.text, runsRightToLeft(text) && styles.rightToLeft]}
      >
        {spans.map((span, index) => {
          if (span.kind === 'plain') return span.text;
          return span.kind === 'link' ? (
            <Inline
              key={index}
              role="link"
              onPress={() => onPressLink?.(span.href)}
              onLongPress={onLongPress}
              style={[styles.link, !own && styles.accent]}
            >
              {span.text}
            </Inline>
          ) : (
            <Inline key={index} style={[styles.mention, styles.accent]}>
              {span.text}
            </Inline>
          );
        })}
      </Text>
      {fold !== 'none' && (
        <Touchable
          onPress={() => {
            if (fold === 'closed') onUnfold?.();
            setFold(fold === 'open' ? 'closed' : 'open');
          }}
          style={styles.toggle}
        >
          <Text variant="secondaryStrong" tone={own ? 'onAction' : 'accent'}>
            {t(fold === 'open' ? 'chat.showLess' : 'chat.showMore')}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  text: { marginHorizontal: space.md, marginVertical: space.sm },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  link: { textDecorationLine: 'underline' },
  accent: { color: colors.accent },
  mention: { fontWeight: '600', backgroundColor: colors.accentTint },
  toggle: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.md },
}));
