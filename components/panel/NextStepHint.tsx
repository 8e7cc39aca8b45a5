import type { ReactElement } from 'react';
import { usePanelSelector } from '@/hooks/usePanel';
import type { Panel } from '@/services/panel/panelSchema';
import { Callout } from '../common/Callout';

function describeNextStep({ breakers }: Panel): string | undefined {
  if (breakers.length === 0) return 'Tap a slot to add the breaker that sits there in your real panel.';
  return breakers.some(({ devices }) => devices.length > 0) ? undefined : 'Tap a breaker to add what it powers.';
}

/** Guides the user until the panel has its first device. */
export function NextStepHint({ panelId }: { panelId: string }): ReactElement | null {
  const message = usePanelSelector(panelId, describeNextStep);
  return message === undefined ? null : <Callout icon="gesture-tap" message={message} />;
}
