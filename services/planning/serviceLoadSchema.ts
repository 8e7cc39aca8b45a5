import { z } from 'zod';

export const loadCategorySchema = z.enum([
  'appliance',
  'evse',
  'cooling',
  'heatPump',
  'supplementalHeat',
  'centralResistanceHeat',
  'roomResistanceHeat',
  'furnaceBlower',
]);

export const serviceLoadInputSchema = z.object({ floorAreaSqFt: z.int().min(100).max(20_000) });
