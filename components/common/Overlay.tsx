import { createContext, type PropsWithChildren, type ReactElement, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayContext = createContext<((isOpen: boolean) => void) | null>(null);

/** Hides its children from screen readers while an `Overlay` covers them, which Paper's portal does not do. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [isOverlayOpen, setIsOverlayOpen] = useState(false);
  return (
    <Portal.Host>
      <View collapsable={false} aria-hidden={isOverlayOpen} style={styles.content}>
        <OverlayContext value={setIsOverlayOpen}>{children}</OverlayContext>
      </View>
    </Portal.Host>
  );
}

/** Renders a dialog or a sheet above the nearest `OverlayHost`. */
export function Overlay({ children }: PropsWithChildren): ReactElement {
  const setIsOverlayOpen = useContext(OverlayContext);
  useEffect(() => {
    setIsOverlayOpen?.(true);
    return () => setIsOverlayOpen?.(false);
  }, [setIsOverlayOpen]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
