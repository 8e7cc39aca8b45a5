import type { DisplayStatus } from '@/services/load/loadStatus';
import { type Tone, TONES } from '../common/tones';

type StatusAppearance = (typeof TONES)[Tone] & { tone: Tone };

export const STATUS_APPEARANCE: Record<DisplayStatus, StatusAppearance> = {
  green: { ...TONES.green, tone: 'green' },
  yellow: { ...TONES.yellow, tone: 'yellow' },
  red: { ...TONES.red, tone: 'red' },
  unknown: { ...TONES.neutral, tone: 'neutral', icon: 'help-circle' },
  off: { ...TONES.neutral, tone: 'neutral', icon: 'power' },
};
