import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ListSheetProps extends Omit<SheetProps, 'isPadded'> {
  /** Defaults to "Cancel". */
  closeLabel?: string;
}

/** A sheet of ListRows above a button that closes it. */
export function ListSheet({ closeLabel, children, ...sheetProps }: ListSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps} isPadded={false}>
      {children}
      <Button
        label={closeLabel ?? t('actions.cancel')}
        variant="secondary"
        size="regular"
        onPress={sheetProps.onClose}
        style={styles.closeButton}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginTop: spacing.sm, marginHorizontal: spacing.gutter },
});
