import type { ColorName } from '../theme/colors';
import type { IconName } from './Icon';

export type Tone = 'green' | 'yellow' | 'red' | 'neutral';

/** Each tone has its own icon, so that no meaning depends on color alone. */
export const TONES: Record<Tone, { text: ColorName; fill: ColorName; tint: ColorName; icon: IconName }> = {
  green: { text: 'green', fill: 'green', tint: 'greenTint', icon: 'check-circle' },
  yellow: { text: 'yellow', fill: 'yellowFill', tint: 'yellowTint', icon: 'alert-circle' },
  red: { text: 'red', fill: 'red', tint: 'redTint', icon: 'alert' },
  neutral: { text: 'textMuted', fill: 'textMuted', tint: 'surfaceRaised', icon: 'information' },
};
