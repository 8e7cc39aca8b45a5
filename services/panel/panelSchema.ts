import { z } from 'zod';
import { loadCategorySchema, homeAnswersSchema } from '../planning/serviceLoadSchema';
import {
  MAX_DEVICE_WATTS,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_ROOM_LENGTH,
  MAX_SLOT_COUNT,
  MIN_SLOT_COUNT,
} from './limits';
import { COMMON_BREAKER_RATINGS, MAIN_RATINGS, OTHER_BREAKER_RATINGS, VOLTAGE_BY_POLES } from './sizes';

export const SCHEMA_VERSION = 1;

// A panel id is also a file name, so it cannot contain a path separator.
const panelIdSchema = z.string().regex(/^[\w-]{1,64}$/);
const recordIdSchema = z.string().min(1);
const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const timestampSchema = z.iso.datetime({ offset: true });

export const deviceSchema = z.object({
  id: recordIdSchema,
  name: nameSchema,
  watts: z.int().min(1).max(MAX_DEVICE_WATTS),
  on: z.boolean(),
  presetKey: z.string().nullable(),
  room: z.string().trim().max(MAX_ROOM_LENGTH).default(''),
  loadCategory: loadCategorySchema.nullable().default(null),
  nameplateVa: z.number().positive().nullable().default(null),
});

export const breakerSchema = z
  .object({
    id: recordIdSchema,
    slot: z.int().min(1),
    slotPosition: z.enum(['A', 'B']).nullable().default(null),
    poles: z.literal([1, 2]),
    voltage: z.literal([120, 240]),
    rating: z.literal([...COMMON_BREAKER_RATINGS, ...OTHER_BREAKER_RATINGS]),
    label: z.string().trim().max(MAX_LABEL_LENGTH),
    protectionType: z.enum(['none', 'gfci', 'afci', 'dual']).default('none'),
    subpanelId: panelIdSchema.nullable().default(null),
    isSpare: z.boolean().default(false),
    isPlanned: z.boolean().default(false),
    switchOn: z.boolean().default(true),
    devices: z.array(deviceSchema),
  })
  .refine((breaker) => breaker.voltage === VOLTAGE_BY_POLES[breaker.poles], {
    path: ['voltage'],
    error: 'expected 120 when poles is 1, and 240 when poles is 2',
  })
  .refine((breaker) => breaker.subpanelId === null || breaker.poles === 2, {
    path: ['subpanelId'],
    error: 'expected null when poles is 1',
  });

export const panelSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION).default(SCHEMA_VERSION),
  id: panelIdSchema,
  name: nameSchema,
  slotCount: z.int().min(MIN_SLOT_COUNT).max(MAX_SLOT_COUNT).multipleOf(2),
  mainRating: z.literal(MAIN_RATINGS),
  hasMainBreaker: z.boolean().default(true),
  serviceLoadInput: homeAnswersSchema.nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  breakers: z.array(breakerSchema),
});

export type Device = z.infer<typeof deviceSchema>;
export type Breaker = z.infer<typeof breakerSchema>;
export type Panel = z.infer<typeof panelSchema>;
export type PanelsById = Record<string, Panel>;
export type Voltage = Breaker['voltage'];
