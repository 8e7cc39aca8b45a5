import { serializeBackup } from '@/services/backup/exportBackup';
import type { Page } from '@playwright/test';
import { buildBreaker, EMPTY_PANEL, EXTREME_PANEL, HOME, HOME_WITH_FEEDER, NINE_PANELS, WORKSHOP } from './fixtures';
import { type Scenario, tapControls } from './scenario';

const BACKUP_TEXT = serializeBackup([HOME_WITH_FEEDER, WORKSHOP, EMPTY_PANEL], new Date());
const OVERLAPPING_PANEL = { ...HOME, breakers: [...HOME.breakers, buildBreaker(5, 'Attic')] };
const UNPRINTABLE_PANEL = {
  ...EMPTY_PANEL,
  breakers: [
    buildBreaker(1, 'Кухня'),
    buildBreaker(2, '🌴 Lānai', { protectionType: 'dual', isPlanned: true }),
    buildBreaker(3, 'Niño’s room'),
  ],
};

async function chooseFile(page: Page, text: string, ...switchNames: string[]): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapControls(page, 'Choose a file')]);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  await tapControls(page, ...switchNames);
}

export const FILE_SCENARIOS: Scenario[] = [
  {
    name: 'directory-menu',
    panels: [HOME],
    path: '/panel/home',
    prepare: (page) => tapControls(page, 'Actions for Main house'),
  },
  { name: 'directory', panels: [HOME], path: '/panel/home/directory' },
  { name: 'directory-subpanel', panels: [HOME_WITH_FEEDER, WORKSHOP], path: '/panel/workshop/directory' },
  { name: 'directory-empty', panels: [EMPTY_PANEL], path: '/panel/empty/directory' },
  { name: 'directory-extreme', panels: [EXTREME_PANEL], path: '/panel/extreme/directory' },
  { name: 'directory-unprintable', panels: [UNPRINTABLE_PANEL], path: '/panel/empty/directory' },
  { name: 'backup-menu', panels: [HOME], path: '/', prepare: (page) => tapControls(page, 'Backup and restore') },
  { name: 'restore-start', panels: [], path: '/restore' },
  { name: 'restore-selection', panels: [], path: '/restore', prepare: (page) => chooseFile(page, BACKUP_TEXT) },
  {
    name: 'restore-over-limit',
    panels: NINE_PANELS,
    path: '/restore',
    prepare: (page) => chooseFile(page, BACKUP_TEXT, 'Main house'),
  },
  {
    name: 'restore-at-limit',
    panels: [HOME, ...NINE_PANELS],
    path: '/restore',
    prepare: (page) => chooseFile(page, BACKUP_TEXT),
  },
  {
    name: 'restore-invalid',
    panels: [],
    path: '/restore',
    prepare: (page) => chooseFile(page, JSON.stringify(OVERLAPPING_PANEL)),
  },
];
