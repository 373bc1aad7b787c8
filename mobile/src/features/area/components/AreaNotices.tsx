// Says above a chat that the member has moved, or that their position is missing or rough.
import type { Area } from '@hereabouts/common';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, Fact } from '../../../components/ui';
import { makeStyles, space } from '../../../core/theme';
import { useAreaNotice } from '../hooks/useAreaNotice';

// With large text the notice scrolls, so that it cannot push the composer off the screen.
const LARGEST_SHARE = 0.35;

export function AreaNotices({ area }: { area: Area }) {
  const styles = useStyles();
  const notice = useAreaNotice(area);
  const { height } = useWindowDimensions();
  // A small phone has room for the keyboard or the notice, but not for both.
  const typing = useKeyboardState(({ isVisible }) => isVisible);
  if (!notice || typing) return null;

  return (
    <View role="status" aria-live="polite" style={styles.frame}>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: height * LARGEST_SHARE }}
        contentContainerStyle={styles.notice}
      >
        <Fact icon={notice.icon} title={notice.title} body={notice.body} />
        <View style={styles.actions}>
          <Button size="small" {...notice.action} />
          {notice.alternatives.map((alternative) => (
            <Button
              key={alternative.label}
              size="small"
              variant="ghost"
              style={styles.alternative}
              {...alternative}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  notice: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  alternative: { paddingHorizontal: space.sm },
}));
