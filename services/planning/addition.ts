import type { PresetKey } from '../devices/presets';
import type { Voltage } from '../panel/panelSchema';
import { type AdditionDraft, type AdditionKind, ADDITIONS } from './additionDraft';
import {
  getCustomSizingRule,
  listNumberFields,
  type NumberFieldName,
  parseAdditionName,
  parseNumberField,
} from './additionFields';
import { type BranchCircuit, MIN_RANGE_VA, sizeBranchCircuit } from './branchCircuit';
import { LOAD_CATEGORIES } from './loadCategories';
import type { Equipment } from './serviceLoadSchema';

/** One piece of new equipment on its own breaker. */
export interface NewCircuit extends Equipment {
  voltage: Voltage;
  presetKey: PresetKey | null;
  sizing: BranchCircuit;
  isOutdoor?: boolean;
  needsGfci?: boolean;
  needsDisconnect?: boolean;
}

export interface Addition {
  kind: AdditionKind;
  name: string;
  nounPhrase: string;
  circuits: NewCircuit[];
  replacedLoadKeys: string[];
}

function createCircuit(
  equipment: Equipment,
  sizingRule: 'continuous' | 'noncontinuous' | 'range',
  voltage: Voltage = 240,
): NewCircuit {
  const sizing = sizeBranchCircuit({ sizingRule, va: equipment.va, voltage });
  // 30 A is the usual breaker for these two, and takes the same wire as 25 A.
  const isUsually30Amps =
    sizing.breakerAmps === 25 && (equipment.category === 'dryer' || equipment.category === 'waterHeater');
  return {
    ...equipment,
    voltage,
    presetKey: LOAD_CATEGORIES[equipment.category].presetKey,
    sizing: isUsually30Amps ? { ...sizing, breakerAmps: 30 } : sizing,
  };
}

function createCompressorCircuit(
  name: string,
  category: 'heatPump' | 'cooling',
  mca: number,
  mocp: number,
): NewCircuit {
  return {
    name,
    category,
    va: Math.round(mca * 240),
    voltage: 240,
    presetKey: LOAD_CATEGORIES[category].presetKey,
    sizing: sizeBranchCircuit({ sizingRule: 'nameplateMcaMocp', mca, mocp }),
    isOutdoor: true,
    needsDisconnect: true,
  };
}

export function createChargerCircuit(amps: number): NewCircuit {
  // 625.43 requires a disconnect for a charger of more than 60 A.
  return {
    ...createCircuit({ name: ADDITIONS.evCharger.name, category: 'evse', va: amps * 240 }, 'continuous'),
    needsDisconnect: amps > 60,
  };
}

function listCircuits(
  draft: AdditionDraft,
  name: string,
  getNumber: (fieldName: NumberFieldName) => number,
): NewCircuit[] {
  switch (draft.kind) {
    case 'evCharger':
      return [{ ...createChargerCircuit(getNumber('amps')), needsGfci: draft.isPlugIn }];
    case 'heatPump': {
      const circuits = [createCompressorCircuit(name, 'heatPump', getNumber('mca'), getNumber('mocp'))];
      if (draft.hasBlower) {
        const blower = createCircuit(
          { name: 'Indoor blower', category: 'heatPump', va: getNumber('blowerWatts') },
          'continuous',
        );
        circuits.push({ ...blower, presetKey: 'airHandler' });
      }
      if (draft.hasBackupHeat) {
        circuits.push(
          createCircuit(
            { name: 'Backup heat', category: 'supplementalHeat', va: getNumber('backupHeatWatts') },
            'continuous',
          ),
        );
      }
      return circuits;
    }
    case 'airConditioner':
      return [createCompressorCircuit(name, 'cooling', getNumber('mca'), getNumber('mocp'))];
    case 'range': {
      const va = getNumber('watts');
      return [createCircuit({ name, category: 'cooking', va }, va >= MIN_RANGE_VA ? 'range' : 'noncontinuous')];
    }
    case 'dryer':
      return [createCircuit({ name, category: 'dryer', va: getNumber('watts') }, 'noncontinuous')];
    case 'waterHeater':
      return [createCircuit({ name, category: 'waterHeater', va: getNumber('watts') }, 'continuous')];
    case 'hotTub': {
      const circuit = createCircuit({ name, category: 'appliance', va: getNumber('watts') }, 'continuous');
      return [{ ...circuit, presetKey: 'hotTub', isOutdoor: true, needsGfci: true, needsDisconnect: true }];
    }
    case 'custom': {
      const applianceCategory = draft.isContinuous ? 'continuousAppliance' : 'appliance';
      const equipment: Equipment = {
        name,
        category: draft.isSpaceHeating ? 'roomResistanceHeat' : applianceCategory,
        va: getNumber('watts'),
      };
      return [
        {
          ...createCircuit(equipment, getCustomSizingRule(draft), draft.voltage),
          presetKey: null,
          isOutdoor: draft.isOutdoor,
        },
      ];
    }
  }
}

/** Returns the sized circuits that `draft` describes, or null if one of its fields is invalid. */
export function createAddition(draft: AdditionDraft): Addition | null {
  const name = parseAdditionName(draft).value;
  if (name === null || listNumberFields(draft).some((fieldName) => parseNumberField(draft, fieldName).error !== null))
    return null;
  const circuits = listCircuits(draft, name, (fieldName) => Number(parseNumberField(draft, fieldName).value));
  return {
    kind: draft.kind,
    name,
    nounPhrase: ADDITIONS[draft.kind].nounPhrase,
    circuits,
    replacedLoadKeys: draft.replacedLoadKeys,
  };
}
