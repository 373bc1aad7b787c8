// Keeps a list at its end until the reader scrolls up. The list's own way of following judges by
// distance, and so lets go in a burst of messages.
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { Row } from './rows';

const NEAR_END = 12;
const MOST_ATTEMPTS = 3;

export function createFollower(onChange: (following: boolean) => void) {
  let list: FlashListRef<Row> | null = null;
  let following = true;
  let travelling = false;
  let last = { offset: 0, bottom: 0, height: 0 };

  const rows = () => list?.props.data ?? [];
  const indexOf = (key: string) => rows().findIndex((row) => row.key === key);

  function isOnScreen(index: number) {
    const shown = list?.computeVisibleIndices();
    return shown && shown.startIndex <= index && index <= shown.endIndex;
  }
  function follow(wanted: boolean) {
    following = wanted;
    onChange(wanted);
  }
  function stayAtEnd() {
    if (following) list?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }
  function followIfAtEnd() {
    if (!list) return;
    const end = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    const shownTo = list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
    if (end - shownTo <= NEAR_END) follow(true);
  }

  return {
    attach: (mounted: FlashListRef<Row> | null) => void (list = mounted),
    hold: () => follow(false),

    goToNewest: () => {
      follow(true);
      stayAtEnd();
    },

    goToRow: async (key: string) => {
      follow(false);
      travelling = true;
      // A page that arrives just before or during the move throws it off.
      for (let attempt = 0; attempt < MOST_ATTEMPTS; attempt++) {
        await list?.scrollToIndex({ index: indexOf(key), viewPosition: 0.4, animated: false });
        if (isOnScreen(indexOf(key))) break;
      }
      travelling = false;
      followIfAtEnd();
    },

    listProps: {
      onLayout: stayAtEnd,
      onContentSizeChange: (_width, height) => {
        // A list that no longer fills the screen cannot be scrolled back down.
        if (!following && height <= (list?.getWindowSize().height ?? 0) + NEAR_END) follow(true);
        // Just after a trim the list ignores scrolling, and draws its end only if sent there itself.
        if (following && height < last.offset) {
          void list?.scrollToIndex({ index: rows().length - 1, viewPosition: 1, animated: false });
        }
        stayAtEnd();
      },
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const [offset, height] = [contentOffset.y, contentSize.height];
        const bottom = Math.round(offset + layoutMeasurement.height);
        const atEnd = height - bottom <= NEAR_END;
        // Rows that leave also lower the offset, but they take their height with them. A closing
        // keyboard lowers it too, but leaves the bottom edge where it was.
        const scrolledUp = offset < last.offset && bottom < last.bottom && height >= last.height;
        if (!atEnd && scrolledUp) follow(false);
        if (atEnd && !travelling) follow(true);
        last = { offset, bottom, height };
      },
    } satisfies Partial<FlashListProps<Row>>,
  };
}
