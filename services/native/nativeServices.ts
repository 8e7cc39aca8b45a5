import { randomUUID } from 'expo-crypto';
import type { Services } from '../services';
import { filePanelStore } from './filePanelStore';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileSharer } from './nativeFileSharer';

export const nativeServices: Services = {
  panelStore: filePanelStore,
  fileSharer: nativeFileSharer,
  filePicker: nativeFilePicker,
  createId: randomUUID,
};
