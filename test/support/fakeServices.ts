import { createTestId } from './factories';

/** An in-memory `PanelStore`. Set `isFailing` to make writes throw, or put corrupt text in `files`. */
export function createFakePanelStore(panels = []) {
  return {
    files: new Map(panels.map((panel) => [panel.id, JSON.stringify(panel)])),
    isFailing: false,
    list() {
      return [...this.files.keys()];
    },
    read(panelId) {
      return this.files.get(panelId);
    },
    write(panelId, text) {
      if (this.isFailing) throw new Error(`write failed for panelId ${panelId}`);
      this.files.set(panelId, text);
    },
    remove(panelId) {
      if (this.isFailing) throw new Error(`remove failed for panelId ${panelId}`);
      this.files.delete(panelId);
    },
  };
}

export function createFakeServices(panels = []) {
  return { panelStore: createFakePanelStore(panels), createId: createTestId };
}
