import { formatInteger } from '../text/formatting';
import type { CapacityFinding, Plan } from './plan';
import { listPlanOptions } from './planOptions';
import { listCircuitRequirements, listPanelRequirements } from './planRequirements';
import { type MethodResult, SERVICE_VOLTAGE } from './serviceCapacity';
import {
  describeAddition,
  describePassingMethods,
  describeVerdict,
  formatServiceAmps,
  METHOD_NAMES,
  PLAN_DISCLAIMER,
} from './verdictText';

export function formatMethodTitle({ method }: MethodResult): string {
  return `${METHOD_NAMES[method]} · NEC ${method}`;
}

export function formatMethodTotal({ totalVa, amps }: MethodResult): string {
  return `${formatInteger(totalVa)} VA ÷ ${SERVICE_VOLTAGE} V = ${amps} A`;
}

function formatBlock(title: string, items: readonly string[]): string {
  return items.length === 0 ? '' : [title, ...items.map((item) => `- ${item}`)].join('\n');
}

function formatItem({ title, detail }: { title: string; detail: string }): string {
  return `${title}: ${detail}`;
}

/** Returns the result as plain text, for the share sheet. */
export function formatPlanReport(plan: Plan, capacity: CapacityFinding): string {
  const { label, headline } = describeVerdict(plan);
  const { service } = capacity;
  const blocks = [
    `Loadline: ${plan.addition.name} for ${plan.panelName}\n${describeAddition(plan)}`,
    formatBlock(`${label}. ${headline}.`, [
      `Service: ${service.rating} A`,
      `Calculated load: ${capacity.ampsBefore} A before, ${formatServiceAmps(service)} after`,
      describePassingMethods(capacity),
    ]),
    ...plan.addition.circuits.map((circuit) =>
      formatBlock(
        circuit.name,
        listCircuitRequirements(circuit).map(({ title }) => title),
      ),
    ),
    formatBlock('In the panel', listPanelRequirements(plan).map(formatItem)),
    formatBlock('Ask an electrician about', listPlanOptions(plan).map(formatItem)),
    ...service.results.map((result) =>
      formatBlock(formatMethodTitle(result), [
        ...result.lineItems.map((line) => `${line.label} [${line.section}]: ${formatInteger(line.va)} VA`),
        `${formatMethodTotal(result)}, ${result.isPassing ? 'passes' : 'does not pass'}`,
      ]),
    ),
    PLAN_DISCLAIMER,
  ];
  return blocks.filter((block) => block !== '').join('\n\n');
}
