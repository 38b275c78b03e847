import { Image } from 'expo-image';

import { deleteDrafts, loadDrafts } from '../stores/draftStore';
import type { AreaSync } from './areaSync';
import { receiveMessage } from './chat/deliverMessage';
import { wakeAllWorkers } from './chat/queueWorkers';
import { startSendQueue } from './chat/sendQueue';

export const chatSync: AreaSync = {
  events: { 'message:new': receiveMessage, 'message:update': receiveMessage },
  catchUp: async () => wakeAllWorkers(),
  onSessionStart: (session) => Promise.all([startSendQueue(session), loadDrafts(session)]),
  onSessionEnd: (session) =>
    Promise.all([deleteDrafts(session), Image.clearMemoryCache(), Image.clearDiskCache()]),
};
