import type { FileStorage } from '../../src/services/fileStorage';

const openCache = () => caches.open('unsent-files');
const objectUrlsByName = new Map<string, string>();

async function readBlob(fileName: string): Promise<Blob> {
  const response = await (await openCache()).match(`/${fileName}`);
  if (!response) throw new Error(`File "${fileName}" is not stored`);
  return response.blob();
}

async function createObjectUrl(fileName: string): Promise<void> {
  objectUrlsByName.set(fileName, URL.createObjectURL(await readBlob(fileName)));
}

async function restoreObjectUrls(): Promise<void> {
  const requests = await (await openCache()).keys();
  await Promise.all(requests.map(({ url }) => createObjectUrl(new URL(url).pathname.slice(1))));
}

const browserFileStorage: FileStorage = {
  async copyFile(sourceUri) {
    const fileName = crypto.randomUUID();
    const blob = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(`/${fileName}`, new Response(blob));
    await createObjectUrl(fileName);
    return fileName;
  },
  getFileUri: (fileName) => objectUrlsByName.get(fileName) ?? '',
  hasFile: async (fileName) => (await (await openCache()).match(`/${fileName}`)) !== undefined,
  async deleteFile(fileName) {
    await (await openCache()).delete(`/${fileName}`);
  },
  getByteCount: async (uri) => (await (await fetch(uri)).blob()).size,
  async createUploadForm(fileName) {
    const form = new FormData();
    form.append('file', await readBlob(fileName), fileName);
    return form;
  },
};

export function createBrowserFileStorage(): FileStorage {
  // The files survive a reload, their object URLs do not.
  restoreObjectUrls().catch(console.error);
  return browserFileStorage;
}
