import { createContext, useContext } from 'react';
import type { ScaledSize } from 'react-native';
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

/** Every text and row reads this, and a context spares each its own subscription to the window size. */
export const ContentSizeContext = createContext<ContentSize | null>(null);

export function getContentSize({ width, fontScale }: ScaledSize): ContentSize {
  return {
    width: Math.min(width, MAX_CONTENT_WIDTH),
    fontScale,
    isCompact: width / fontScale < COMPACT_WIDTH,
    isLargeText: fontScale > LARGE_FONT_SCALE,
  };
}

export function useContentSize(): ContentSize {
  const contentSize = useContext(ContentSizeContext);
  if (!contentSize) throw new Error('useContentSize requires a ContentSizeContext provider');
  return contentSize;
}
