import { type FieldResult, parseWholeNumber } from '../text/fieldInput';

export const MIN_FLOOR_AREA_SQ_FT = 100;
export const MAX_FLOOR_AREA_SQ_FT = 20_000;

export function parseFloorArea(text: string): FieldResult<number> {
  return parseWholeNumber(text, {
    noun: 'floor area',
    min: MIN_FLOOR_AREA_SQ_FT,
    max: MAX_FLOOR_AREA_SQ_FT,
    unitPattern: /(sq\.? ?ft\.?|sf|ft2|square feet)$/i,
  });
}
