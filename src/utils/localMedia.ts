import { getServices } from '../services/services';

interface MediaDescription {
  mime: string;
  width: number | null;
  height: number | null;
}

/** A picker result. Its file is temporary: the system may delete it. */
export interface PickedMedia extends MediaDescription {
  uri: string;
}

/** A photo or video in the app's own storage. It is plain data, so a queue can persist it. */
export interface LocalMedia extends MediaDescription {
  fileName: string;
}

export function isVideo({ mime }: Pick<MediaDescription, 'mime'>): boolean {
  return mime.startsWith('video/');
}

export async function storeMedia({ uri, ...description }: PickedMedia): Promise<LocalMedia> {
  return { ...description, fileName: await getServices().fileStorage.copyFile(uri) };
}

export function deleteLocalMedia({ fileName }: LocalMedia): Promise<void> {
  return getServices().fileStorage.deleteFile(fileName);
}
