import { buildCircuitIndex } from '../devices/circuitIndex';
import { searchCircuits } from '../devices/deviceSearch';
import { formatSlots, PROTECTION_LABELS } from '../panel/breakerLabels';
import type { Breaker, Panel, PanelsById } from '../panel/panelSchema';
import { comparePlacements, getPlacement, type Placement } from '../panel/placement';
import { requireBreaker, requireDevice, requirePanel } from '../panel/records';
import { findFeeder, findSubpanel } from '../panel/subpanels';
import { listVacancies } from '../panel/vacancies';
import { foldText } from '../text/userText';
import { toPrintableText } from './printableText';

/** Replaces a name that cannot be printed. */
const WRITE_IN_BLANK = '_'.repeat(16);

/** A breaker or a vacancy on the card. */
export interface DirectoryEntry extends Placement {
  /** Null for a write-in line. Empty if `description` replaces the label. */
  label: string | null;
  /** What the breaker supplies. */
  description: string;
  /** Null for a vacancy. */
  rating: number | null;
  /** The protection type, "Spare" and "Planned", where they apply. */
  marks: string[];
}

export interface DirectoryDevice {
  name: string;
  slots: string;
  /** Null for a device on the directory's own panel. */
  subpanelName: string | null;
}

export interface DirectoryRoom {
  name: string;
  devices: DirectoryDevice[];
}

/** The content of the screen and of the PDF. Every text in it is printable. */
export interface Directory {
  panelName: string;
  /** The panel's size and supply. */
  subtitle: string;
  slotCount: number;
  /** Covers every position of the panel, in slot order. */
  entries: DirectoryEntry[];
  /** Includes the devices of the subpanels. */
  rooms: DirectoryRoom[];
}

function formatName(name: string): string {
  return toPrintableText(name) ?? WRITE_IN_BLANK;
}

function formatUniqueNames(names: readonly string[]): string {
  return [...new Set(names)]
    .filter((name) => name !== '')
    .map(formatName)
    .join(', ');
}

/** A label says where a circuit is, so only a breaker without one lists its rooms. */
function describeDevices({ label, devices }: Breaker): string {
  const deviceNames = formatUniqueNames(devices.map((device) => device.name));
  if (label !== '') return foldText(deviceNames) === foldText(label) ? '' : deviceNames;
  const roomNames = formatUniqueNames(devices.map((device) => device.room));
  return roomNames === '' ? deviceNames : `${roomNames}: ${deviceNames}`;
}

function describeSubpanel(breaker: Breaker, panelsById: PanelsById): string {
  if (breaker.subpanelId === null) return '';
  const subpanel = findSubpanel(breaker, panelsById);
  return subpanel ? `Subpanel: ${formatName(subpanel.name)}` : 'Subpanel';
}

function buildBreakerEntry(breaker: Breaker, panelsById: PanelsById): DirectoryEntry {
  const description = [describeSubpanel(breaker, panelsById), describeDevices(breaker)].filter(Boolean).join(' · ');
  const marks = [
    PROTECTION_LABELS[breaker.protectionType],
    breaker.isSpare ? 'Spare' : '',
    breaker.isPlanned ? 'Planned' : '',
  ];
  return {
    ...getPlacement(breaker),
    label: breaker.label === '' && description !== '' ? '' : toPrintableText(breaker.label),
    description,
    rating: breaker.rating,
    marks: marks.filter(Boolean),
  };
}

function buildVacancyEntry(vacancy: Placement): DirectoryEntry {
  return { ...vacancy, label: null, description: '', rating: null, marks: [] };
}

function buildSubtitle(panel: Panel, panelsById: PanelsById): string {
  const ratingText = panel.hasMainBreaker
    ? `${panel.mainRating} A main breaker`
    : `Rated ${panel.mainRating} A, no main breaker`;
  const feeder = findFeeder(panel.id, panelsById);
  const feederText = feeder && `Fed from ${formatName(feeder.panel.name)}, slot ${formatSlots(feeder.breaker)}`;
  return [`${panel.slotCount} slots`, ratingText, feederText].filter(Boolean).join(' · ');
}

function buildRooms(panel: Panel, panelsById: PanelsById): DirectoryRoom[] {
  const { roomGroups } = searchCircuits(buildCircuitIndex(panel, panelsById), '');
  return roomGroups.map(({ room, devicePaths }) => ({
    name: room === '' ? 'No room' : formatName(room),
    devices: devicePaths.map((path) => ({
      name: formatName(requireDevice(panelsById, path).name),
      slots: formatSlots(requireBreaker(panelsById, path)),
      subpanelName: path.panelId === panel.id ? null : formatName(requirePanel(panelsById, path.panelId).name),
    })),
  }));
}

export function buildDirectory(panel: Panel, panelsById: PanelsById): Directory {
  const breakerEntries = panel.breakers.map((breaker) => buildBreakerEntry(breaker, panelsById));
  return {
    panelName: formatName(panel.name),
    subtitle: buildSubtitle(panel, panelsById),
    slotCount: panel.slotCount,
    entries: [...breakerEntries, ...listVacancies(panel).map(buildVacancyEntry)].sort(comparePlacements),
    rooms: buildRooms(panel, panelsById),
  };
}
