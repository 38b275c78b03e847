import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_BOT_DESCRIPTION_LENGTH, MAX_BOT_NAME_LENGTH, type BotFields } from '../../api/bots';
import { getTrimmedLength } from '../../utils/getTrimmedLength';
import { ControlledTextField } from '../ui';

interface BotFormFieldsProps {
  control: Control<BotFields>;
}

export function BotFormFields({ control }: BotFormFieldsProps) {
  const { t } = useTranslation('bots');

  function validateLength(text: string, maximum: number) {
    return getTrimmedLength(text) <= maximum || t('form.tooLong', { maximum });
  }

  function validateName(name: string) {
    return name.trim() === '' ? t('form.nameRequired') : validateLength(name, MAX_BOT_NAME_LENGTH);
  }

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        rules={{ validate: validateName }}
        label={t('form.name')}
        hint={t('form.nameHint')}
        autoCorrect={false}
      />
      <ControlledTextField
        control={control}
        name="description"
        rules={{ validate: (description) => validateLength(description, MAX_BOT_DESCRIPTION_LENGTH) }}
        label={t('form.description')}
        hint={t('form.descriptionHint')}
        multiline
      />
    </>
  );
}
