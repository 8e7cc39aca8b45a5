import { z } from 'zod';
import type { ReviewedLoad } from './homeReview';

export const additionKindSchema = z.enum([
  'evCharger',
  'heatPump',
  'airConditioner',
  'range',
  'dryer',
  'waterHeater',
  'hotTub',
  'custom',
]);
export type AdditionKind = z.infer<typeof additionKindSchema>;

/** The values of the addition form, as typed. Each kind uses only some of them. */
const additionDraftSchema = z.object({
  kind: additionKindSchema,
  name: z.string().default(''),
  watts: z.string().default(''),
  amps: z.string().default('48'),
  mca: z.string().default(''),
  mocp: z.string().default(''),
  blowerWatts: z.string().default('1200'),
  backupHeatWatts: z.string().default('10000'),
  voltage: z.literal([120, 240]).default(240),
  isPlugIn: z.boolean().default(false),
  hasBlower: z.boolean().default(true),
  hasBackupHeat: z.boolean().default(false),
  isContinuous: z.boolean().default(false),
  isSpaceHeating: z.boolean().default(false),
  isOutdoor: z.boolean().default(false),
  replacedLoadKeys: z.array(z.string()).default([]),
});
export type AdditionDraft = z.infer<typeof additionDraftSchema>;

interface AdditionDefinition {
  name: string;
  /** Completes "room for …". */
  nounPhrase: string;
  typicalValues: Partial<AdditionDraft>;
}

export const ADDITIONS: Record<AdditionKind, AdditionDefinition> = {
  evCharger: { name: 'EV charger', nounPhrase: 'an EV charger', typicalValues: {} },
  heatPump: { name: 'Heat pump', nounPhrase: 'a heat pump', typicalValues: { mca: '24.3', mocp: '40' } },
  airConditioner: {
    name: 'Air conditioner',
    nounPhrase: 'an air conditioner',
    typicalValues: { mca: '20', mocp: '30' },
  },
  range: { name: 'Induction range', nounPhrase: 'an induction range', typicalValues: { watts: '11900' } },
  dryer: { name: 'Dryer', nounPhrase: 'a dryer', typicalValues: { watts: '5000' } },
  waterHeater: { name: 'Water heater', nounPhrase: 'a water heater', typicalValues: { watts: '4500' } },
  hotTub: { name: 'Hot tub', nounPhrase: 'a hot tub', typicalValues: { watts: '9200' } },
  custom: { name: 'Custom', nounPhrase: 'this addition', typicalValues: {} },
};

/** Returns the typical values of `kind`. A heat pump starts out replacing the central air conditioner. */
export function createAdditionDraft(kind: AdditionKind, loads: readonly ReviewedLoad[]): AdditionDraft {
  const [airConditioner] = loads
    .filter((load) => load.category === 'cooling' && load.voltage === 240)
    .sort((first, second) => second.va - first.va);
  const replacedLoadKeys = kind === 'heatPump' && airConditioner ? [airConditioner.key] : [];
  return additionDraftSchema.parse({ ...ADDITIONS[kind].typicalValues, kind, replacedLoadKeys });
}

/** Returns the draft in a route parameter, or undefined if `json` is not one. */
export function parseAdditionDraft(json: string): AdditionDraft | undefined {
  try {
    return additionDraftSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
