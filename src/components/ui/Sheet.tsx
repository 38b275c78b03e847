import { BottomSheetModal, BottomSheetScrollView, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, motion, sizes, spacing } from '../../theme';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { SheetLayer, useOpenSheetId } from './SheetLayer';
import { Text } from './Text';
import { useFocusedInputScroll } from './useFocusedInputScroll';

export interface SheetProps {
  isVisible: boolean;
  /** Called when the user dismisses the sheet. It must set `isVisible` to false. */
  onClose: () => void;
  title?: string;
  description?: string;
  /** Pass false while a request runs or typed text would be lost; then only the sheet's buttons close it. */
  isDismissible?: boolean;
  /** Pass false for ListRows, which have their own padding. */
  isPadded?: boolean;
  /** Rendered at `UiProviders`, outside the navigator: call navigation hooks in the sheet's owner. */
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: motion.standardMs };
/** A longer title, such as one that holds a long name, is set smaller. */
const MAX_LARGE_TITLE_LENGTH = 40;

export function Sheet({ isVisible, ...sheetProps }: SheetProps) {
  return isVisible ? <PresentedSheet {...sheetProps} /> : null;
}

/** Presents on mount. On unmount the library animates the last rendered content out. */
function PresentedSheet({
  onClose,
  title,
  description,
  isDismissible = true,
  isPadded = true,
  children,
}: Omit<SheetProps, 'isVisible'>) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const sheetId = useOpenSheetId(() => {
    if (isDismissible) onClose();
  });
  const { scrollViewRef, contentRef } = useFocusedInputScroll();

  // In a layout effect `dismiss` precedes the portal's cleanup, which skips a sheet that has not opened yet.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      modal?.dismiss();
    };
  }, []);

  const handleBackPress = useEffectEvent(() => {
    if (isDismissible) onClose();
    return true;
  });

  // Subscribes once: the newest listener runs first, and it must be that of the topmost sheet.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} isDismissible={isDismissible} />
    ),
    [isDismissible],
  );

  // After an unmount the owner has closed this sheet itself, and may already show the next one.
  function handleDismiss() {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + sizes.touchTarget}
      enablePanDownToClose={isDismissible}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
      style={{ marginHorizontal: Math.max(0, (windowWidth - sizes.maxContentWidth) / 2) }}
    >
      <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <SheetLayer
          ref={contentRef}
          sheetId={sheetId}
          role="dialog"
          aria-modal
          aria-label={title}
          style={{ paddingBottom: insets.bottom + spacing.lg }}
        >
          {title ? (
            <View style={styles.header}>
              <Text
                role="heading"
                variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
                maxFontSizeMultiplier={maxFontScales.fixed}
              >
                {title}
              </Text>
              {description ? (
                <Text variant="small" tone="secondary">
                  {description}
                </Text>
              ) : null}
            </View>
          ) : null}
          <View style={isPadded && styles.paddedContent}>{children}</View>
        </SheetLayer>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  paddedContent: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
