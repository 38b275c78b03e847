import type { FileSharing } from '../../src/services/fileSharing';

const objectUrls: string[] = [];

/** Downloads the file instead of sharing it. */
export const browserFileSharing: FileSharing = {
  async shareCsv(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    objectUrls.push(link.href);
    link.click();
  },
  deleteSharedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
