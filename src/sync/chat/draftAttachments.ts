import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ConversationKind } from '../../api/conversations';
import { MAX_ATTACHMENT_COUNT } from '../../api/messages';
import { getDraft, getDraftKey, updateDraft } from '../../stores/draftStore';
import { getSession, type Session } from '../../stores/sessionStore';
import { getUserStorageKey } from '../../stores/userStorageKey';
import { deleteLocalMedia, storeMedia, type LocalMedia, type PickedMedia } from '../../utils/localMedia';
import { consumeInterruptedPick } from '../../utils/mediaPicker';

/** Identifies a draft and the screen that shows it. */
export interface DraftLocation {
  ecosystemId: string;
  conversationId: string;
  conversationKind: ConversationKind;
  threadId?: string;
}

/** Its entry holds the draft's location while the camera or gallery is open, when Android may kill the app. */
const OPEN_PICKER_STORAGE_NAME = 'openPicker';

export function getFreeAttachmentCount({ conversationId, threadId }: DraftLocation): number {
  return MAX_ATTACHMENT_COUNT - getDraft(getDraftKey(conversationId, threadId)).attachments.length;
}

/** Copies each file first, because the system may delete what the picker returned. */
async function addAttachments(session: Session, location: DraftLocation, pickedMedia: PickedMedia[]) {
  const draftKey = getDraftKey(location.conversationId, location.threadId);
  for (const picked of pickedMedia) {
    const media = await storeMedia(picked);
    if (getSession()?.token !== session.token) return deleteLocalMedia(media);
    updateDraft(draftKey, { attachments: [...getDraft(draftKey).attachments, media] });
  }
}

export async function pickAttachments(
  session: Session,
  location: DraftLocation,
  pickMedia: () => Promise<PickedMedia[]>,
): Promise<void> {
  const storageKey = getUserStorageKey(session, OPEN_PICKER_STORAGE_NAME);
  await AsyncStorage.setItem(storageKey, JSON.stringify(location));
  try {
    await addAttachments(session, location, await pickMedia());
  } finally {
    await AsyncStorage.removeItem(storageKey);
  }
}

/** Attaches what the camera took while the app was being killed. Returns that draft's location, or null. */
export async function recoverInterruptedAttachments(session: Session): Promise<DraftLocation | null> {
  const storageKey = getUserStorageKey(session, OPEN_PICKER_STORAGE_NAME);
  const json = await AsyncStorage.getItem(storageKey);
  if (json === null) return null;

  await AsyncStorage.removeItem(storageKey);
  const location: DraftLocation = JSON.parse(json);
  const pickedMedia = await consumeInterruptedPick(getFreeAttachmentCount(location));
  await addAttachments(session, location, pickedMedia);
  return pickedMedia.length > 0 ? location : null;
}

export async function removeAttachment(draftKey: string, media: LocalMedia): Promise<void> {
  updateDraft(draftKey, { attachments: getDraft(draftKey).attachments.filter((other) => other !== media) });
  await deleteLocalMedia(media);
}
