import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharing {
  /** Opens the system's share sheet with a CSV file of this name and content. */
  shareCsv: (fileName: string, content: ArrayBuffer) => Promise<void>;
  /** The receiving app may read a file after the sheet has closed, so files stay until this is called. */
  deleteSharedFiles: () => void;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const nativeFileSharing: FileSharing = {
  shareCsv(fileName, content) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(content));
    return shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
