import { formatList, formatWatts } from '../text/formatting';
import type { CapacityFinding, Plan } from './plan';
import type { ServiceCapacity } from './serviceCapacity';
import type { ServiceMethod } from './serviceLoad';

export const PLAN_DISCLAIMER = 'An estimate. Have a licensed electrician confirm it.';

export const METHOD_NAMES: Record<ServiceMethod, string> = {
  '220.82': 'Whole home, 2023 code',
  '220.83': 'Existing home, 2023 code',
  '120.82': 'Whole home, 2026 code',
};

interface VerdictText {
  tone: 'green' | 'yellow' | 'red' | 'neutral';
  label: string;
  headline: string;
}

/** Capacity and space are separate findings. The headline says that there is room only when both pass. */
export function describeVerdict({ addition: { nounPhrase }, capacity, space }: Plan): VerdictText {
  if (!capacity) return { tone: 'neutral', label: 'No answer yet', headline: 'First, a few things about your home' };
  if (capacity.service.verdict === 'unlikely') {
    return { tone: 'red', label: 'Unlikely to fit', headline: `Your service is likely too small for ${nounPhrase}` };
  }
  const failedCheck = capacity.feederChecks.find((check) => !check.isPassing);
  if (failedCheck) {
    return {
      tone: 'red',
      label: 'Unlikely to fit',
      headline: `The supply to ${failedCheck.panelName} is too small for ${nounPhrase}`,
    };
  }
  if (capacity.service.verdict === 'borderline') {
    const spaceClause = space.assignedSlots ? '' : ', and the panel is short of slots';
    return {
      tone: 'yellow',
      label: 'Borderline',
      headline: `Your service may be too small for ${nounPhrase}${spaceClause}`,
    };
  }
  if (!space.assignedSlots) {
    return {
      tone: 'yellow',
      label: 'Needs space',
      headline: `Enough power for ${nounPhrase}, but the panel is short of slots`,
    };
  }
  return { tone: 'green', label: 'Likely fits', headline: `Your panel has room for ${nounPhrase}` };
}

/** Returns "48 A · 11,520 W · 240 V", followed by what the addition replaces. */
export function describeAddition({ addition, replacedNames }: Plan): string {
  const totalVa = addition.circuits.reduce((sum, circuit) => sum + circuit.va, 0);
  const parts = [
    addition.kind === 'custom' && addition.name,
    addition.kind === 'evCharger' && `${totalVa / 240} A`,
    formatWatts(totalVa),
    `${addition.circuits[0]?.voltage} V`,
    replacedNames.length > 0 && `replaces ${formatList(replacedNames)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Returns the highest figure when every method passes, and otherwise the range. */
export function formatServiceAmps({ verdict, lowestAmps, highestAmps }: ServiceCapacity): string {
  return verdict === 'likely' || lowestAmps === highestAmps ? `${highestAmps} A` : `${lowestAmps}–${highestAmps} A`;
}

export function explainServiceAmps({ service, ampsBefore }: CapacityFinding): string {
  if (service.verdict === 'likely') return 'This allows for not everything running at once.';
  const rangeNote = 'The range covers three standard methods, and the bar shows the highest.';
  return ampsBefore > service.rating ? `${rangeNote} By at least one, your home is over already.` : rangeNote;
}

export function describePassingMethods({ service }: CapacityFinding): string {
  if (service.verdict === 'likely') return 'Passes all three standard methods';
  if (service.verdict === 'unlikely') return 'Passes none of the three standard methods';
  const methods = service.results.filter((result) => result.isPassing).map(({ method }) => `“${METHOD_NAMES[method]}”`);
  return `Passes ${methods.length} of 3 standard methods: ${formatList(methods)}`;
}
