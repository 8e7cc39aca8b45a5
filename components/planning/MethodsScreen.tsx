import type { ReactElement } from 'react';
import type { CapacityFinding, Plan } from '@/services/planning/plan';
import { formatMethodTitle, formatMethodTotal } from '@/services/planning/planReport';
import type { MethodResult } from '@/services/planning/serviceCapacity';
import { formatInteger } from '@/services/text/formatting';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Callout } from '../common/Callout';
import { ListRow } from '../common/ListRow';
import { GroupedList } from '../screen/GroupedList';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { SharePlanButton } from './SharePlanButton';

/** The index after the last line item stands for the total. */
interface MethodRowProps {
  result: MethodResult;
  lineIndex: number;
}

function MethodRow({ result, lineIndex }: MethodRowProps): ReactElement {
  const line = result.lineItems[lineIndex];
  if (line)
    return (
      <ListRow
        title={line.label}
        subtitle={line.section}
        accessory={<AppText isTabular>{formatInteger(line.va)} VA</AppText>}
      />
    );
  return (
    <ListRow
      title="Total"
      subtitle={formatMethodTotal(result)}
      accessory={<Badge tone={result.isPassing ? 'green' : 'red'} label={result.isPassing ? 'Passes' : 'Over'} />}
    />
  );
}

export function MethodsScreen({ plan, capacity }: { plan: Plan; capacity: CapacityFinding }): ReactElement {
  const { results, rating } = capacity.service;
  const groups = results.map((result) => ({
    key: result.method,
    title: formatMethodTitle(result),
    rows: Array.from({ length: result.lineItems.length + 1 }, (_, lineIndex) => ({ result, lineIndex })),
  }));
  return (
    <Screen
      header={
        <ScreenHeader title="How we worked it out" actions={<SharePlanButton plan={plan} capacity={capacity} />} />
      }
    >
      <GroupedList
        groups={groups}
        getRowKey={({ result, lineIndex }) => `${result.method}:${lineIndex}`}
        renderRow={(row) => <MethodRow {...row} />}
        ListHeaderComponent={
          <Callout
            message={`Towns use different methods from the National Electrical Code (NEC), so we check three. Each passes if its total is within your ${rating} A service, the most that your home can draw. VA is the code’s unit, about the same as watts.`}
          />
        }
      />
    </Screen>
  );
}
