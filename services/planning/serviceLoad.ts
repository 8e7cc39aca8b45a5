import { formatInteger } from '../text/formatting';
import type { LoadCategory } from './serviceLoadSchema';

// docs/calculations.md gives the formulas and their sources.

export const SERVICE_METHODS = ['220.82', '220.83', '120.82'] as const;
export type ServiceMethod = (typeof SERVICE_METHODS)[number];

export const CIRCUIT_ALLOWANCE_VA = 1500;
const DEMAND_FACTOR_PCT = 40;
const HEAT_FACTOR_PCT = 65;
const MULTIPLE_HEATER_FACTOR_PCT = 40;
const MULTIPLE_HEATER_COUNT = 4;

const APPLIANCE_CATEGORIES: LoadCategory[] = ['appliance', 'continuousAppliance', 'cooking', 'dryer', 'waterHeater'];
const RESISTANCE_CATEGORIES: LoadCategory[] = ['centralResistanceHeat', 'roomResistanceHeat'];
const HEATING_CATEGORIES: LoadCategory[] = [...RESISTANCE_CATEGORIES, 'supplementalHeat', 'furnaceBlower'];
const HVAC_CATEGORIES: LoadCategory[] = [...HEATING_CATEGORIES, 'heatPump', 'cooling'];

export interface ServiceLoad {
  name: string;
  category: LoadCategory;
  va: number;
  isNew: boolean;
  /** The number of separately controlled units, by default 1. */
  unitCount?: number;
}

interface ServiceLoadInput {
  floorAreaSqFt: number;
  smallApplianceCircuitCount: number;
  laundryCircuitCount: number;
  loads: readonly ServiceLoad[];
}

export interface LineItem {
  label: string;
  /** The section of the National Electrical Code. */
  section: string;
  va: number;
}

function filterLoads(input: ServiceLoadInput, categories: readonly LoadCategory[]): ServiceLoad[] {
  return input.loads.filter((load) => categories.includes(load.category));
}

function sumVa(items: readonly { va: number }[]): number {
  return items.reduce((sum, item) => sum + item.va, 0);
}

function listLoadLines(loads: readonly ServiceLoad[], section: string): LineItem[] {
  return loads.map(({ name, va, isNew }) => ({ label: isNew ? `${name} (new)` : name, section, va }));
}

interface GeneralLoadRule {
  section: string;
  vaPerSqFt: number;
  categories: LoadCategory[];
  /** The load up to this value counts in full, and the rest at `DEMAND_FACTOR_PCT`. */
  thresholdVa: number;
}

function listGeneralLines(input: ServiceLoadInput, rule: GeneralLoadRule, extraLines: LineItem[] = []): LineItem[] {
  const { section, vaPerSqFt, categories, thresholdVa } = rule;
  const circuitCount = input.smallApplianceCircuitCount + input.laundryCircuitCount;
  const lines = [
    {
      label: `Lights and outlets: ${formatInteger(input.floorAreaSqFt)} sq ft × ${vaPerSqFt}`,
      section,
      va: vaPerSqFt * input.floorAreaSqFt,
    },
    {
      label: `Kitchen and laundry circuits: ${circuitCount} × ${formatInteger(CIRCUIT_ALLOWANCE_VA)}`,
      section,
      va: circuitCount * CIRCUIT_ALLOWANCE_VA,
    },
    ...listLoadLines(filterLoads(input, [...APPLIANCE_CATEGORIES, ...categories]), section),
    ...extraLines,
  ];
  const excessVa = Math.max(0, sumVa(lines) - thresholdVa);
  const label = `Not all run at once: only ${DEMAND_FACTOR_PCT}% counts above ${formatInteger(thresholdVa)}`;
  return [...lines, { label, section, va: (excessVa * (DEMAND_FACTOR_PCT - 100)) / 100 }];
}

/** Heating and cooling never run together, so only the larger counts. A heat pump does both. */
function listHvacLines(input: ServiceLoadInput, section: string, heatingLines: LineItem[]): LineItem[] {
  const coolingLine = {
    label: 'Cooling, the larger of heating and cooling',
    section,
    va: sumVa(filterLoads(input, ['cooling'])),
  };
  return [
    ...listLoadLines(filterLoads(input, ['heatPump']), section),
    ...(coolingLine.va >= sumVa(heatingLines) ? [coolingLine] : heatingLines),
  ];
}

function listFactoredHvacLines(input: ServiceLoadInput, section: string): LineItem[] {
  const heaters = filterLoads(input, RESISTANCE_CATEGORIES);
  const heaterCount = heaters.reduce((count, heater) => count + (heater.unitCount ?? 1), 0);
  const heaterFactorPct = heaterCount >= MULTIPLE_HEATER_COUNT ? MULTIPLE_HEATER_FACTOR_PCT : HEAT_FACTOR_PCT;
  const backupHeatVa = sumVa(filterLoads(input, ['supplementalHeat']));
  return listHvacLines(input, section, [
    { label: `Backup heat at ${HEAT_FACTOR_PCT}%`, section, va: (backupHeatVa * HEAT_FACTOR_PCT) / 100 },
    { label: `Electric heat at ${heaterFactorPct}%`, section, va: (sumVa(heaters) * heaterFactorPct) / 100 },
  ]);
}

function listExistingHomeLines(input: ServiceLoadInput): LineItem[] {
  const hasNewHvac = filterLoads(input, HVAC_CATEGORIES).some((load) => load.isNew);
  const section = hasNewHvac ? '220.83(B)' : '220.83(A)';
  const rule: GeneralLoadRule = { section, vaPerSqFt: 3, categories: ['evse'], thresholdVa: 8000 };
  const hvacLines = listHvacLines(input, section, [
    { label: 'Heating, the larger of heating and cooling', section, va: sumVa(filterLoads(input, HEATING_CATEGORIES)) },
  ]);
  // New heating or cooling counts in full. Otherwise it is discounted with everything else.
  return hasNewHvac ? [...listGeneralLines(input, rule), ...hvacLines] : listGeneralLines(input, rule, hvacLines);
}

function listLines(method: ServiceMethod, input: ServiceLoadInput): LineItem[] {
  switch (method) {
    case '220.82':
      return [
        ...listGeneralLines(input, {
          section: '220.82(B)',
          vaPerSqFt: 3,
          categories: ['furnaceBlower', 'evse'],
          thresholdVa: 10_000,
        }),
        ...listFactoredHvacLines(input, '220.82(C)'),
      ];
    case '220.83':
      return listExistingHomeLines(input);
    case '120.82':
      return [
        ...listGeneralLines(input, {
          section: '120.82(B)',
          vaPerSqFt: 2,
          categories: ['furnaceBlower'],
          thresholdVa: 8000,
        }),
        ...listFactoredHvacLines(input, '120.82(C)'),
        ...listLoadLines(filterLoads(input, ['evse']), '120.82(D)'),
      ];
  }
}

/** `lineItems` add up to `totalVa`. The caller applies the code's minimum circuit counts and charger load. */
export function calculateServiceLoad(
  method: ServiceMethod,
  input: ServiceLoadInput,
): { totalVa: number; lineItems: LineItem[] } {
  const lineItems = listLines(method, input).filter((line) => line.va !== 0);
  return { totalVa: sumVa(lineItems), lineItems };
}
