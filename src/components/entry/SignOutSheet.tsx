import { useTranslation } from 'react-i18next';

import { hasUnsentWork, useRunDraftStore } from '../../stores/runDraftStore';
import { useSendQueueStore } from '../../stores/sendQueueStore';
import { signOut } from '../../sync/sessionLifecycle';
import { Banner, ConfirmSheet } from '../ui';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps) {
  const { t } = useTranslation('entry');
  // A message to a conversation that the user has lost can never be sent.
  const messageCount = useSendQueueStore(
    ({ messages }) => messages.filter(({ error }) => error?.code !== 'not_found').length,
  );
  const runCount = useRunDraftStore(({ drafts }) => Object.values(drafts).filter(hasUnsentWork).length);

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('signOut.title')}
      description={t('signOut.message')}
      confirmLabel={t('signOut.confirm')}
      confirmVariant="destructive"
      onConfirm={signOut}
    >
      {messageCount > 0 && (
        <Banner tone="warning" message={t('signOut.unsentMessages', { count: messageCount })} />
      )}
      {runCount > 0 && <Banner tone="warning" message={t('signOut.unsentRuns', { count: runCount })} />}
    </ConfirmSheet>
  );
}
