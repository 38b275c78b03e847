import { useTranslation } from 'react-i18next';

import { useUpdateConversation } from '../../hooks/conversations/useConversationMutations';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Button, showToast } from '../ui';

/** Renders nothing for an operator. */
export function RestoreTopicButton({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation('conversations');
  const update = useUpdateConversation(conversationId);
  if (!useHasRole('supervisor')) return null;

  function restoreTopic() {
    update.mutate(
      { archived: false },
      { onError: (error) => showToast(getErrorMessage(error), { tone: 'critical' }) },
    );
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
