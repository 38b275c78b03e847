import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';

import { ApiError } from '../api/apiError';
import { getErrorMessage } from '../i18n/getErrorMessage';

interface SaveFormOptions<Values extends FieldValues> {
  defaultValues: DefaultValues<Values>;
  save: (values: Values) => Promise<unknown>;
  /** The field beside which a refusal with this code is shown. Any other failure becomes `error`. */
  fieldsByErrorCode?: Record<string, FieldPath<Values>>;
}

/** A form that sends its values to the server and keeps them when that fails. */
export function useSaveForm<Values extends FieldValues>({
  defaultValues,
  save,
  fieldsByErrorCode = {},
}: SaveFormOptions<Values>) {
  const { control, handleSubmit, setError, setFocus, formState } = useForm<Values>({ defaultValues });
  const { isDirty, isSubmitting, errors } = formState;

  async function saveValues(values: Values) {
    try {
      await save(values);
    } catch (error) {
      const field = error instanceof ApiError ? fieldsByErrorCode[error.code] : undefined;
      setError(field ?? 'root', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  async function submitForm() {
    if (!isSubmitting) await handleSubmit(saveValues)();
  }

  return { control, setFocus, isDirty, isSubmitting, error: errors.root?.message, submitForm };
}
