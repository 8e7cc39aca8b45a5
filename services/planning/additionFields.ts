import { AMPS_PATTERN, parseWatts } from '../devices/powerInput';
import { MAX_NAME_LENGTH } from '../panel/limits';
import {
  acceptValue,
  type FieldResult,
  parseDecimalNumber,
  parseName,
  parseWholeNumber,
  rejectValue,
} from '../text/fieldInput';
import { type AdditionDraft, ADDITIONS } from './additionDraft';
import { findBreakerAmps } from './branchCircuit';

// The largest household outlet is 50 A, and a charger may use 80% of it.
const MAX_PLUG_IN_AMPS = 40;

export type NumberFieldName = 'watts' | 'amps' | 'mca' | 'mocp' | 'blowerWatts' | 'backupHeatWatts';

/** Returns the number fields that `draft` uses, in the order of the form. */
export function listNumberFields(draft: AdditionDraft): NumberFieldName[] {
  switch (draft.kind) {
    case 'evCharger':
      return ['amps'];
    case 'airConditioner':
      return ['mca', 'mocp'];
    case 'heatPump':
      return [
        'mca',
        'mocp',
        ...(draft.hasBlower ? (['blowerWatts'] as const) : []),
        ...(draft.hasBackupHeat ? (['backupHeatWatts'] as const) : []),
      ];
    default:
      return ['watts'];
  }
}

export function getCustomSizingRule(draft: AdditionDraft): 'continuous' | 'noncontinuous' {
  return draft.isContinuous || draft.isSpaceHeating ? 'continuous' : 'noncontinuous';
}

function parseChargerAmps(draft: AdditionDraft): FieldResult<number> {
  const amps = parseWholeNumber(draft.amps, { noun: 'amps', min: 6, max: 80, unitPattern: AMPS_PATTERN });
  const exceedsOutlet = draft.isPlugIn && amps.value !== null && amps.value > MAX_PLUG_IN_AMPS;
  return exceedsOutlet
    ? rejectValue(`A plug-in charger is limited to ${MAX_PLUG_IN_AMPS} A. Larger ones are wired in.`)
    : amps;
}

function parseMca(draft: AdditionDraft): FieldResult<number> {
  return parseDecimalNumber(draft.mca, { noun: 'minimum circuit amps', min: 1, max: 83, unitPattern: AMPS_PATTERN });
}

function parseMocp(draft: AdditionDraft): FieldResult<number> {
  const mca = parseMca(draft).value;
  const mocp = parseWholeNumber(draft.mocp, {
    noun: 'maximum breaker size',
    min: 15,
    max: 125,
    unitPattern: AMPS_PATTERN,
  });
  if (mca === null || mocp.value === null) return mocp;
  if (mocp.value < mca) return rejectValue(`The maximum breaker can’t be below the minimum circuit amps, ${mca} A.`);
  const breakerAmps = findBreakerAmps({ sizingRule: 'nameplateMcaMocp', mca, mocp: mocp.value });
  return breakerAmps
    ? mocp
    : rejectValue(`No standard breaker is between ${mca} and ${mocp.value} A. Check the label.`);
}

function parseCustomWatts(draft: AdditionDraft): FieldResult<number> {
  const watts = parseWatts(draft.watts);
  if (watts.value === null) return watts;
  const breakerAmps = findBreakerAmps({
    sizingRule: getCustomSizingRule(draft),
    va: watts.value,
    voltage: draft.voltage,
  });
  return breakerAmps ? watts : rejectValue(`No ${draft.voltage} V breaker is large enough for that.`);
}

export function parseNumberField(draft: AdditionDraft, fieldName: NumberFieldName): FieldResult<number> {
  if (fieldName === 'amps') return parseChargerAmps(draft);
  if (fieldName === 'mca') return parseMca(draft);
  if (fieldName === 'mocp') return parseMocp(draft);
  return draft.kind === 'custom' ? parseCustomWatts(draft) : parseWatts(draft[fieldName]);
}

export function parseAdditionName(draft: AdditionDraft): FieldResult<string> {
  return draft.kind === 'custom' ? parseName(draft.name, MAX_NAME_LENGTH) : acceptValue(ADDITIONS[draft.kind].name);
}
