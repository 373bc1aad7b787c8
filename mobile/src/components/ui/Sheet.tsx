// A bottom sheet as tall as its content, which scrolls once it fills the screen.
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space, ThemeProvider, useTheme } from '../../core/theme';
import { useLayer } from './layers';

interface Props {
  open: boolean;
  /** Called when the member closes the sheet, never because `open` turned false. */
  onClose: () => void;
  /** Names the sheet for screen readers. */
  label: string;
  children: ReactNode;
}

export function Sheet({ open, ...sheet }: Props) {
  // Unmounted, the library's modal slides away with the content it last had.
  return open ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ onClose, label, children }: Omit<Props, 'open'>) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const modal = useRef<BottomSheetModal>(null);

  useLayer(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      topInset={insets.top + space.xl}
      // Otherwise the whole sheet is one slider to a screen reader.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={styles.background}
      handleComponent={Handle}
      onDismiss={() => {
        if (modal.current) onClose();
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, keyboardHeight) + space.lg },
          ]}
        >
          <ThemeProvider choice={scheme}>{children}</ThemeProvider>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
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
      accessibilityHint=""
      style={[style, styles.backdrop]}
    />
  );
}

// The library's own background and handle announce themselves as sliders, in English.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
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
