import { randomUUID } from 'expo-crypto';
import type { Services } from '../services';
import { filePanelStore } from './filePanelStore';

export const nativeServices: Services = {
  panelStore: filePanelStore,
  createId: randomUUID,
};
