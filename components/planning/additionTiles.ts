import type { AdditionKind } from '@/services/planning/additionDraft';
import type { IconName } from '../common/Icon';

export const ADDITION_TILES: Record<AdditionKind, { icon: IconName; description: string }> = {
  evCharger: { icon: 'ev-station', description: 'For an electric car' },
  heatPump: { icon: 'heat-pump-outline', description: 'Heats and cools' },
  airConditioner: { icon: 'snowflake-thermometer', description: 'Central cooling' },
  range: { icon: 'stove', description: 'Or electric range' },
  dryer: { icon: 'tumble-dryer', description: 'Electric' },
  waterHeater: { icon: 'water-boiler', description: 'Electric tank' },
  hotTub: { icon: 'hot-tub', description: 'Wired in' },
  custom: { icon: 'pencil-outline', description: 'Anything else' },
};
