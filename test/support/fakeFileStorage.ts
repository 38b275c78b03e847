import type { FileStorage } from '../../src/services/fileStorage';

/** `sourceUrisByName` holds the stored files. */
export function createFakeFileStorage() {
  const sourceUrisByName = new Map<string, string>();
  let copyCount = 0;

  const fileStorage = {
    copyFile: jest.fn(async (sourceUri: string) => {
      const fileName = `file-${++copyCount}`;
      sourceUrisByName.set(fileName, sourceUri);
      return fileName;
    }),
    getFileUri: (fileName: string) => `file:///unsent/${fileName}`,
    hasFile: async (fileName: string) => sourceUrisByName.has(fileName),
    deleteFile: jest.fn(async (fileName: string) => void sourceUrisByName.delete(fileName)),
    getByteCount: jest.fn(async (_uri: string) => 1_000),
    createUploadForm: jest.fn(async (fileName: string) => {
      const form = new FormData();
      form.append('file', sourceUrisByName.get(fileName) ?? '');
      return form;
    }),
  } satisfies FileStorage;
  return { ...fileStorage, sourceUrisByName };
}
