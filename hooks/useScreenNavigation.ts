import { type Href, router, useNavigation } from 'expo-router';
import { useRef } from 'react';

interface ScreenNavigation {
  isFocused(): boolean;
  openRoute(href: Href): void;
  goBack(): void;
}

/** A screen that was opened by a link has no history, and returns to the list. */
export function popRoute(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Navigates only while the calling screen has focus, so the second tap of a double tap does nothing. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation();
  const isNavigationPendingRef = useRef(false);

  function isFocused(): boolean {
    return navigation.isFocused() && !isNavigationPendingRef.current;
  }

  function navigateOnce(navigate: () => void): void {
    if (!isFocused()) return;
    // The router moves the focus in its next render, and a busy JavaScript thread delivers both taps before that.
    isNavigationPendingRef.current = true;
    setTimeout(() => {
      isNavigationPendingRef.current = false;
    });
    navigate();
  }

  return {
    isFocused,
    openRoute: (href) => navigateOnce(() => router.push(href)),
    goBack: () => navigateOnce(popRoute),
  };
}
