import * as fc from 'fast-check';
import { BACKUP_MESSAGES } from '@/services/backup/backupMessages';
import { serializeBackup } from '@/services/backup/exportBackup';
import { calculatePanelLoad } from '@/services/load/panelLoad';
import { listPanelsByHome } from '@/services/panel/subpanels';
import { homeAnswersSchema } from '@/services/planning/serviceLoadSchema';
import { loadPanels } from '@/services/storage/loadPanels';
import { createAppStore } from '@/store/createAppStore';
import { homeAnswersArbitrary, panelArbitrary, PROPERTY_OPTIONS } from '../support/arbitraries';
import { buildPanelsById } from '../support/factories';
import { createFakeServices, createPickedFile } from '../support/fakeServices';

const JSON_SCALAR_PATTERN = /(?<=":)(?:"(?:[^"\\]|\\.)*"|[\w.]+)/g;

/** Each panel but the last feeds the next one from its first 20 A double-pole breaker, if it has one. */
function linkPanels(panels) {
  return panels.map((panel, index) => {
    const feeder = panel.breakers.find(({ poles, rating }) => poles === 2 && rating === 20);
    const subpanelId = index + 1 < panels.length ? `panel-${index + 1}` : null;
    const breakers = panel.breakers.map((breaker) => (breaker === feeder ? { ...breaker, subpanelId } : breaker));
    return { ...panel, id: `panel-${index}`, breakers };
  });
}

const reviewedPanelArbitrary = fc
  .tuple(panelArbitrary, homeAnswersArbitrary)
  .map(([panel, answers]) => ({ ...panel, serviceLoadInput: homeAnswersSchema.parse(answers) }));

const linkedPanelsArbitrary = fc.array(reviewedPanelArbitrary, { minLength: 1, maxLength: 10 }).map(linkPanels);

/** Restores `content` into a fresh install, and returns what the next launch loads. */
async function restoreIntoFreshInstall(content) {
  const services = createFakeServices();
  services.filePicker.pickedFile = createPickedFile(content);
  const { actions } = createAppStore(services);
  const pickResult = await actions.pickBackup();
  if (pickResult.status === 'valid') actions.restorePanels(pickResult.panels);
  actions.flushChanges();
  return { pickResult, ...loadPanels(services.panelStore) };
}

async function exportAndRestore(panels) {
  const services = createFakeServices(panels);
  await createAppStore(services).actions.shareFullBackup();
  return (await restoreIntoFreshInstall(services.fileSharer.sharedFiles[0].bytes)).panelsById;
}

/** Removes every id, and replaces each subpanel link with the subpanel's index. */
function removeIds(panelsById) {
  const panels = listPanelsByHome(panelsById);
  return JSON.parse(JSON.stringify(panels), (key, value) => {
    if (key === 'subpanelId') return value && panels.indexOf(panelsById[value]);
    return key === 'id' ? undefined : value;
  });
}

function listLoads(panelsById) {
  return listPanelsByHome(panelsById).map((panel) => {
    const { totalWatts, leg1Amps, leg2Amps, mainStatus } = calculatePanelLoad(panel, panelsById);
    return { totalWatts, leg1Amps, leg2Amps, mainStatus };
  });
}

async function expectRestoreOrNamedCause(text) {
  const { pickResult, panelsById } = await restoreIntoFreshInstall(text);

  // This message would mean that the reader threw something other than a `BackupError`.
  expect(pickResult.message).not.toBe(BACKUP_MESSAGES.unreadable);
  expect(listLoads(panelsById)).toHaveLength(pickResult.panels?.length ?? 0);
}

test('export then restore preserves everything but the ids', async () => {
  const property = fc.asyncProperty(linkedPanelsArbitrary, async (panels) => {
    expect(removeIds(await exportAndRestore(panels))).toEqual(removeIds(buildPanelsById(...panels)));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('export then restore preserves every load', async () => {
  const property = fc.asyncProperty(linkedPanelsArbitrary, async (panels) => {
    expect(listLoads(await exportAndRestore(panels))).toEqual(listLoads(buildPanelsById(...panels)));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a backup with replaced characters restores whole or is refused with its cause', async () => {
  const property = fc.asyncProperty(
    linkedPanelsArbitrary,
    fc.nat(),
    fc.nat(20),
    fc.string(),
    (panels, offset, removedLength, insertedText) => {
      const text = serializeBackup(panels, new Date(0));
      const index = offset % text.length;
      return expectRestoreOrNamedCause(text.slice(0, index) + insertedText + text.slice(index + removedLength));
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a backup with a replaced JSON value restores whole or is refused with its cause', async () => {
  const jsonArbitrary = fc.oneof(fc.json(), fc.nat(90).map(String));
  const property = fc.asyncProperty(linkedPanelsArbitrary, fc.nat(), jsonArbitrary, (panels, offset, json) => {
    const text = serializeBackup(panels, new Date(0));
    const matches = [...text.matchAll(JSON_SCALAR_PATTERN)];
    const match = matches[offset % matches.length];
    return expectRestoreOrNamedCause(text.slice(0, match.index) + json + text.slice(match.index + match[0].length));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
