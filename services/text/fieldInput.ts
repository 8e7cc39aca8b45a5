import { formatInteger } from './formatting';
import { countCharacters, normalizeText } from './userText';

/** The value of a form field, or the message to show beside it. */
export type FieldResult<Value> = { value: Value; error: null } | { value: null; error: string };

interface NumberRule {
  /** Completes "Enter the …". */
  noun: string;
  min: number;
  max: number;
  /** Matches a unit that the user may type after the number. */
  unitPattern: RegExp;
}

const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}([, ]\d{3})+)$/;
// A comma before one or two digits is a decimal separator: some regions' keypads have no period.
const DECIMAL_NUMBER_PATTERN = /^(\d+\.?|\d*\.\d+|\d*,\d{1,2})$/;

export function acceptValue<Value>(value: Value): FieldResult<Value> {
  return { value, error: null };
}

export function rejectValue(error: string): FieldResult<never> {
  return { value: null, error };
}

export function parseOptionalText(text: string, maxLength: number): FieldResult<string> {
  const value = normalizeText(text);
  return countCharacters(value) > maxLength ? rejectValue(`Use ${maxLength} characters or fewer.`) : acceptValue(value);
}

export function parseName(text: string, maxLength: number): FieldResult<string> {
  const result = parseOptionalText(text, maxLength);
  return result.value === '' ? rejectValue('Enter a name.') : result;
}

function removeUnit(text: string, rule: NumberRule): string {
  return text.normalize('NFKC').trim().replace(rule.unitPattern, '').trim();
}

function checkRange(value: number, rule: NumberRule, kind: string): FieldResult<number> {
  if (value >= rule.min && value <= rule.max) return acceptValue(value);
  return rejectValue(`Enter a ${kind} from ${rule.min} to ${formatInteger(rule.max)}.`);
}

/** Accepts "1500", " 1,500 " and "1500 W". */
export function parseWholeNumber(text: string, rule: NumberRule): FieldResult<number> {
  const digits = removeUnit(text, rule);
  if (digits === '') return rejectValue(`Enter the ${rule.noun}.`);
  const value = WHOLE_NUMBER_PATTERN.test(digits) ? Number(digits.replace(/[, ]/g, '')) : NaN;
  return checkRange(value, rule, 'whole number');
}

/** Accepts "12", "12.5", "12,5" and "12.5 A". */
export function parseDecimalNumber(text: string, rule: NumberRule): FieldResult<number> {
  const digits = removeUnit(text, rule);
  if (digits === '') return rejectValue(`Enter the ${rule.noun}.`);
  const value = DECIMAL_NUMBER_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : NaN;
  return checkRange(value, rule, 'number');
}
