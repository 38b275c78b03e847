import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, type ConversationKind } from '../../api/conversations';
import { getTrimmedLength } from '../../utils/getTrimmedLength';
import { ControlledTextField } from '../ui';

export interface ConversationDetails {
  title: string;
  description: string;
}

interface DetailsFieldsProps {
  control: Control<ConversationDetails>;
  kind: ConversationKind;
  /** True for a bot's own chat, whose title is the bot's name. */
  isTitleFixed?: boolean;
}

export function DetailsFields({ control, kind, isTitleFixed = false }: DetailsFieldsProps) {
  const { t } = useTranslation('conversations');

  function validateTitle(title: string) {
    const length = getTrimmedLength(title);
    return (length > 0 && length <= MAX_TITLE_LENGTH) || t('form.titleLength', { maximum: MAX_TITLE_LENGTH });
  }

  function validateDescription(description: string) {
    const maximum = MAX_DESCRIPTION_LENGTH;
    return getTrimmedLength(description) <= maximum || t('form.descriptionLength', { maximum });
  }

  return (
    <>
      {!isTitleFixed && (
        <ControlledTextField
          control={control}
          name="title"
          rules={{ validate: validateTitle }}
          label={t(kind === 'topic' ? 'form.title' : 'form.name')}
        />
      )}
      <ControlledTextField
        control={control}
        name="description"
        rules={{ validate: validateDescription }}
        label={t('form.description')}
        multiline
      />
    </>
  );
}
