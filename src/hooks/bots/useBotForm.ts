import { useForm } from 'react-hook-form';

import { hasErrorCode } from '../../api/apiError';
import type { BotFields } from '../../api/bots';
import { getErrorMessage } from '../../i18n/getErrorMessage';

/** The state of the name and description form. `save` receives trimmed values. */
export function useBotForm(defaultValues: BotFields, save: (fields: BotFields) => Promise<void>) {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues });
  const { isDirty, isSubmitting, errors } = formState;

  async function saveFields({ name, description }: BotFields) {
    try {
      await save({ name: name.trim(), description: description.trim() });
    } catch (error) {
      setError(hasErrorCode(error, 'bot_name_taken') ? 'name' : 'root', { message: getErrorMessage(error) });
    }
  }

  return { control, isDirty, isSubmitting, error: errors.root?.message, submit: handleSubmit(saveFields) };
}
