import { parsePanel, serializePanel } from '@/services/panel/panelFile';
import { buildBreaker, buildDevice, buildPanel } from '@/test/support/factories';

function parsePanelWith(fields) {
  return parsePanel(JSON.stringify(buildPanel(fields)));
}

function parseBreakers(...breakerFields) {
  return parsePanelWith({ breakers: breakerFields.map(buildBreaker) }).breakers;
}

describe('a valid file', () => {
  test.each([4, 24, 30, 40, 84])('can have %d slots', (slotCount) => {
    expect(parsePanelWith({ slotCount }).slotCount).toBe(slotCount);
  });

  test.each([60, 70, 100, 125, 150, 175, 200, 225, 300, 400])('can have a %d A main', (mainRating) => {
    expect(parsePanelWith({ mainRating }).mainRating).toBe(mainRating);
  });

  test.each([10, 15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 110, 125])(
    'can have a %d A breaker',
    (rating) => {
      expect(parseBreakers({ rating })).toMatchObject([{ rating }]);
    },
  );

  test('can omit switchOn, which defaults to true', () => {
    expect(parseBreakers({ switchOn: undefined })).toMatchObject([{ switchOn: true }]);
  });

  test('can start with a byte order mark', () => {
    const panel = buildPanel();

    expect(parsePanel(`\uFEFF${JSON.stringify(panel)}`)).toEqual(panel);
  });
});

describe('an invalid file', () => {
  test.each(['', '{"name":', 'null', '[]', '{}'])('with the text %j is refused', (text) => {
    expect(() => parsePanel(text)).toThrow();
  });

  test.each([
    ['schemaVersion', 2],
    ['id', 'a/b'],
    ['name', '  '],
    ['name', 'a'.repeat(41)],
    ['slotCount', 2],
    ['slotCount', 25],
    ['slotCount', 86],
    ['mainRating', 110],
    ['updatedAt', 'yesterday'],
    ['breakers', null],
  ])('with the panel field %s set to %j gives an error that names the field', (field, value) => {
    expect(() => parsePanelWith({ [field]: value })).toThrow(field);
  });

  test.each([
    ['slot', 0],
    ['slot', 1.5],
    ['slotPosition', 'C'],
    ['poles', 3],
    ['voltage', 240],
    ['rating', 17],
    ['label', 'a'.repeat(31)],
    ['protectionType', 'rcd'],
    ['subpanelId', 'garage'],
  ])('with the field %s of a single-pole breaker set to %j gives an error that names the field', (field, value) => {
    expect(() => parseBreakers({ [field]: value })).toThrow(field);
  });

  test.each([
    ['name', ''],
    ['watts', 0],
    ['watts', 20001],
    ['watts', 1.5],
    ['watts', '100'],
    ['room', 'a'.repeat(31)],
  ])('with the device field %s set to %j gives an error that names the field', (field, value) => {
    expect(() => parseBreakers({ devices: [buildDevice({ [field]: value })] })).toThrow(field);
  });

  test.each([
    ['a breaker past the last slot', 27, [{ slot: 27 }]],
    ['a double-pole breaker that ends past the last slot', 25, [{ slot: 23, poles: 2 }]],
    ['a breaker under a double-pole breaker', 13, [{ slot: 11, poles: 2 }, { slot: 13 }]],
    ['a tandem circuit on a full-size breaker', 17, [{ slot: 17 }, { slot: 17, slotPosition: 'B' }]],
  ])('with %s gives an error that names slot %d', (_, slot, breakerFields) => {
    expect(() => parseBreakers(...breakerFields)).toThrow(String(slot));
  });

  test.each([
    ['breakers', [{ id: 'same' }, { id: 'same', slot: 2 }]],
    ['devices', [{ devices: [buildDevice({ id: 'same' }), buildDevice({ id: 'same' })] }]],
  ])('with two %s of one id gives an error that names the field', (_, breakerFields) => {
    expect(() => parseBreakers(...breakerFields)).toThrow(/\bid\b/);
  });
});

describe('serializePanel', () => {
  test('writes no derived value', () => {
    expect(JSON.parse(serializePanel(buildPanel({ mainAmps: 50 })))).not.toHaveProperty('mainAmps');
  });

  test('refuses a panel that could not be read back', () => {
    expect(() => serializePanel(buildPanel({ slotCount: 25 }))).toThrow('slotCount');
  });
});
