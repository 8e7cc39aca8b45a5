import type { Voltage } from '../panel/panelSchema';
import { splitSearchTerms } from './deviceSearch';
import { ADDITIONAL_PRESETS, COMMON_PRESETS, type Preset } from './presets';
import { containsTerm, createSearchText } from './searchText';

/** Returns the non-empty groups of the presets that match `query`. The common presets always come first. */
export function groupPresets(voltage: Voltage, query: string): { title: string; presets: Preset[] }[] {
  const terms = splitSearchTerms(query);
  const otherVoltage = voltage === 120 ? 240 : 120;

  function filterPresets(presets: readonly Preset[], suggestedVoltage: Voltage): Preset[] {
    return presets.filter(
      (preset) =>
        preset.suggestedVoltage === suggestedVoltage &&
        terms.every((term) => containsTerm(createSearchText(preset.name, preset.key), term)),
    );
  }

  return [
    { title: `Common on ${voltage} V circuits`, presets: filterPresets(COMMON_PRESETS, voltage) },
    { title: `Normally ${otherVoltage} V`, presets: filterPresets(COMMON_PRESETS, otherVoltage) },
    {
      title: 'More devices',
      presets: [...filterPresets(ADDITIONAL_PRESETS, voltage), ...filterPresets(ADDITIONAL_PRESETS, otherVoltage)],
    },
  ].filter(({ presets }) => presets.length > 0);
}
