import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';

// These replace the library's defaults, whose accessibility labels are English only.

export function SheetBackdrop({
  isDismissible,
  style,
  ...backdropProps
}: BottomSheetBackdropProps & { isDismissible: boolean }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior={isDismissible ? 'close' : 'none'}
      accessible={isDismissible}
      accessibilityLabel={t('sheet.dismiss')}
      accessibilityHint=""
      style={[style, styles.backdrop]}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.lg },
  handleIndicator: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.text.tertiary },
}));
