import { parseAmpsAsWatts, parseWatts } from '@/services/devices/powerInput';

describe('watts', () => {
  test.each([
    ['1', 1],
    ['20000', 20000],
    [' 1,500 ', 1500],
    ['1 500', 1500],
    ['1500 W', 1500],
    ['1500watts', 1500],
    ['１５００', 1500],
  ])('accepts %j as %d', (text, expected) => {
    expect(parseWatts(text)).toEqual({ value: expected, error: null });
  });

  test.each(['', '   ', 'W'])('asks for a value when the text is %j', (text) => {
    expect(parseWatts(text)).toEqual({ value: null, error: 'Enter the watts.' });
  });

  test.each(['0', '20001', '1.5', '1,5', '-5', '1e3', '1.500', '0,500', '15,00', '0x10', 'Infinity', '2 kW'])(
    'refuses %j',
    (text) => {
      expect(parseWatts(text)).toEqual({ value: null, error: 'Enter a whole number from 1 to 20,000.' });
    },
  );
});

describe('amps', () => {
  test.each([
    ['12', 120, 1440],
    ['12', 240, 2880],
    ['12.5 A', 120, 1500],
    ['12,5', 120, 1500],
    ['.5', 120, 60],
    ['0.01', 120, 1],
    ['83', 240, 19920],
  ])('converts %j at %d V to %d W', (text, voltage, expected) => {
    expect(parseAmpsAsWatts(text, voltage)).toEqual({ value: expected, error: null });
  });

  test('asks for a value when the text is blank', () => {
    expect(parseAmpsAsWatts(' ', 120).error).toBe('Enter the amps.');
  });

  test.each(['0', '84', '-5', '1e1', '1.2.3', '1,500'])('refuses %j at 240 V', (text) => {
    expect(parseAmpsAsWatts(text, 240)).toEqual({ value: null, error: 'Enter a number from 0.01 to 83.' });
  });
});
