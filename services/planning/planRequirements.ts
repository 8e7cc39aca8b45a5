import { formatCount, formatList } from '../text/formatting';
import type { NewCircuit } from './addition';
import type { FeederCheck } from './feederChecks';
import type { Plan } from './plan';

export interface Requirement {
  kind: 'breaker' | 'wire' | 'gfci' | 'disconnect' | 'space' | 'feeder';
  title: string;
  detail: string;
  /** Set for a requirement that the app can check. */
  isMet?: boolean;
}

function describeWire({ sizing: { nmAwg, conduitAwg }, isOutdoor }: NewCircuit): Requirement {
  const detail = 'AWG is the wire size: lower is thicker. The maker may ask for thicker wire.';
  if (isOutdoor || nmAwg === null)
    return { kind: 'wire', title: `At least ${conduitAwg} AWG copper, in conduit`, detail };
  if (nmAwg === conduitAwg)
    return { kind: 'wire', title: `At least ${nmAwg} AWG copper, as indoor cable or in conduit`, detail };
  return {
    kind: 'wire',
    title: `At least ${nmAwg} AWG copper as indoor cable, or ${conduitAwg} AWG in conduit`,
    detail,
  };
}

export function listCircuitRequirements(circuit: NewCircuit): Requirement[] {
  const poleName = circuit.voltage === 120 ? 'single-pole' : 'double-pole';
  const requirements: Requirement[] = [
    {
      kind: 'breaker',
      title: `${circuit.sizing.breakerAmps} A ${poleName} breaker`,
      detail: `On its own ${circuit.voltage} V circuit`,
    },
    describeWire(circuit),
  ];
  if (circuit.needsGfci)
    requirements.push({ kind: 'gfci', title: 'GFCI protection', detail: 'Cuts the power to prevent a shock' });
  if (circuit.needsDisconnect)
    requirements.push({ kind: 'disconnect', title: 'A disconnect', detail: 'A shutoff switch near the equipment' });
  return requirements;
}

function describeSpace({ space, replacedNames }: Plan): Requirement {
  const { requiredSlotCount, freeSlotCount, assignedSlots } = space;
  const requirement = {
    kind: 'space',
    title: formatCount(requiredSlotCount, 'free slot'),
    isMet: assignedSlots !== null,
  } as const;
  if (assignedSlots) {
    const presentTense = assignedSlots.length === 1 ? 'is empty' : 'are empty';
    return {
      ...requirement,
      detail: `${formatList(assignedSlots)} ${replacedNames.length > 0 ? 'would be free' : presentTense}`,
    };
  }
  if (freeSlotCount === 0) return { ...requirement, detail: 'The panel is full' };
  const freeSlots = formatCount(freeSlotCount, 'free slot');
  if (freeSlotCount < requiredSlotCount) return { ...requirement, detail: `The panel has only ${freeSlots}` };
  return {
    ...requirement,
    detail: `The panel has ${freeSlots}, but a double-pole breaker needs one directly above another`,
  };
}

function describeFeeder({ panelName, amps, limitAmps, isPassing }: FeederCheck): Requirement {
  return {
    kind: 'feeder',
    title: 'Enough supply to the subpanel',
    detail: `${panelName} would draw ${amps} A of its ${limitAmps} A with everything on`,
    isMet: isPassing,
  };
}

/** Returns what the addition needs of the panel itself. */
export function listPanelRequirements(plan: Plan): Requirement[] {
  return [describeSpace(plan), ...(plan.capacity?.feederChecks.map(describeFeeder) ?? [])];
}
