import { File } from 'expo-file-system';
import type { FilePicker } from '../files/filePicker';

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    // No MIME filter: mail and cloud apps report a JSON file under many types, and a filter would disable it.
    const { result: file } = await File.pickFileAsync();
    return file && { sizeBytes: file.size ?? 0, readText: () => file.text() };
  },
};
