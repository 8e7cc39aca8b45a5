import type { PanelStore } from './storage/panelStore';

export type CreateId = () => string;

/** Everything that the app needs from the platform. Each entry point constructs its own. */
export interface Services {
  panelStore: PanelStore;
  createId: CreateId;
}
