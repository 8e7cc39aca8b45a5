import { createFileName } from '@/services/files/fileName';

const LATE_EVENING = new Date(2027, 0, 8, 23, 30);

test.each([
  ['Main house', 'Loadline-Main-house-2027-01-08.json'],
  ['Grandma’s café', 'Loadline-Grandmas-café-2027-01-08.json'],
  ['../../Unit 4/B: "top"?*<>|\\%#\n', 'Loadline-Unit-4-B-top-2027-01-08.json'],
  ['我的家', 'Loadline-我的家-2027-01-08.json'],
  ['🏠❤️', 'Loadline-2027-01-08.json'],
])('the title %j gives the file name %s', (title, expectedName) => {
  expect(createFileName(title, LATE_EVENING, 'json')).toBe(expectedName);
});

test('the longest title gives a name within the 255 bytes that file systems allow', () => {
  expect(Buffer.byteLength(createFileName(`${'𠮷'.repeat(40)} directory`, LATE_EVENING, 'pdf'))).toBeLessThan(255);
});
