import { z } from 'zod';
import { MAX_DEVICE_WATTS, MAX_NAME_LENGTH } from '../panel/limits';
import { MAIN_RATINGS } from '../panel/sizes';
import { MAX_FLOOR_AREA_SQ_FT, MIN_FLOOR_AREA_SQ_FT } from './floorArea';

/** `cooking`, `dryer`, `waterHeater` and `continuousAppliance` count as `appliance`. `baseLoad` adds nothing. */
export const loadCategorySchema = z.enum([
  'cooking',
  'dryer',
  'waterHeater',
  'cooling',
  'heatPump',
  'supplementalHeat',
  'centralResistanceHeat',
  'roomResistanceHeat',
  'furnaceBlower',
  'evse',
  'appliance',
  'continuousAppliance',
  'baseLoad',
]);

/** The topics of the review. */
export const reviewTopicSchema = z.enum(['cooking', 'dryer', 'waterHeater', 'heating', 'cooling', 'other']);

const equipmentSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  category: loadCategorySchema,
  va: z.int().min(1).max(MAX_DEVICE_WATTS),
});

export const homeAnswersSchema = z.object({
  floorAreaSqFt: z.int().min(MIN_FLOOR_AREA_SQ_FT).max(MAX_FLOOR_AREA_SQ_FT).nullable().default(null),
  servesWholeHome: z.boolean().nullable().default(null),
  /** The rating of the service disconnect, for a panel without a main breaker. */
  disconnectRating: z.literal(MAIN_RATINGS).nullable().default(null),
  /** The types answered "gas or none". For `other`, the answer is that nothing else is missing. */
  answeredTopics: z.array(reviewTopicSchema).default([]),
  /** Equipment that was added in the review and is on no breaker. */
  unmappedLoads: z.array(equipmentSchema).default([]),
});

export type LoadCategory = z.infer<typeof loadCategorySchema>;
export type ReviewTopic = z.infer<typeof reviewTopicSchema>;
export type Equipment = z.infer<typeof equipmentSchema>;
export type HomeAnswers = z.infer<typeof homeAnswersSchema>;
