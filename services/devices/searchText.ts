import { foldText } from '../text/userText';
import { findPreset, type PresetKey } from './presets';

const MIN_INFIX_LENGTH = 3;

/** Other words that people use for a preset. */
const PRESET_SYNONYMS: Partial<Record<PresetKey, string>> = {
  refrigerator: 'fridge',
  electricRange: 'stove oven',
  cooktop: 'stove',
  washer: 'washing machine',
  waterHeater: 'hot water tank',
  hvac: 'ac a/c air conditioner furnace',
  centralAc: 'a/c air conditioner',
  windowAc: 'a/c air conditioner',
  portableAc: 'a/c air conditioner',
  evCharger: 'car',
  evLevel1: 'car',
  tv: 'television',
  computer: 'pc desktop',
  lighting: 'lights lamps',
  hairDryer: 'blow dryer',
  hotTub: 'spa',
  router: 'wifi modem',
};

export function createSearchText(text: string, presetKey: string | null): string {
  const preset = findPreset(presetKey);
  return foldText(`${text} ${(preset && PRESET_SYNONYMS[preset.key]) ?? ''}`);
}

/** Both arguments must be folded. A short term matches only at the start of a word, so "ac" does not find "furnace". */
export function containsTerm(searchText: string, term: string): boolean {
  return term.length >= MIN_INFIX_LENGTH ? searchText.includes(term) : ` ${searchText}`.includes(` ${term}`);
}
