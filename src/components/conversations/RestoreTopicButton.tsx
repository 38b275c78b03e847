import { useTranslation } from 'react-i18next';

import { saveConversation } from '../../hooks/conversations/conversationActions';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { Button, showErrorToast } from '../ui';

/** Renders nothing for an operator. */
export function RestoreTopicButton({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation('conversations');

  if (!useHasRole('supervisor')) return null;

  return (
    <Button
      label={t('archive.restore')}
      icon="arrow-undo-outline"
      variant="secondary"
      size="regular"

      onPress={() => saveConversation(conversationId, { archived: false }).catch(showErrorToast)}
    />
  );
}
