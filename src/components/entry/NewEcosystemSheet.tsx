import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ECOSYSTEM_NAME_LENGTH } from '../../api/ecosystems';
import { useCreateEcosystem } from '../../hooks/entry/useEcosystemList';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ConfirmSheet, ControlledTextField } from '../ui';

interface NewEcosystemSheetProps {
  onClose: () => void;
}

export function NewEcosystemSheet({ onClose }: NewEcosystemSheetProps) {
  const { t } = useTranslation(['entry', 'common']);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: '' } });
  const creation = useCreateEcosystem();

  function validateName(name: string) {
    const { minimum, maximum } = ECOSYSTEM_NAME_LENGTH;
    const length = Array.from(name.trim()).length;
    return (
      (length >= minimum && length <= maximum) || t('validation.ecosystemNameLength', { minimum, maximum })
    );
  }

  const submit = handleSubmit(({ name }) => {
    if (!creation.isPending) creation.mutate(name.trim(), { onSuccess: onClose });
  });

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      isDismissible={!formState.isDirty}
      title={t('ecosystems.create')}
      description={t('ecosystems.createHint')}
      confirmLabel={t('common:actions.create')}
      isBusy={creation.isPending}
      error={creation.isError ? getErrorMessage(creation.error) : undefined}
      onConfirm={submit}
    >
      <ControlledTextField
        control={control}
        name="name"
        rules={{ validate: validateName }}
        label={t('ecosystems.name')}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
    </ConfirmSheet>
  );
}
