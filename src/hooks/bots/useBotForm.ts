import type { BotFields } from '../../api/bots';
import { useSaveForm } from '../useSaveForm';

/** The state of the name and description form. `save` receives trimmed values. */
export function useBotForm(defaultValues: BotFields, save: (fields: BotFields) => Promise<void>) {
  return useSaveForm<BotFields>({
    defaultValues,
    fieldsByErrorCode: { bot_name_taken: 'name' },
    save: ({ name, description }) => save({ name: name.trim(), description: description.trim() }),
  });
}
