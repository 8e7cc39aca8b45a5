import type { FilePicker } from '@/services/files/filePicker';

/** Stands in for the system file picker with a file input. */
export const browserFilePicker: FilePicker = {
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
