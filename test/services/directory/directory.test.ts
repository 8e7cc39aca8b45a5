import { calculateCardLayout } from '@/services/directory/cardLayout';
import { buildDirectory } from '@/services/directory/directory';
import { listUnprintableNames } from '@/services/directory/unprintableNames';
import { buildFeeder } from '../../support/circuitFactories';
import { buildBreaker, buildDevice, buildPanel, buildPanelsById } from '../../support/factories';

const LAMP = buildDevice({ name: 'Lamp', room: 'Den' });
const FAN = buildDevice({ name: 'Fan', room: 'Attic' });
const GARAGE = buildPanel({
  name: 'Garage',
  mainRating: 100,
  hasMainBreaker: false,
  breakers: [buildBreaker({ slot: 4, devices: [FAN] })],
});
const HOUSE = buildPanel({ breakers: [buildFeeder(GARAGE.id)] });
const LINKED_PANELS = buildPanelsById(HOUSE, GARAGE);

function buildDirectoryWith(...breakerOverrides) {
  const panel = buildPanel({ slotCount: 4, breakers: breakerOverrides.map((overrides) => buildBreaker(overrides)) });
  return buildDirectory(panel, buildPanelsById(panel));
}

test.each([
  ['a label is followed by the devices', { label: 'Upstairs', devices: [LAMP, FAN] }, 'Upstairs', 'Lamp, Fan'],
  ['a device that repeats the label is omitted', { label: 'lamp', devices: [LAMP] }, 'lamp', ''],
  ['rooms and devices replace a missing label', { devices: [LAMP, FAN] }, '', 'Den, Attic: Lamp, Fan'],
  ['a breaker without a label or devices gets a write-in line', {}, null, ''],
  ['an unprintable label becomes a write-in line', { label: '厨房' }, null, ''],
])('%s', (_, overrides, label, description) => {
  expect(buildDirectoryWith(overrides).entries[0]).toMatchObject({ label, description });
});

test('an entry has the protection, spare and planned marks', () => {
  const { entries } = buildDirectoryWith({ protectionType: 'dual', isSpare: true, isPlanned: true });

  expect(entries[0].marks).toEqual(['GFCI + AFCI', 'Spare', 'Planned']);
});

test('the free half of a tandem gets a write-in line', () => {
  const { entries } = buildDirectoryWith({ slotPosition: 'A' });

  expect(entries[1]).toMatchObject({ slot: 1, slotPosition: 'B', label: null, rating: null });
});

test('a feeder names its subpanel', () => {
  expect(buildDirectory(HOUSE, LINKED_PANELS).entries[0].description).toBe('Subpanel: Garage');
});

test('a subpanel names its feeder', () => {
  expect(buildDirectory(GARAGE, LINKED_PANELS).subtitle).toBe(
    '24 slots · Rated 100 A, no main breaker · Fed from Main house, slot 1/3',
  );
});

test('a device on a subpanel is listed with the name of the subpanel', () => {
  expect(buildDirectory(HOUSE, LINKED_PANELS).rooms).toEqual([
    { name: 'Attic', devices: [{ name: 'Fan', slots: '4', subpanelName: 'Garage' }] },
  ]);
});

test('the outer pair of a quad surrounds the inner pair, in two cells that name each other', () => {
  const directory = buildDirectoryWith(
    { poles: 2, slotPosition: 'A', label: 'Outer' },
    { poles: 2, slotPosition: 'B', label: 'Inner' },
  );

  expect(calculateCardLayout(directory, 20, 10).entryCells.filter(({ side }) => side === 'left')).toMatchObject([
    { top: 0, height: 10, entry: { label: 'Outer', marks: ['With 3B'] } },
    { top: 30, height: 10, entry: { label: 'Outer', marks: ['With 1A'] } },
    { top: 10, height: 20, entry: { label: 'Inner', marks: [] } },
  ]);
});

test('lists each unprintable label, panel name, room and device once', () => {
  const devices = [buildDevice({ name: '冰箱', room: 'Кухня' }), buildDevice({ name: '🍞 Toaster', room: 'Кухня' })];
  const panel = buildPanel({ name: '家', breakers: [buildBreaker({ slot: 7, label: '厨房', devices })] });

  expect(listUnprintableNames(panel, buildPanelsById(panel))).toEqual(['“厨房” (slot 7)', '“家”', '“Кухня”', '“冰箱”']);
});
