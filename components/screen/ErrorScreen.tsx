import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { createStylesHook } from '../theme/useTheme';
import { ScrollContent } from './ScrollContent';

/** Replaces the navigators after a render error, so it uses no navigation hook. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <EmptyState
          illustration="flash-alert-outline"
          title="Something went wrong"
          message="Loadline couldn’t show this screen. Your panels are safe."
        >
          <Button label="Try again" icon="refresh" onPress={retry} />
        </EmptyState>
      </ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
