import type { Services } from '@/services/services';
import { randomUUID } from 'expo-crypto';
import { browserFilePicker } from './browserFilePicker';
import { browserFileSharer } from './browserFileSharer';
import { browserPanelStore } from './browserPanelStore';

export const browserServices: Services = {
  panelStore: browserPanelStore,
  fileSharer: browserFileSharer,
  filePicker: browserFilePicker,
  createId: randomUUID,
};
