import type { Href } from 'expo-router';
import type { BreakerPath, DevicePath } from '@/services/panel/records';

// The routes that more than one screen links to.

export function getPanelHref(panelId: string): Href {
  return { pathname: '/panel/[panelId]', params: { panelId } };
}

/** Opens the panel scrolled to the breaker, which is highlighted. */
export function getHighlightHref({ panelId, breakerId }: BreakerPath): Href {
  return { pathname: '/panel/[panelId]', params: { panelId, highlightedBreakerId: breakerId } };
}

export function getCircuitHref({ panelId, breakerId }: BreakerPath): Href {
  return { pathname: '/panel/[panelId]/circuit/[breakerId]', params: { panelId, breakerId } };
}

export function getEditBreakerHref({ panelId, breakerId }: BreakerPath): Href {
  return { pathname: '/edit-breaker', params: { panelId, breakerId } };
}

export function getEditDeviceHref(path: DevicePath): Href {
  return { pathname: '/edit-device', params: path };
}

export function getHomeReviewHref(panelId: string): Href {
  return { pathname: '/panel/[panelId]/plan/home', params: { panelId } };
}
