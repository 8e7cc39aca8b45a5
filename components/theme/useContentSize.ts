import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from './metrics';

const COMPACT_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

interface ContentSize {
  width: number;
  fontScale: number;
  /** True when a line holds little text: on a small phone, or at a large text size. */
  isCompact: boolean;
  isLargeText: boolean;
}

export function useContentSize(): ContentSize {
  const { width, fontScale } = useWindowDimensions();
  return {
    width: Math.min(width, MAX_CONTENT_WIDTH),
    fontScale,
    isCompact: width / fontScale < COMPACT_WIDTH,
    isLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
