import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '../ui';
import { serverAddressInputProps, userIdInputProps } from './accountInputProps';

interface AccountFieldsProps {
  /** Called for the return key of the user ID field. */
  onSubmitEditing: () => void;
}

/** The first two fields of the sign-in and invite forms. Render it inside their `FormProvider`. */
export function AccountFields({ onSubmitEditing }: AccountFieldsProps) {
  const { t } = useTranslation('entry');
  const { control, setFocus } = useFormContext<{ serverAddress: string; userId: string }>();

  return (
    <>
      <ControlledTextField
        {...serverAddressInputProps}
        control={control}
        name="serverAddress"
        label={t('fields.server')}
        trailingIcon="lock-closed-outline"
        onSubmitEditing={() => setFocus('userId')}
      />
      <ControlledTextField
        {...userIdInputProps}
        control={control}
        name="userId"
        label={t('fields.userId')}
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
