import { BackupError } from '@/services/backup/backupError';
import { BACKUP_MESSAGES } from '@/services/backup/backupMessages';
import { createBackupFile } from '@/services/backup/exportBackup';
import { readBackupFile } from '@/services/backup/parseBackup';
import { createDirectoryFile } from '@/services/directory/directoryFile';
import type { SharedFile } from '@/services/files/fileSharer';
import { assignNewIds } from '@/services/panel/panelCopies';
import { insertPanels } from '@/services/panel/panelEdits';
import type { Panel, PanelsById } from '@/services/panel/panelSchema';
import { requirePanel } from '@/services/panel/records';
import { listPanelsByHome, listPanelTree } from '@/services/panel/subpanels';
import type { Services } from '@/services/services';
import type { EditContext } from './editContext';
import type { NoticeActions } from './noticeActions';

const SHARE_FAILURE_MESSAGE = 'Couldn’t share the file — storage full?';

export type BackupPickResult =
  { status: 'valid'; panels: Panel[] } | { status: 'invalid'; message: string } | { status: 'canceled' };

/** No promise rejects: a failure to share shows a notice, and a failure to read is part of the result. */
export interface FileActions {
  shareDirectory(panelId: string): Promise<void>;
  /** The backup includes the panel's subpanels. */
  sharePanelBackup(panelId: string): Promise<void>;
  shareFullBackup(): Promise<void>;
  /** Reads the file that the user picks, and changes no panel. */
  pickBackup(): Promise<BackupPickResult>;
  /** Adds `panels` under new ids, so no saved panel is overwritten. */
  restorePanels(panels: readonly Panel[]): boolean;
}

type CreateFile = (panelsById: PanelsById, now: Date) => SharedFile | Promise<SharedFile>;

function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof BackupError ? error.userMessage : defaultMessage;
}

export function createFileActions(
  { applyEdit, createId, getPanelsById }: EditContext,
  notices: NoticeActions,
  { fileSharer, filePicker }: Services,
): FileActions {
  async function shareFile(createFile: CreateFile): Promise<void> {
    try {
      await fileSharer.shareFile(await createFile(getPanelsById(), new Date()));
    } catch (error) {
      notices.showNotice(getUserMessage(error, SHARE_FAILURE_MESSAGE));
    }
  }

  return {
    shareDirectory: (panelId) =>
      shareFile((panels, now) => createDirectoryFile(requirePanel(panels, panelId), panels, now)),

    sharePanelBackup: (panelId) =>
      shareFile((panels, now) => {
        const panel = requirePanel(panels, panelId);
        return createBackupFile(panel.name, listPanelTree(panel, panels), now);
      }),

    shareFullBackup: () => shareFile((panels, now) => createBackupFile('all panels', listPanelsByHome(panels), now)),

    async pickBackup() {
      try {
        const file = await filePicker.pickFile();
        return file ? { status: 'valid', panels: await readBackupFile(file) } : { status: 'canceled' };
      } catch (error) {
        return { status: 'invalid', message: getUserMessage(error, BACKUP_MESSAGES.unreadable) };
      }
    },

    restorePanels: (backupPanels) => applyEdit((panels) => insertPanels(panels, assignNewIds(backupPanels, createId))),
  };
}
