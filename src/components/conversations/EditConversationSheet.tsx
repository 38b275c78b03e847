import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/conversations';
import { saveConversation } from '../../hooks/conversations/conversationActions';
import { useSaveForm } from '../../hooks/useSaveForm';
import { FormSheet } from '../layout/FormSheet';
import { DetailsFields, type ConversationDetails } from './DetailsFields';

interface EditConversationSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

export function EditConversationSheet({ conversation, onClose }: EditConversationSheetProps) {
  const { t } = useTranslation('conversations');
  const form = useSaveForm<ConversationDetails>({
    defaultValues: { title: conversation.title, description: conversation.description ?? '' },
    save: (details) => saveConversation(conversation.id, details).then(onClose),
  });

  return (
    <FormSheet form={form} title={t(`info.edit.${conversation.kind}`)} onClose={onClose}>
      <DetailsFields
        control={form.control}
        kind={conversation.kind}
        isTitleFixed={conversation.ownerBotId !== null}
      />
    </FormSheet>
  );
}
