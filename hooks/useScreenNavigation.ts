import { type Href, router, useNavigation } from 'expo-router';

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
  return {
    isFocused: () => navigation.isFocused(),
    openRoute: (href) => {
      if (navigation.isFocused()) router.push(href);
    },
    goBack: () => {
      if (navigation.isFocused()) popRoute();
    },
  };
}
