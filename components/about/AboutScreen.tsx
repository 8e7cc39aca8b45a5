import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Screen } from '../screen/Screen';
import { LargeHeader } from '../screen/ScreenHeader';
import { ScrollContent } from '../screen/ScrollContent';
import { Formula } from './Formula';
import { StatusLegend } from './StatusLegend';

function Topic({ title, text, children }: PropsWithChildren<{ title: string; text: string }>): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="textMuted">{text}</AppText>
      {children}
    </Card>
  );
}

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<LargeHeader title="About" />}>
      <ScrollContent>
        <Topic
          title="What the colors mean"
          text="Each bar shows how much of a breaker’s rating is in use. Red starts before 100% to leave you a margin."
        >
          <StatusLegend />
        </Topic>
        <Callout
          tone="red"
          title="When to call an electrician"
          message="If a real breaker trips while its bar is green, feels hot or smells burnt, leave it off and call an electrician. A switch in this app cuts no real power."
        />
        <Topic
          title="The formula"
          text="Amps are watts divided by volts. For a 1,200&nbsp;W microwave on a 20&nbsp;A, 120&nbsp;V circuit:"
        >
          <Formula lines={['1,200 W ÷ 120 V = 10.0 A', '10.0 A ÷ 20 A = 50%']} />
        </Topic>
        <Topic
          title="The main breaker"
          text="Power reaches your home on two 120 V wires, called legs. The main figure is an estimate that assumes they share the load evenly:"
        >
          <Formula lines={['All watts on ÷ 240 V = main amps']} />
          <AppText color="textMuted">
            Rows of slots take turns between the two legs, and a 240 V appliance uses both. A real main breaker trips on
            its busier leg, so Loadline shows each leg and tells you when one is worse than the estimate.
          </AppText>
        </Topic>
        <Topic
          title="Your privacy"
          text="Nothing leaves this device unless you share it yourself. Loadline has no account, uses no network and asks for no permission. Your panels aren’t in your phone’s cloud backup, so back them up from the Panels list before you change phones."
        />
        <Topic
          title="A planning aid"
          text="Loadline is a planning aid, not a substitute for a licensed electrician. Its figures are estimates from what you enter. Never take the cover off your panel."
        />
      </ScrollContent>
    </Screen>
  );
}
