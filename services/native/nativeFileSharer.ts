import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../files/fileSharer';

export const nativeFileSharer: FileSharer = {
  async shareFile({ name, mimeType, bytes }) {
    // The file is left for the system to evict: on Android, the receiving app can read it after `shareAsync` resolves.
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
