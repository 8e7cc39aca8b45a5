import type { FilePicker } from './files/filePicker';
import type { FileSharer } from './files/fileSharer';
import type { PanelStore } from './storage/panelStore';

export type CreateId = () => string;

/** Everything that the app needs from the platform. Each entry point constructs its own. */
export interface Services {
  panelStore: PanelStore;
  fileSharer: FileSharer;
  filePicker: FilePicker;
  createId: CreateId;
}
