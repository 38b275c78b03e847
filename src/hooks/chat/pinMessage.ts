import { setMessagePinned, type Message } from '../../api/messages';
import { showToast } from '../../components/ui';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { cacheMessage } from '../../sync/chat/messageCache';

export function pinMessage({ id }: Message, pinned: boolean): void {
  setMessagePinned(id, pinned).then(cacheMessage, (error: unknown) =>
    showToast(getErrorMessage(error), { tone: 'critical' }),
  );
}
