import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/conversations';
import { useUpdateConversation } from '../../hooks/conversations/useConversationMutations';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ConfirmSheet } from '../ui';
import { DetailsFields, type ConversationDetails } from './DetailsFields';

interface EditConversationSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

export function EditConversationSheet({ conversation, onClose }: EditConversationSheetProps) {
  const { t } = useTranslation(['conversations', 'common']);
  const update = useUpdateConversation(conversation.id);
  const { control, handleSubmit, formState } = useForm<ConversationDetails>({
    defaultValues: { title: conversation.title, description: conversation.description ?? '' },
  });

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      isDismissible={!formState.isDirty}
      title={t(`info.edit.${conversation.kind}`)}
      confirmLabel={t('common:actions.save')}
      isBusy={update.isPending}
      error={update.isError ? getErrorMessage(update.error) : undefined}
      onConfirm={handleSubmit((details) => update.mutate(details, { onSuccess: onClose }))}
    >
      <DetailsFields
        control={control}
        kind={conversation.kind}
        isTitleFixed={conversation.ownerBotId !== null}
      />
    </ConfirmSheet>
  );
}
