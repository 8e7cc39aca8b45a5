import * as fc from 'fast-check';
import {
  additionArbitrary,
  createDraftArbitrary,
  createPlacementArbitrary,
  deviceSettingsArbitrary,
  equipmentArbitrary,
  homeAnswersArbitrary,
  panelArbitrary,
  panelSettingsArbitrary,
} from './arbitraries';

// Few slots make conflicts and swaps frequent.
const MAX_SLOT = 10;
const draftArbitrary = createDraftArbitrary(MAX_SLOT);

/**
 * The store calls that the stress test makes. An entry calls `actions[action](...getArguments(targets, input))`.
 * `targets` holds random existing records (see `selectTargets`), and `input` is a value of `inputArbitrary`.
 */
export const STORE_COMMANDS = [
  { action: 'addPanel', inputArbitrary: panelSettingsArbitrary, getArguments: (_, settings) => [settings] },
  { action: 'addSampleHome', getArguments: () => [] },
  {
    action: 'updatePanel',
    inputArbitrary: panelSettingsArbitrary,
    getArguments: ({ panelId }, settings) => [panelId, settings],
  },
  { action: 'duplicatePanel', getArguments: ({ panelId }) => [panelId] },
  { action: 'deletePanel', getArguments: ({ panelId }) => [panelId] },
  { action: 'saveBreaker', inputArbitrary: draftArbitrary, getArguments: ({ panelId }, draft) => [{ panelId }, draft] },
  {
    action: 'saveBreaker',
    inputArbitrary: draftArbitrary,
    getArguments: ({ breakerPath }, draft) => [breakerPath, draft],
  },
  {
    action: 'saveBreaker',
    inputArbitrary: draftArbitrary.filter(({ placement }) => placement.poles === 2),
    getArguments: ({ breakerPath, panelId }, draft) => [
      breakerPath,
      { ...draft, subpanel: { kind: 'existing', panelId } },
    ],
  },
  { action: 'toggleBreaker', getArguments: ({ breakerPath }) => [breakerPath] },
  { action: 'markBreakerInstalled', getArguments: ({ breakerPath }) => [breakerPath] },
  {
    action: 'moveBreaker',
    inputArbitrary: createPlacementArbitrary(MAX_SLOT),
    getArguments: ({ breakerPath }, destination) => [breakerPath, destination],
  },
  { action: 'deleteBreaker', getArguments: ({ breakerPath }) => [breakerPath] },
  {
    action: 'addDevice',
    inputArbitrary: deviceSettingsArbitrary,
    getArguments: ({ breakerPath }, settings) => [breakerPath, settings],
  },
  {
    action: 'updateDevice',
    inputArbitrary: deviceSettingsArbitrary,
    getArguments: ({ devicePath }, settings) => [devicePath, settings],
  },
  { action: 'toggleDevice', getArguments: ({ devicePath }) => [devicePath] },
  { action: 'switchAllDevices', inputArbitrary: fc.boolean(), getArguments: ({ panelId }, on) => [panelId, on] },
  { action: 'moveDevice', getArguments: ({ devicePath, breakerPath }) => [devicePath, breakerPath] },
  { action: 'deleteDevice', getArguments: ({ devicePath }) => [devicePath] },
  {
    action: 'updateHomeAnswers',
    inputArbitrary: homeAnswersArbitrary,
    getArguments: ({ panelId }, answers) => [panelId, answers],
  },
  {
    action: 'saveEquipment',
    inputArbitrary: fc.tuple(fc.constantFrom('devicePath', 'breakerPath', 'unmappedLoadPath'), equipmentArbitrary),
    getArguments: (targets, [targetName, equipment]) => [targets[targetName], equipment],
  },
  { action: 'deleteUnmappedLoad', getArguments: ({ unmappedLoadPath }) => [unmappedLoadPath] },
  { action: 'moveUnmappedLoad', getArguments: ({ unmappedLoadPath, breakerPath }) => [unmappedLoadPath, breakerPath] },
  { action: 'markBreakerSpare', getArguments: ({ breakerPath }) => [breakerPath] },
  {
    action: 'addPlan',
    inputArbitrary: fc.tuple(additionArbitrary, fc.constantFrom('panel', 'copy')),
    getArguments: ({ panelId }, [addition, destination]) => [panelId, addition, destination],
  },
  { action: 'shareDirectory', getArguments: ({ panelId }) => [panelId] },
  { action: 'sharePanelBackup', getArguments: ({ panelId }) => [panelId] },
  { action: 'shareFullBackup', getArguments: () => [] },
  { action: 'pickBackup', getArguments: () => [] },
  { action: 'restorePanels', inputArbitrary: panelArbitrary, getArguments: (_, panel) => [[panel]] },
  { action: 'showNotice', getArguments: () => ['Message'] },
  { action: 'dismissNotice', inputArbitrary: fc.nat(10), getArguments: (_, noticeId) => [noticeId] },
  { action: 'flushChanges', getArguments: () => [] },
];

const MISSING_PATH = { panelId: 'missing', breakerId: 'missing', deviceId: 'missing' };

function selectPath(paths, index) {
  return paths.length === 0 ? MISSING_PATH : paths[index % paths.length];
}

/** Selects one record of each kind. The records can be in different panels. */
export function selectTargets(panelsById, { panelIndex, breakerIndex, deviceIndex }) {
  const panels = Object.values(panelsById);
  const circuits = panels.flatMap((panel) =>
    panel.breakers.map(({ id, devices }) => ({ path: { panelId: panel.id, breakerId: id }, devices })),
  );
  const panelPaths = panels.map(({ id }) => ({ panelId: id }));
  const breakerPaths = circuits.map(({ path }) => path);
  const devicePaths = circuits.flatMap(({ path, devices }) => devices.map(({ id }) => ({ ...path, deviceId: id })));
  const { panelId } = selectPath(panelPaths, panelIndex);
  return {
    panelId,
    unmappedLoadPath: { panelId, unmappedIndex: deviceIndex % 3 },
    breakerPath: selectPath(breakerPaths, breakerIndex),
    devicePath: selectPath(devicePaths, deviceIndex),
  };
}
