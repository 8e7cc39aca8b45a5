import { calculateCircuitLoad } from '../load/circuitLoad';
import { getStatusLabel } from '../load/loadStatus';
import { formatSlots, getCircuitName, PROTECTION_LABELS } from '../panel/breakerLabels';
import type { Breaker, Device, Panel, PanelsById } from '../panel/panelSchema';
import { comparePlacements } from '../panel/placement';
import { findSubpanel } from '../panel/subpanels';
import { formatCount, formatList, formatWatts } from '../text/formatting';

const MAX_LISTED_DEVICE_COUNT = 3;

export interface CircuitChange {
  key: string;
  kind: 'added' | 'removed' | 'changed';
  name: string;
  location: string;
  details: string[];
}

/** A breaker's top position, which a change of type or of id leaves the same. */
function getTopPosition(breaker: Breaker): string {
  return `${breaker.slot}${breaker.slotPosition ?? 'A'}`;
}

function describeDevice({ name, watts, nameplateVa }: Device): string {
  const hasOwnNameplate = nameplateVa !== null && nameplateVa !== watts;
  return `${name} (${formatWatts(watts)}${hasOwnNameplate ? `, nameplate ${formatWatts(nameplateVa)}` : ''})`;
}

function getDeviceKey({ name, watts, loadCategory, nameplateVa }: Device): string {
  return `${watts}:${loadCategory}:${nameplateVa}:${name}`;
}

/** Returns the devices of `devices` that `others` lacks, counting repeats. */
function subtractDevices(devices: readonly Device[], others: readonly Device[]): Device[] {
  const remainingCounts = new Map<string, number>();
  for (const key of others.map(getDeviceKey)) {
    remainingCounts.set(key, (remainingCounts.get(key) ?? 0) + 1);
  }
  return devices.filter((device) => {
    const key = getDeviceKey(device);
    const remainingCount = remainingCounts.get(key) ?? 0;
    remainingCounts.set(key, remainingCount - 1);
    return remainingCount <= 0;
  });
}

function describeDevices(verb: string, devices: readonly Device[]): string[] {
  if (devices.length === 0) return [];
  return [
    `${verb} ${devices.length > MAX_LISTED_DEVICE_COUNT ? formatCount(devices.length, 'device') : formatList(devices.map(describeDevice))}`,
  ];
}

function hasUnreadableSubpanel(breaker: Breaker, panelsById: PanelsById): boolean {
  return breaker.subpanelId !== null && !findSubpanel(breaker, panelsById);
}

function describeWattsOn(breaker: Breaker, panelsById: PanelsById): string {
  if (!breaker.switchOn) return 'Switched off';
  if (hasUnreadableSubpanel(breaker, panelsById)) return getStatusLabel('unknown');
  return `${formatWatts(calculateCircuitLoad(breaker, panelsById).circuitWatts)} on`;
}

function listProperties(breaker: Breaker, panelsById: PanelsById): string[] {
  return [
    breaker.label || 'No label',
    `${breaker.rating} A`,
    `${breaker.voltage} V`,
    `Slot ${formatSlots(breaker)}`,
    PROTECTION_LABELS[breaker.protectionType] || 'No test button',
    breaker.isPlanned ? 'Planned' : 'Installed',
    breaker.isSpare ? 'Spare' : 'In use',
    breaker.subpanelId === null ? 'No subpanel' : 'Feeds a subpanel',
    describeWattsOn(breaker, panelsById),
  ];
}

function listDifferences(before: Breaker, after: Breaker, panelsById: PanelsById): string[] {
  const propertiesAfter = listProperties(after, panelsById);
  return [
    ...listProperties(before, panelsById).flatMap((property, index) =>
      property === propertiesAfter[index] ? [] : `${property} → ${propertiesAfter[index]}`,
    ),
    ...describeDevices('Adds', subtractDevices(after.devices, before.devices)),
    ...describeDevices('Removes', subtractDevices(before.devices, after.devices)),
  ];
}

function describeHardware(breaker: Breaker): string {
  return `${breaker.rating} A · ${breaker.voltage} V${breaker.isPlanned ? ' · Planned' : ''}`;
}

function indexByPosition(panel: Panel | undefined): Map<string, Breaker> {
  return new Map(panel?.breakers.map((breaker) => [getTopPosition(breaker), breaker]));
}

/**
 * Lists what differs from `first` to `second`. Circuits are matched by position, because a duplicate has new ids.
 * Subpanels are matched by the position of their feeders, which `feederPositions` lists from the top down.
 */
export function listCircuitChanges(
  first: Panel | undefined,
  second: Panel | undefined,
  panelsById: PanelsById,
  feederPositions: readonly string[] = [],
): CircuitChange[] {
  const breakersBefore = indexByPosition(first);
  const breakersAfter = indexByPosition(second);
  const locationPrefix = feederPositions.length > 0 ? `${(second ?? first)?.name} · ` : '';
  const breakers = [...new Map([...breakersBefore, ...breakersAfter]).values()].sort(comparePlacements);

  return breakers.flatMap((breaker) => {
    const positions = [...feederPositions, getTopPosition(breaker)];
    const before = breakersBefore.get(getTopPosition(breaker));
    const after = breakersAfter.get(getTopPosition(breaker));
    const oneSidedKind = after ? 'added' : 'removed';
    const change: CircuitChange = {
      key: positions.join('/'),
      kind: before && after ? 'changed' : oneSidedKind,
      name: getCircuitName(breaker),
      location: `${locationPrefix}Slot ${formatSlots(breaker)}`,
      details: before && after ? listDifferences(before, after, panelsById) : [describeHardware(breaker)],
    };
    const ownChanges = change.details.length > 0 ? [change] : [];
    if ([before, after].some((feeder) => feeder && hasUnreadableSubpanel(feeder, panelsById))) return ownChanges;
    const subpanelChanges = listCircuitChanges(
      before && findSubpanel(before, panelsById),
      after && findSubpanel(after, panelsById),
      panelsById,
      positions,
    );
    return [...ownChanges, ...subpanelChanges];
  });
}
