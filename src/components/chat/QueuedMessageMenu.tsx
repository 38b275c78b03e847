import { useTranslation } from 'react-i18next';

import { runInBackground } from '../../services/reportError';
import { useSendQueueStore } from '../../stores/sendQueueStore';
import { discardMessage } from '../../sync/chat/sendQueue';
import { getQueuedPreview } from '../../utils/chat/messagePreview';
import { copyText, MenuSheet, type MenuItem } from '../ui';

interface QueuedMessageMenuProps {
  clientId: string;
  onClose: () => void;
}

/** Disappears if the message is sent while it is open. */
export function QueuedMessageMenu({ clientId, onClose }: QueuedMessageMenuProps) {
  const { t } = useTranslation('chat');
  const queued = useSendQueueStore(({ messages }) =>
    messages.find((message) => message.clientId === clientId),
  );
  if (!queued) return null;

  const mayHaveArrived = queued.state === 'sending' || queued.state === 'unconfirmed';
  const items: (MenuItem | false)[] = [
    queued.body !== '' && {
      label: t('menu.copy'),
      icon: 'copy-outline',
      onPress: () => void copyText(queued.body),
    },
    {
      label: t('menu.discard'),
      description: mayHaveArrived ? t('menu.mayHaveArrived') : undefined,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => runInBackground(discardMessage(queued), 'Discarding a queued message'),
    },
  ];

  return (
    <MenuSheet
      isVisible
      onClose={onClose}
      title={t('menu.queuedTitle')}
      description={getQueuedPreview(queued, t)}
      items={items.filter((item) => item !== false)}
    />
  );
}
