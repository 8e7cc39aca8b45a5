import { Directory, File, Paths } from 'expo-file-system';
import type { PanelStore } from '../storage/panelStore';

const PANEL_FILE_NAME_PATTERN = /^([\w-]+)\.json(?:\.tmp)?$/;

function getPanelDirectory(): Directory {
  return new Directory(Paths.document, 'panels');
}

// A move changes the `uri` of its source object, so each operation constructs its own `File`.
function getMainFile(panelId: string): File {
  return new File(getPanelDirectory(), `${panelId}.json`);
}

function getTemporaryFile(panelId: string): File {
  return new File(getPanelDirectory(), `${panelId}.json.tmp`);
}

function isCompleteJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** An overwriting move deletes its destination first. If it stops there, the temporary file is the only copy. */
function hasInterruptedMove(panelId: string): boolean {
  const temporaryFile = getTemporaryFile(panelId);
  return !getMainFile(panelId).exists && temporaryFile.exists && isCompleteJson(temporaryFile.textSync());
}

function promoteTemporaryFile(panelId: string): void {
  if (hasInterruptedMove(panelId)) getTemporaryFile(panelId).moveSync(getMainFile(panelId));
}

/** Completes an interrupted save, and returns whether `panelId` has a file to read. */
function recoverPanelFile(panelId: string): boolean {
  try {
    promoteTemporaryFile(panelId);
    return getMainFile(panelId).exists;
  } catch {
    // The promotion failed, so `read` uses the temporary file.
    return true;
  }
}

/** Stores `panels/<id>.json` in the document directory. docs/file-format.md explains the save protocol. */
export const filePanelStore: PanelStore = {
  list() {
    const directory = getPanelDirectory();
    if (!directory.exists) return [];
    const panelIds = directory.list().flatMap((entry) => PANEL_FILE_NAME_PATTERN.exec(entry.name)?.[1] ?? []);
    return [...new Set(panelIds)].filter(recoverPanelFile);
  },

  read(panelId) {
    const mainFile = getMainFile(panelId);
    return (mainFile.exists ? mainFile : getTemporaryFile(panelId)).textSync();
  },

  write(panelId, text) {
    getPanelDirectory().create({ idempotent: true });
    promoteTemporaryFile(panelId);
    getTemporaryFile(panelId).write(text);
    getTemporaryFile(panelId).moveSync(getMainFile(panelId), { overwrite: true });
  },

  remove(panelId) {
    // The temporary file goes first: left alone, it would be promoted at the next launch.
    for (const file of [getTemporaryFile(panelId), getMainFile(panelId)]) {
      if (file.exists) file.delete();
    }
  },
};
