import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ConfirmSheet } from '../ui';

interface ConfirmRequestSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isVisible' | 'isBusy' | 'error' | 'onConfirm'
> {
  request: () => Promise<unknown>;
}

/** Asks before `request` runs. Closes when it succeeds, and shows why it failed. */
export function ConfirmRequestSheet({ request, ...sheetProps }: ConfirmRequestSheetProps) {
  const mutation = useMutation({ mutationFn: request });

  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible
      isBusy={mutation.isPending}
      error={mutation.isError ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: sheetProps.onClose })}
    />
  );
}
