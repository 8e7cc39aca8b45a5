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

/** Records each file in `sharedFiles`. Set `isFailing` to make sharing reject. */
function createFakeFileSharer() {
  return {
    sharedFiles: [],
    isFailing: false,
    async shareFile(file) {
      if (this.isFailing) throw new Error(`share failed for file ${file.name}`);
      this.sharedFiles.push(file);
    },
  };
}

/** `content` is a string or bytes. */
export function createPickedFile(content) {
  const bytes = Buffer.from(content);
  return { sizeBytes: bytes.length, readText: async () => bytes.toString() };
}

/** Resolves to `pickedFile`. The default, null, is a canceled picker. */
function createFakeFilePicker() {
  return {
    pickedFile: null,
    async pickFile() {
      return this.pickedFile;
    },
  };
}

export function createFakeServices(panels = []) {
  return {
    panelStore: createFakePanelStore(panels),
    fileSharer: createFakeFileSharer(),
    filePicker: createFakeFilePicker(),
    createId: createTestId,
  };
}
