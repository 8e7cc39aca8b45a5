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

function isCompleteFile(file: File): boolean {
  if (!file.exists) return false;
  // A partial write can end inside a UTF-8 sequence. On iOS, `textSync` would then throw as it does for a failed read.
  const text = new TextDecoder().decode(file.bytesSync());
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns whether the temporary file is the only complete copy. An interrupted move leaves the main file missing, or
 * partial on Android, which copies the source when it cannot rename it.
 */
function hasInterruptedMove(panelId: string): boolean {
  const temporaryFile = getTemporaryFile(panelId);
  return temporaryFile.exists && !isCompleteFile(getMainFile(panelId)) && isCompleteFile(temporaryFile);
}

function replaceMainFile(panelId: string): void {
  getTemporaryFile(panelId).moveSync(getMainFile(panelId), { overwrite: true });
}

function promoteTemporaryFile(panelId: string): void {
  if (hasInterruptedMove(panelId)) replaceMainFile(panelId);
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
    return (hasInterruptedMove(panelId) ? getTemporaryFile(panelId) : getMainFile(panelId)).textSync();
  },

  write(panelId, text) {
    getPanelDirectory().create({ idempotent: true });
    promoteTemporaryFile(panelId);
    getTemporaryFile(panelId).write(text);
    replaceMainFile(panelId);
  },

  remove(panelId) {
    const mainFile = getMainFile(panelId);
    const temporaryFile = getTemporaryFile(panelId);
    // The file that `read` uses goes last, so a failure in between exposes no stale or partial copy.
    for (const file of hasInterruptedMove(panelId) ? [mainFile, temporaryFile] : [temporaryFile, mainFile]) {
      if (file.exists) file.delete();
    }
  },
};
