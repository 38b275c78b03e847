import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button, Sheet } from '../ui';

interface BotRowSheetProps {
  title: string;
  description: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of ListRows with a close button. */
export function BotRowSheet({ children, ...sheetProps }: BotRowSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps} isVisible isPadded={false}>
      {children}
      <Button
        label={t('actions.close')}
        variant="secondary"
        size="regular"
        onPress={sheetProps.onClose}
        style={styles.close}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ close: { marginTop: spacing.sm, marginHorizontal: spacing.gutter } });
