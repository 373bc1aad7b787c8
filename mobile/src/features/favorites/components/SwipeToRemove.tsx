// Removes its row when that is pulled far enough to the left.
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { makeStyles, radius, space, useTheme } from '../../../core/theme';

const REACH = 96;

interface Props {
  enabled: boolean;
  onRemove: () => void;
  /** A mouse ends a swipe with a click, which the row has to ignore. */
  children: (swiping: boolean) => ReactNode;
}

export function SwipeToRemove({ enabled, onRemove, children }: Props) {
  const styles = useStyles();
  const [swiping, setSwiping] = useState(false);

  return (
    <Swipeable
      enabled={enabled}
      overshootRight={false}
      rightThreshold={REACH - space.lg}
      renderRightActions={() => <Bin />}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={onRemove}
      childrenContainerStyle={styles.row}
    >
      {/* Taking the touch ends the press that the swipe began as. */}
      <View onMoveShouldSetResponderCapture={() => swiping}>{children(swiping)}</View>
    </Swipeable>
  );
}

function Bin() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.reach}>
      <View style={styles.bin}>
        <Trash2 size={22} color={colors.onAction} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingHorizontal: space.lg },
  reach: { width: REACH },
  // Ends at the gutter, and begins under the card's rounded corners.
  bin: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: space.lg,
    marginLeft: -space.lg - radius.card,
    paddingLeft: radius.card,
    borderTopRightRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.dangerAction,
  },
}));
