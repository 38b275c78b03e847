import { setMessagePinned, type Message } from '../../api/messages';
import { showErrorToast } from '../../components/ui';
import { cacheMessage } from '../../sync/chat/messageCache';

export function pinMessage({ id }: Message, pinned: boolean): void {
  setMessagePinned(id, pinned).then(cacheMessage, showErrorToast);
}
