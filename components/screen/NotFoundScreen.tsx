import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

/** Shown for a route to a deleted record or, without `recordName`, for an unknown route. */
export function NotFoundScreen({
  recordName,
}: {
  recordName?: 'panel' | 'circuit' | 'device' | 'empty slot';
}): ReactElement {
  const isFocused = useIsFocused();
  // A screen whose record was just deleted stays blank while it slides away.
  if (!isFocused) return <Screen />;
  return (
    <Screen header={<ScreenHeader title="Not found" />}>
      <ScrollContent>
        <EmptyState
          illustration="power-plug-off-outline"
          title={recordName ? `This ${recordName} no longer exists` : 'There’s nothing here'}
          message={recordName ? 'It may have been changed or deleted.' : 'That link doesn’t lead anywhere in Loadline.'}
        >
          <Button label="Go to Panels" variant="tonal" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
