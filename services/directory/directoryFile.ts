import { createFileName } from '../files/fileName';
import type { SharedFile } from '../files/fileSharer';
import type { Panel, PanelsById } from '../panel/panelSchema';
import { buildDirectory } from './directory';

export async function createDirectoryFile(panel: Panel, panelsById: PanelsById, now: Date): Promise<SharedFile> {
  // An inline `require` keeps the PDF library out of the launch. `import()` would need an experimental flag in Jest.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { renderDirectoryPdf } = require('./pdf/directoryPdf') as typeof import('./pdf/directoryPdf');
  return {
    name: createFileName(`${panel.name} directory`, now, 'pdf'),
    mimeType: 'application/pdf',
    bytes: await renderDirectoryPdf(buildDirectory(panel, panelsById), now),
  };
}
