import type { ReactElement, ReactNode } from 'react';
import { type Edge, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '../common/Overlay';
import { Screen, type ScreenProps } from './Screen';
import { ScreenHeader } from './ScreenHeader';

const ALL_EDGES: Edge[] = ['top', 'left', 'right', 'bottom'];

interface ModalScreenProps extends Pick<ScreenProps, 'footer' | 'children'> {
  title: string;
  cancelLabel?: string;
  actions?: ReactNode;
}

/** An iOS modal has its own insets and renders above the root portal, so it needs its own provider and host. */
export function ModalScreen({
  title,
  cancelLabel = 'Cancel',
  actions,
  footer,
  children,
}: ModalScreenProps): ReactElement {
  return (
    <SafeAreaProvider>
      <OverlayHost>
        <Screen
          header={<ScreenHeader title={title} backLabel={cancelLabel} actions={actions} />}
          footer={footer}
          safeAreaEdges={ALL_EDGES}
        >
          {children}
        </Screen>
      </OverlayHost>
    </SafeAreaProvider>
  );
}
