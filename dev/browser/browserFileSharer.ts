import type { FileSharer } from '@/services/files/fileSharer';

/** Stands in for the share sheet with a download. */
export const browserFileSharer: FileSharer = {
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
