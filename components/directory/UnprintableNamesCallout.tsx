import type { ReactElement } from 'react';
import { usePanelSelector } from '@/hooks/usePanel';
import { listUnprintableNames } from '@/services/directory/unprintableNames';
import { formatInteger, formatList } from '@/services/text/formatting';
import { Callout } from '../common/Callout';

const MAX_LISTED_NAME_COUNT = 12;

export function UnprintableNamesCallout({ panelId }: { panelId: string }): ReactElement | null {
  const names = usePanelSelector(panelId, listUnprintableNames) ?? [];
  if (names.length === 0) return null;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
  const unlistedCount = names.length - listedNames.length;
  const namesText = formatList(
    unlistedCount === 0 ? listedNames : [...listedNames, `${formatInteger(unlistedCount)} more`],
  );
  return (
    <Callout
      icon="pencil-outline"
      title="Some characters can’t be printed"
      message={`The PDF leaves a line for you to write in ${namesText}.`}
    />
  );
}
