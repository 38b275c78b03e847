import { useTranslation } from 'react-i18next';

import { useUpdateConversation } from '../../hooks/conversations/useConversationMutations';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { Button, showErrorToast } from '../ui';

/** Renders nothing for an operator. */
export function RestoreTopicButton({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation('conversations');
  const update = useUpdateConversation(conversationId);
  if (!useHasRole('supervisor')) return null;

  function restoreTopic() {
    update.mutate({ archived: false }, { onError: showErrorToast });
  }

  return (
    <Button
      label={t('archive.restore')}
      icon="arrow-undo-outline"
      variant="secondary"
      size="regular"
      isBusy={update.isPending}
      onPress={restoreTopic}
    />
  );
}
