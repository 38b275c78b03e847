import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Stores unsent attachments in the document directory, which the system never purges. */
export interface FileStorage {
  /** Returns the name of the copy. Store that name, not its URI: iOS moves the directory on an update. */
  copyFile: (sourceUri: string) => Promise<string>;
  getFileUri: (fileName: string) => string;
  hasFile: (fileName: string) => Promise<boolean>;
  deleteFile: (fileName: string) => Promise<void>;
  getByteCount: (uri: string) => Promise<number>;
  /** Builds a multipart body with the stored file as its part `file`. */
  createUploadForm: (fileName: string, mime: string) => Promise<FormData>;
}

declare global {
  interface FormData {
    /** React Native streams such a part from disk. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

const DIRECTORY_NAME = 'unsent';

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

export const nativeFileStorage: FileStorage = {
  async copyFile(sourceUri) {
    const source = new File(sourceUri);
    const fileName = randomUUID() + source.extension;
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await source.copy(getFile(fileName));
    return fileName;
  },
  getFileUri: (fileName) => getFile(fileName).uri,
  hasFile: async (fileName) => getFile(fileName).exists,
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
  getByteCount: async (uri) => new File(uri).size,
  async createUploadForm(fileName, mime) {
    const form = new FormData();
    form.append('file', { uri: getFile(fileName).uri, name: fileName, type: mime });
    return form;
  },
};
