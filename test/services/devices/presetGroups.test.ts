import { groupPresets } from '@/services/devices/presetGroups';

test.each([
  [120, ['Common on 120 V circuits', 14], ['Normally 240 V', 6]],
  [240, ['Common on 240 V circuits', 6], ['Normally 120 V', 14]],
])('lists the 20 common presets first, starting with those for %d V', (voltage, firstGroup, secondGroup) => {
  const groupSizes = groupPresets(voltage, '').map(({ title, presets }) => [title, presets.length]);

  expect(groupSizes).toEqual([firstGroup, secondGroup, ['More devices', expect.any(Number)]]);
});

test('filters by name, and omits the groups without a match', () => {
  expect(groupPresets(120, ' TOAST')).toMatchObject([
    { title: 'Common on 120 V circuits', presets: [{ name: 'Toaster' }] },
    { title: 'More devices', presets: [{ name: 'Toaster oven' }] },
  ]);
});
