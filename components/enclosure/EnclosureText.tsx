import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../common/AppText';
import { MAX_ENCLOSURE_FONT_SCALE } from './useEnclosureMetrics';

export function EnclosureText(props: AppTextProps): ReactElement {
  return <AppText variant="footnote" numberOfLines={1} maxFontSizeMultiplier={MAX_ENCLOSURE_FONT_SCALE} {...props} />;
}
