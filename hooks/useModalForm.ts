import { type Href, router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { popRoute } from './useScreenNavigation';

export interface ModalForm {
  /** True while the user is asked whether to discard the changes. */
  isDiscardPending: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  isClosed(): boolean;
  /** Closes the form without asking, then opens `nextHref` if it is given. */
  closeForm(nextHref?: Href): void;
}

/** Intercepts every way of leaving a changed form: Cancel, the iOS swipe and Android back. */
export function useModalForm(isDirty: boolean): ModalForm {
  const navigation = useNavigation();
  const isClosedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isClosedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  return {
    isDiscardPending: pendingAction !== null,
    confirmDiscard: () => {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelDiscard: () => setPendingAction(null),
    isClosed: () => isClosedRef.current,
    closeForm: (nextHref) => {
      if (isClosedRef.current) return;
      isClosedRef.current = true;
      popRoute();
      if (nextHref) router.push(nextHref);
    },
  };
}
