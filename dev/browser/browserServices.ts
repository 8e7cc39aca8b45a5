import type { Services } from '@/services/services';
import { randomUUID } from 'expo-crypto';
import { browserPanelStore } from './browserPanelStore';

export const browserServices: Services = {
  panelStore: browserPanelStore,
  createId: randomUUID,
};
