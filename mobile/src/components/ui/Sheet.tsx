// A bottom sheet as tall as its content, which scrolls once it fills the screen.
// It puts the keyboard away: fields belong in a Dialog.
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '../../core/theme';
import { Layer } from './Layer';

interface Props {
  open: boolean;
  /** Called when the member closes the sheet, never because `open` turned false. */
  onClose: () => void;
  /** Names the sheet for screen readers. */
  label: string;
  children: ReactNode;
}

export function Sheet({ open, ...sheet }: Props) {
  return open ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ onClose, label, children }: Omit<Props, 'open'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sheetRef, onChange, onClosed, slideAway } = useExit(onClose);

  return (
    <Layer onClose={onClose} onLeave={slideAway}>
      <BottomSheet
        ref={sheetRef}
        enablePanDownToClose
        topInset={insets.top + space.xl}
        // Otherwise the whole sheet is one slider to a screen reader.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onChange={onChange}
        onClose={onClosed}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Layer>
  );
}

/** Lets a sheet outlive its owner just long enough to slide away with the content it last had. */
function useExit(onClosedByMember: () => void) {
  const sheetRef = useRef<BottomSheet>(null);
  const risen = useRef(false);
  const removeOnceClosed = useRef<() => void>(null);

  return {
    sheetRef,
    onChange: (index: number) => {
      risen.current = index >= 0;
    },
    onClosed: () => {
      risen.current = false;
      (removeOnceClosed.current ?? onClosedByMember)();
    },
    slideAway: (remove: () => void) => {
      removeOnceClosed.current = remove;
      if (risen.current) sheetRef.current?.forceClose();
      else remove();
    },
  };
}

function Backdrop({ style, ...position }: BottomSheetBackdropProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...position}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
      style={[style, styles.backdrop]}
    />
  );
}

// The library's own background and handle announce themselves as sliders, in English.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: space.lg, paddingTop: space.xs, paddingHorizontal: 20 },
}));
