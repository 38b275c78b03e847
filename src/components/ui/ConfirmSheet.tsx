import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** For a destructive action, names what is lost. */
  description?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The owner closes the sheet once the action has succeeded. */
  onConfirm: () => unknown;
  confirmVariant?: Exclude<ButtonVariant, 'link'>;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  /** Pass false while `children` hold typed text. */
  isDismissible?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  /** Fields or details between the description and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  confirmVariant = 'accent',
  isBusy = false,
  isConfirmDisabled,
  isDismissible = true,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} isDismissible={isDismissible && !isBusy}>
      {children}
      {error ? <Banner tone="critical" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="secondary"
        size="regular"
        isDisabled={isBusy}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
